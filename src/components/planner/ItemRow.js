import { View } from "react-native";
import { getItemTone } from "../../helpers/planner/items";
import {
  formatEventAnswer,
  formatItemDetails,
  formatTimeRange,
  formatWriteState,
} from "../../helpers/planner/text";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import AppText from "../AppText";
import StatusPill from "../StatusPill";
import Touchable from "../Touchable";

export default function ItemRow({ item, onPress }) {
  const tone = getItemTone(item, useCurrentUser().id);
  const details = formatItemDetails(item);
  return (
    <Touchable
      className="mx-4 mb-2 flex-row gap-3 rounded-2xl bg-surface p-3"
      onPress={() => onPress(item)}
    >
      <View className={`w-1 rounded-full bg-${tone}`} />
      <View className="flex-1">
        <AppText variant="label" tone={tone}>
          {formatTimeRange(item)}
        </AppText>
        <AppText variant="strong" numberOfLines={2}>
          {item.title}
        </AppText>
        {Boolean(details) && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {details}
          </AppText>
        )}
      </View>
      <View>
        {item.write && <StatusPill tone={tone} label={formatWriteState(item.write)} />}
        {item.answer && !item.write && (
          <StatusPill
            tone={item.answer === "going" ? "success" : "muted"}
            label={formatEventAnswer(item.answer)}
          />
        )}
      </View>
    </Touchable>
  );
}
