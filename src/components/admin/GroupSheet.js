import { formatGroupName } from "../../helpers/format";
import { useGroups } from "../../hooks/people/useGroups";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import ChoiceRow from "../ChoiceRow";
import SearchList from "../SearchList";
import Sheet from "../Sheet";

/** Chooses one group. `value` and the argument of `onChange` are its id, or undefined for Everyone. */
export default function GroupSheet({ title, value, excludesEveryone, onChange, onClose }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useGroups(searchText.search);

  function renderGroup(group) {
    const groupId = group.isEveryone ? undefined : group.id;
    return (
      <ChoiceRow
        role="radio"
        className="px-5"
        label={formatGroupName(group)}
        value={groupId === value}
        onChange={() => {
          onClose();
          onChange(groupId);
        }}
      />
    );
  }

  return (
    <Sheet isTall title={title} onClose={onClose}>
      <SearchList
        label={t("people.searchGroups")}
        searchText={searchText}
        query={query}
        items={query.data?.filter((group) => !(excludesEveryone && group.isEveryone))}
        renderItem={renderGroup}
      />
    </Sheet>
  );
}
