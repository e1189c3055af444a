import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useColors from "../hooks/useColors";

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A Lucide `icon` in a colour token. `isDirectional` mirrors it in right-to-left languages. */
export default function Icon({
  icon: Glyph,
  tone = "content",
  size = 22,
  isFilled,
  isDirectional,
}) {
  const { i18n } = useTranslation();
  const color = useColors()[tone];
  return (
    <View aria-hidden style={isDirectional && i18n.dir() === "rtl" ? MIRRORED_STYLE : undefined}>
      <Glyph color={color} fill={isFilled ? color : "none"} size={size} />
    </View>
  );
}
