import { View } from "react-native";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import TranslateButton from "../translation/TranslateButton";
import UserText from "../UserText";

/** An answer or a reply. It translates by itself, since its `language` can differ from the form's. */
export default function TranslatableText({ text, language }) {
  const translation = useTranslatedContent({ language, texts: [text] });
  return (
    <View>
      <UserText selectable text={translation.getText(text)} />
      <TranslateButton translation={translation} className="-mb-2" />
    </View>
  );
}
