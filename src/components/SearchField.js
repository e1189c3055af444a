import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { MAX_SEARCH_LENGTH } from "../../common/validation";
import useTranslation from "../hooks/useTranslation";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChange={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      endControl={
        value !== "" && (
          <IconButton
            icon={X}
            tone="muted"
            label={t("common.clear")}
            onPress={() => onChange("")}
          />
        )
      }
      {...props}
    />
  );
}
