import { View } from "react-native";
import { getTintToken } from "../../assets/theme/tokens";
import { getItemTone } from "../../helpers/planner/items";
import { describeItem } from "../../helpers/planner/text";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useOpenEntity from "../../hooks/useOpenEntity";
import Touchable from "../Touchable";

/** The tinted button that opens `item` from a grid. `children(tone)` renders its text. */
export default function ItemTile({ item, children }) {
  const openEntity = useOpenEntity();
  const tone = getItemTone(item, useCurrentUser().id);
  return (
    <Touchable
      aria-label={describeItem(item)}
      className={`flex-1 flex-row overflow-hidden rounded-md bg-${getTintToken(tone)}`}
      onPress={() => openEntity(item)}
    >
      <View className={`w-[3px] bg-${tone === "muted" ? "outline" : tone}`} />
      {children(tone === "muted" ? "content" : tone)}
    </Touchable>
  );
}
