import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import SearchField from "../SearchField";
import ToolbarButton from "../ToolbarButton";

/**
 * A table's search field for `searchText`, a `useSearchText` result, and its main action. `children`
 * are further actions.
 */
export default function TableToolbar({ searchLabel, searchText, addLabel, onAdd, children }) {
  return (
    <View className="flex-row items-center gap-2 bg-surface px-4 py-3">
      <SearchField
        className="me-auto max-w-md flex-1"
        label={searchLabel}
        value={searchText.text}
        onChange={searchText.setText}
      />
      {children}
      {onAdd && <ToolbarButton icon={Plus} label={addLabel} onPress={onAdd} />}
    </View>
  );
}
