import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import FormField from "../FormField";
import AppText from "../AppText";
import Panel from "../Panel";
import TextField from "../TextField";
import UserText from "../UserText";
import ChoiceInput from "./ChoiceInput";
import DayInput from "./DayInput";
import NumberInput from "./NumberInput";
import PhotoInput from "./PhotoInput";
import ScaleInput from "./ScaleInput";

function FreeTextInput({ ref, label, value, onChange, error }) {
  return (
    <TextField
      multiline
      ref={ref}
      aria-label={label}
      value={value}
      onChange={onChange}
      error={error}
    />
  );
}

const INPUTS_BY_KIND = {
  single: ChoiceInput,
  multi: ChoiceInput,
  scale: ScaleInput,
  text: FreeTextInput,
  date: DayInput,
  number: NumberInput,
  photo: PhotoInput,
};

function QuestionHint({ question }) {
  const { t } = useTranslation();
  const hints = [
    question.kind === "multi" && t("questions.chooseAll"),
    !question.required && t("questions.optional"),
  ].filter(Boolean);
  if (hints.length === 0) return null;
  return (
    <AppText variant="small" tone="muted">
      {hints.join(" · ")}
    </AppText>
  );
}

/**
 * One panel for each of `questions`, bound to `answers.<id>` of `form`. `getText` translates a
 * question or an option, and `photos` is the `{ files, addFiles, removeFiles }` of photo questions.
 */
export default function QuestionList({ form, questions, getText = (text) => text, photos }) {
  return questions.map((question) => (
    <Panel key={question.id}>
      <View>
        <UserText role="heading" aria-level={3} variant="strong" text={getText(question.text)} />
        <QuestionHint question={question} />
      </View>
      <FormField
        form={form}
        name={`answers.${question.id}`}
        component={INPUTS_BY_KIND[question.kind]}
        question={question}
        label={getText(question.text)}
        getText={getText}
        photos={photos}
      />
    </Panel>
  ));
}
