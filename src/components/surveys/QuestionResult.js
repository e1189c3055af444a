import { View } from "react-native";
import { formatNumber } from "../../helpers/format";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import BarChart from "../BarChart";
import Button from "../Button";
import Panel from "../Panel";
import StatusPill from "../StatusPill";
import UserText from "../UserText";
import TextAnswer from "./TextAnswer";

const VISIBLE_TEXT_COUNT = 5;

function getBars({ kind, totals, answerCount }, getText) {
  const bars = totals.map(({ value, count }) => ({
    label: kind === "scale" ? formatNumber(value) : getText(value),
    count,
    total: answerCount,
  }));
  return kind === "scale" ? bars.reverse() : bars;
}

/** The bars or the first texts of one question of a survey's results. */
export default function QuestionResult({ question, getText, onShowAllTexts }) {
  const { t } = useTranslation();
  const { kind, answerCount, average, texts } = question;
  return (
    <Panel>
      <View>
        <UserText role="heading" aria-level={3} variant="strong" text={getText(question.text)} />
        <AppText variant="small" tone="muted">
          {t("surveys.answerCount", { count: answerCount })}
        </AppText>
      </View>
      {average !== null && (
        <StatusPill
          tone="brand"
          label={t("surveys.average", { value: formatNumber(Math.round(average * 10) / 10) })}
        />
      )}
      {kind !== "text" && <BarChart bars={getBars(question, getText)} />}
      {texts.slice(0, VISIBLE_TEXT_COUNT).map((answer) => (
        <View key={answer.id} className="rounded-xl bg-field p-3">
          <TextAnswer answer={answer} />
        </View>
      ))}
      {texts.length > VISIBLE_TEXT_COUNT && (
        <Button variant="text" label={t("surveys.showAllAnswers")} onPress={onShowAllTexts} />
      )}
    </Panel>
  );
}
