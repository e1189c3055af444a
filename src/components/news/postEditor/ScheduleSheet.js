import dayjs from "dayjs";
import { useState } from "react";
import useTranslation from "../../../hooks/useTranslation";
import Button from "../../Button";
import DateTimeField from "../../DateTimeField";
import Sheet from "../../Sheet";

const DEFAULT_HOUR = 8;

const getNextMorning = () => dayjs().add(1, "day").hour(DEFAULT_HOUR).startOf("hour").toISOString();

export default function ScheduleSheet({ publishAt = getNextMorning(), onSchedule, onClose }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(publishAt);
  const isPast = dayjs().isAfter(value);
  return (
    <Sheet title={t("news.editor.schedule")} onClose={onClose}>
      <DateTimeField
        label={t("news.editor.publishAt")}
        value={value}
        onChange={setValue}
        error={isPast && t("news.editor.futureRequired")}
      />
      <Button
        className="mt-5"
        label={t("news.editor.schedulePost")}
        disabled={isPast}
        onPress={() => onSchedule(value)}
      />
    </Sheet>
  );
}
