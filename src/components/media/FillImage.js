import { Image } from "expo-image";
import { FILL_STYLE } from "./styles";

/** An image that fills its parent. Other props are those of expo-image. */
export default function FillImage({ alt, ...props }) {
  return <Image accessibilityLabel={alt} style={FILL_STYLE} {...props} />;
}
