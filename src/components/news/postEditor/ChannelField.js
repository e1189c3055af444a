import useTranslation from "../../../hooks/useTranslation";
import SelectField from "../../SelectField";

export default function ChannelField({ channels, value, onChange, error }) {
  const { t } = useTranslation();
  const options = channels.map(({ id, name, audienceCount }) => ({
    value: id,
    label: name,
    hint: t("news.editor.audienceCount", { count: audienceCount }),
  }));
  return (
    <SelectField
      label={t("news.channel")}
      hint={options.find((option) => option.value === value)?.hint}
      error={error}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
