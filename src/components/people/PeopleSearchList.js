import UserSearch from "lucide-react-native/icons/user-search";
import { View } from "react-native";
import { usePeople } from "../../hooks/people/usePeople";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import EmptyState from "../EmptyState";
import PagedList from "../PagedList";
import SearchField from "../SearchField";
import PersonRow from "./PersonRow";

/**
 * A search field over the paged list of colleagues, for a screen or a tall Sheet. With
 * `selectedIds` the rows are checkboxes. `scope` is that of `usePeople`.
 */
export default function PeopleSearchList({
  scope,
  selectedIds,
  excludedIds = [],
  header,
  onSelect,
}) {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();
  const query = usePeople(search, scope);
  return (
    <View className="flex-1 bg-surface">
      <View className="w-full max-w-reading self-center px-4 py-2">
        <SearchField label={t("people.search")} value={text} onChange={setText} />
      </View>
      <PagedList
        query={query}
        items={query.data?.filter((person) => !excludedIds.includes(person.id))}
        header={header}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t("people.noneFound")}
            hint={t("common.noResultsHint")}
          />
        }
        renderItem={(person) => (
          <PersonRow
            person={person}
            isChecked={selectedIds?.includes(person.id)}
            onPress={() => onSelect(person)}
          />
        )}
      />
    </View>
  );
}
