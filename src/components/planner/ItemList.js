import { FlashList } from "@shopify/flash-list";
import ListCell from "../ListCell";
import ItemRow from "./ItemRow";

export default function ItemList({ items, onOpenItem, ...listProps }) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ItemRow item={item} onPress={onOpenItem} />}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
