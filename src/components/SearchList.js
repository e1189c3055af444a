import SearchX from "lucide-react-native/icons/search-x";
import { View } from "react-native";
import useTranslation from "../hooks/useTranslation";
import EmptyState from "./EmptyState";
import PagedList from "./PagedList";
import SearchField from "./SearchField";

/** The body of a tall picker sheet. `searchText` is a `useSearchText` result. */
export default function SearchList({ label, searchText, emptyHint, ...listProps }) {
  const { t } = useTranslation();
  const hint = emptyHint ?? t("common.noResultsHint");
  return (
    <View className="flex-1">
      <SearchField
        className="px-4 py-2"
        label={label}
        value={searchText.text}
        onChange={searchText.setText}
      />
      <PagedList
        empty={<EmptyState icon={SearchX} title={t("admin.noMatches")} hint={hint} />}
        {...listProps}
      />
    </View>
  );
}
