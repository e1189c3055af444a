import { View } from "react-native";
import { getTintToken } from "../assets/theme/tokens";
import Icon from "./Icon";

/** An icon on a tinted square. `tone` is "brand", "muted" or a status token. */
export default function IconTile({ icon, tone = "brand" }) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl bg-${getTintToken(tone)}`}>
      <Icon icon={icon} tone={tone} size={20} />
    </View>
  );
}
