import { ActivityIndicator } from "react-native";
import useColors from "../hooks/useColors";
import useTranslation from "../hooks/useTranslation";

export default function Spinner({ tone = "brand", size = "small" }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t("common.loading")} color={useColors()[tone]} size={size} />
  );
}
