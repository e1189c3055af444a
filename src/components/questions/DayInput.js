import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import DateInput from "../DateInput";
import Field from "../Field";
import IconButton from "../IconButton";

/** A date answer. An optional one has a clear button, which the phones' pickers lack. */
export default function DayInput({ question, label, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Field error={error}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DateInput
            mode="date"
            label={label}
            value={value}
            onChange={onChange}
            hasError={Boolean(error)}
          />
        </View>
        {Boolean(value) && !question.required && (
          <IconButton icon={X} label={t("common.clear")} onPress={() => onChange(null)} />
        )}
      </View>
    </Field>
  );
}
