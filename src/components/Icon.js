import { memo } from "react";
import { View } from "react-native";
import useColors from "../hooks/useColors";
import useTranslation from "../hooks/useTranslation";

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A Lucide `icon` in a colour token. `isDirectional` mirrors it in right-to-left languages. */
function Icon({ icon: Glyph, tone = "content", size = 22, isFilled, isDirectional }) {
  const { direction } = useTranslation();
  const color = useColors()[tone];
  return (
    <View aria-hidden style={isDirectional && direction === "rtl" ? MIRRORED_STYLE : undefined}>
      <Glyph color={color} fill={isFilled ? color : "none"} size={size} />
    </View>
  );
}

export default memo(Icon);
