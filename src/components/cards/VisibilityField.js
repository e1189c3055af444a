import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import ChoiceRow from "../ChoiceRow";
import Field from "../Field";

export default function VisibilityField({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <ChoiceRow
          role="radio"
          label={t("cards.private")}
          hint={t("cards.privateHint")}
          value={value === "private"}
          onChange={() => onChange("private")}
        />
        <ChoiceRow
          role="radio"
          label={t("cards.public")}
          hint={t("cards.publicHint")}
          value={value === "public"}
          onChange={() => onChange("public")}
        />
      </View>
    </Field>
  );
}
