import useTranslation from "../../../hooks/useTranslation";
import SelectField from "../../SelectField";

// The hints name each language in itself, so they need no translation.
const ENCODING_OPTIONS = [
  {
    value: "windows-1252",
    label: "Windows-1252",
    hint: "Deutsch, English, Español, Français, Italiano",
  },
  { value: "windows-1250", label: "Windows-1250", hint: "Čeština, Magyar, Polski, Română" },
  { value: "windows-1251", label: "Windows-1251", hint: "Български, Русский, Українська" },
  { value: "windows-1254", label: "Windows-1254", hint: "Türkçe" },
  { value: "windows-1256", label: "Windows-1256", hint: "العربية" },
  { value: "windows-1258", label: "Windows-1258", hint: "Tiếng Việt" },
  { value: "macintosh", label: "Mac OS Roman" },
  { value: "utf-16le", label: "UTF-16 LE" },
  { value: "utf-16be", label: "UTF-16 BE" },
];

export default function EncodingField({ staffImport }) {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t("staffImport.encoding")}
      hint={t("staffImport.encodingHint")}
      options={ENCODING_OPTIONS}
      value={staffImport.options.encoding}
      onChange={(encoding) => staffImport.changeOptions({ encoding, mapping: undefined })}
    />
  );
}
