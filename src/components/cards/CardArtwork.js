import { memo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { CARD_ARTWORK } from "../../assets/theme/cardArtwork";

const WIDTH = 360;
const HEIGHT = 130;

function CardArtwork({ design, aspectRatio = WIDTH / HEIGHT }) {
  const { background, paths } = CARD_ARTWORK[design];
  return (
    <View aria-hidden className="w-full" style={{ aspectRatio }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={WIDTH} height={HEIGHT} fill={background} />
        {paths.map((path, index) => (
          <Path key={`${design}:${index}`} strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(CardArtwork);
