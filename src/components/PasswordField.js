import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import useTranslation from "../hooks/useTranslation";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      endControl={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          tone="muted"
          label={isVisible ? t("auth.hidePassword") : t("auth.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
