import { View } from "react-native";
import { getDefaultPinEnd } from "../../../helpers/postForm";
import useTranslation from "../../../hooks/useTranslation";
import DateTimeField from "../../DateTimeField";
import FormField from "../../FormField";
import SwitchRow from "../../SwitchRow";

function PinField({ value, onChange, error }) {
  const { t } = useTranslation();
  return (
    <View>
      <SwitchRow
        label={t("news.editor.pin")}
        value={value !== null}
        onChange={(isPinned) => onChange(isPinned ? getDefaultPinEnd() : null)}
      />
      {value !== null && (
        <DateTimeField
          className="mb-2"
          label={t("news.editor.pinnedUntil")}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </View>
  );
}

export default function PostOptions({ form }) {
  const { t } = useTranslation();
  return (
    <View className="border-t border-border pt-2">
      <FormField
        form={form}
        name="commentsEnabled"
        component={SwitchRow}
        label={t("news.editor.allowComments")}
      />
      <FormField form={form} name="pinnedUntil" component={PinField} />
      <FormField
        form={form}
        name="mustRead"
        component={SwitchRow}
        label={t("news.mustRead")}
        hint={t("news.editor.mustReadHint")}
      />
    </View>
  );
}
