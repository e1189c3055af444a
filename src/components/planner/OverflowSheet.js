import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import useOpenEntity from "../../hooks/useOpenEntity";
import Sheet from "../Sheet";
import ItemList from "./ItemList";

/** Lists the `items` of `day` that have no room in the time grid. */
export default function OverflowSheet({ day, items, onClose }) {
  const openEntity = useOpenEntity();

  function openItem(item) {
    onClose();
    openEntity(item);
  }

  return (
    <Sheet isTall title={formatDate(day, "weekdayDate")} onClose={onClose}>
      <View className="flex-1 bg-background">
        <ItemList items={items} onOpenItem={openItem} contentContainerStyle={{ paddingTop: 12 }} />
      </View>
    </Sheet>
  );
}
