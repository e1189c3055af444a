import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import useColors from "../../hooks/useColors";

const FAR_HILLS = "M0 96Q150 44 330 88T640 84T960 78T1280 82T1600 70V160H0Z";
const NEAR_HILLS = "M0 132Q260 106 560 124H1040Q1340 104 1600 130V160H0Z";
const BUILDINGS =
  "M640 126V88l26-16v16l26-16v16l26-16v16h10V46h11v42h9v38Z M760 126V58h46v68Z M818 126V94l38-16 38 16v32Z M910 122v-20h32v6h10l7 8v6Z";
const WINDOWS =
  "M650 100h14v10h-14Zm24 0h14v10h-14Zm24 0h14v10h-14Zm71-32h10v9h-10Zm18 0h10v9h-10Zm-18 17h10v9h-10Zm18 0h10v9h-10Zm-18 17h10v9h-10Zm18 0h10v9h-10Zm55 1h28v22h-28Z";
const TURBINES =
  "M420 118V58m0 0V34m0 24 21 12m-21-12-21 12M1190 118V52m0 0 15-20m-15 20 10 23m-10-23-25-3";

/** A plant among hills, drawn along the bottom of the sign-in screens. */
export default function Landscape() {
  const colors = useColors();
  // Without a maximum, Yoga derives the width from the minimum height and the aspect ratio.
  return (
    <View aria-hidden className="aspect-[10] min-h-40 w-full max-w-full">
      <Svg width="100%" height="100%" viewBox="0 0 1600 160" preserveAspectRatio="xMidYMax slice">
        <Circle cx={920} cy={52} r={22} fill={colors.accent} opacity={0.35} />
        <Path d={FAR_HILLS} fill={colors.tint} />
        <Path
          d={TURBINES}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.5}
        />
        <Path d={BUILDINGS} fill={colors.accent} opacity={0.6} />
        <Path d={WINDOWS} fill={colors.tint} />
        <Path d={NEAR_HILLS} fill={colors.bubble} />
      </Svg>
    </View>
  );
}
