import { View } from "react-native";
import { SCALE_VALUES } from "../../../common/questions";
import { joinClasses } from "../../helpers/classNames";
import { formatNumber } from "../../helpers/format";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Field from "../Field";
import Touchable from "../Touchable";

export default function ScaleInput({ question, label, value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <Field error={error} className="max-w-md">
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {SCALE_VALUES.map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-checked={step === value}
            onPress={() => onChange(step === value && !question.required ? null : step)}
            className={joinClasses(
              "min-h-12 flex-1 justify-center rounded-full border",
              step === value ? "border-brand bg-brand" : "border-border bg-field",
            )}
          >
            <AppText variant="strong" tone={step === value ? "on-brand" : "content"} align="center">
              {formatNumber(step)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View className="flex-row justify-between px-1">
        <AppText variant="caption" tone="muted">
          {t("questions.scaleLowest")}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t("questions.scaleHighest")}
        </AppText>
      </View>
    </Field>
  );
}
