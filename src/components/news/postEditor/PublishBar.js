import { useState } from "react";
import { View } from "react-native";
import { formatDate } from "../../../helpers/format";
import useTranslation from "../../../hooks/useTranslation";
import ActionBar from "../../ActionBar";
import Button from "../../Button";
import ScheduleSheet from "./ScheduleSheet";

/** The ways to save the post of `session`. `onSubmit` receives `{ state, publishAt? }` and a toast. */
export default function PublishBar({ session, isSubmitting, onSubmit, children }) {
  const { t } = useTranslation();
  const [isScheduling, setIsScheduling] = useState(false);
  const { state } = session;
  const buttonProps = {
    isCompact: true,
    disabled: isSubmitting,
    className: "grow md:min-w-32 md:grow-0",
  };

  function schedulePost(publishAt) {
    setIsScheduling(false);
    onSubmit(
      { state: "scheduled", publishAt },
      t("news.scheduledFor", { time: formatDate(publishAt, "dateTime") }),
    );
  }

  return (
    <ActionBar notices={children}>
      <View className="flex-row flex-wrap justify-end gap-2">
        {state === "published" || state === "archived" ? (
          <Button
            {...buttonProps}
            label={t("common.save")}
            onPress={() => onSubmit({ state }, t("common.saved"))}
          />
        ) : (
          <>
            <Button
              {...buttonProps}
              variant="neutral"
              label={t("news.editor.saveDraft")}
              onPress={() => onSubmit({ state: "draft" }, t("news.editor.draftSaved"))}
            />
            <Button
              {...buttonProps}
              variant={state === "scheduled" ? "primary" : "neutral"}
              label={t("news.editor.schedule")}
              onPress={() => setIsScheduling(true)}
            />
            <Button
              {...buttonProps}
              variant={state === "scheduled" ? "neutral" : "primary"}
              label={t("news.editor.publish")}
              onPress={() => onSubmit({ state: "published" }, t("news.states.published"))}
            />
          </>
        )}
      </View>
      {isScheduling && (
        <ScheduleSheet
          publishAt={state === "scheduled" ? session.publishAt : undefined}
          onSchedule={schedulePost}
          onClose={() => setIsScheduling(false)}
        />
      )}
    </ActionBar>
  );
}
