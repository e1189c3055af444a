import { View } from "react-native";
import { getQuestionTexts, isEmptyAnswer } from "../../../common/questions";
import { formatAnswer } from "../../helpers/answerText";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import AttachmentList from "../media/AttachmentList";
import IntroPanel from "../questions/IntroPanel";
import TranslatableText from "../questions/TranslatableText";
import UserText from "../UserText";

function AnswerValue({ entry, field, getText }) {
  const { t } = useTranslation();
  const answer = entry.answers[field.id];
  if (isEmptyAnswer(answer)) return <AppText tone="muted">{t("forms.noAnswer")}</AppText>;
  if (field.kind === "photo") {
    return <AttachmentList files={entry.photos.filter(({ id }) => answer.includes(id))} />;
  }
  if (field.kind === "text") return <TranslatableText text={answer} language={entry.language} />;
  return <UserText selectable text={formatAnswer(field, answer, getText)} />;
}

/** The answers of `entry`, under the wording that the form had when it was filled in. */
export default function EntryAnswers({ entry }) {
  const translation = useTranslatedContent({
    language: entry.formLanguage,
    texts: [entry.formTitle, ...getQuestionTexts(entry.fields)],
  });
  return (
    <IntroPanel title={entry.formTitle} translation={translation}>
      {entry.fields.map((field) => (
        <View key={field.id} className="gap-1 border-t border-border pt-3">
          <UserText variant="label" tone="muted" text={translation.getText(field.text)} />
          <AnswerValue entry={entry} field={field} getText={translation.getText} />
        </View>
      ))}
    </IntroPanel>
  );
}
