import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { EVENT_ANSWERS } from "../../../common/planner";
import { joinDetails } from "../../helpers/format";
import { formatEventAnswer, formatAnswerCount } from "../../helpers/planner/text";
import { answerEvent, useAnswerWrite } from "../../hooks/planner/writes";
import useTranslation from "../../hooks/useTranslation";
import { showErrorToast } from "../../libs/toast";
import AppText from "../AppText";
import Chip from "../Chip";
import Icon from "../Icon";
import LabelWithHint from "../LabelWithHint";
import WriteStatus from "../outbox/WriteStatus";
import Panel from "../Panel";
import Touchable from "../Touchable";
import RespondentSheet from "./RespondentSheet";

/** The user's own answer to `event`, and how colleagues have answered. */
export default function AnswerPanel({ event }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const write = useAnswerWrite(event.id);
  const ownAnswer = write && write.state !== "failed" ? write.request.data.answer : event.answer;
  return (
    <Panel>
      <View className="flex-row">
        <LabelWithHint label={t("planner.answerQuestion")} hint={t("planner.answerVisibility")} />
      </View>
      <View
        role="radiogroup"
        aria-label={t("planner.answerQuestion")}
        className="flex-row flex-wrap gap-x-2"
      >
        {EVENT_ANSWERS.map((answer) => (
          <Chip
            key={answer}
            role="radio"
            aria-checked={answer === ownAnswer}
            label={formatEventAnswer(answer)}
            icon={answer === ownAnswer ? Check : undefined}
            isSelected={answer === ownAnswer}
            onPress={() => answerEvent(event, answer).catch(showErrorToast)}
          />
        ))}
      </View>
      <WriteStatus write={write} />
      {event.answerCounts && (
        <Touchable
          className="-mb-2 min-h-12 flex-row items-center gap-2 border-t border-border"
          onPress={() => setIsSheetOpen(true)}
        >
          <AppText variant="small" tone="muted" className="flex-1">
            {joinDetails(...EVENT_ANSWERS.map((answer) => formatAnswerCount(event, answer)))}
          </AppText>
          <Icon isDirectional icon={ChevronRight} tone="muted" size={18} />
        </Touchable>
      )}
      {isSheetOpen && <RespondentSheet event={event} onClose={() => setIsSheetOpen(false)} />}
    </Panel>
  );
}
