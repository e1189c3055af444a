import Users from "lucide-react-native/icons/users";
import { formatGroupName } from "../../helpers/format";
import { toggleValue } from "../../helpers/lists";
import { useGroup, useGroups } from "../../hooks/people/useGroups";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import ChipsField, { RemovableChip } from "../ChipsField";
import ChoiceRow from "../ChoiceRow";
import EmptyState from "../EmptyState";
import SearchList from "../SearchList";

function GroupChip({ groupId, onRemove }) {
  const group = useGroup(groupId);
  return <RemovableChip label={group ? formatGroupName(group) : "…"} onRemove={onRemove} />;
}

function GroupSearchList({ selectedIds, excludesEveryone, onSelect }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useGroups(searchText.search);
  return (
    <SearchList
      label={t("people.searchGroups")}
      searchText={searchText}
      query={query}
      items={query.data?.filter((group) => !(excludesEveryone && group.isEveryone))}
      empty={
        <EmptyState
          icon={Users}
          title={t("people.noGroupsFound")}
          hint={t("people.noGroupsHint")}
        />
      }
      renderItem={(group) => (
        <ChoiceRow
          className="px-5"
          label={formatGroupName(group)}
          hint={t("people.count", { count: group.memberCount })}
          value={selectedIds.includes(group.id)}
          onChange={() => onSelect(group.id)}
        />
      )}
    />
  );
}

/** Chooses an audience or a user's groups. `value` is a list of group ids. */
export default function GroupsField({ label, hint, error, value, onChange, excludesEveryone }) {
  const { t } = useTranslation();
  const toggleGroup = (groupId) => onChange(toggleValue(value, groupId));
  const picker = (
    <GroupSearchList
      selectedIds={value}
      excludesEveryone={excludesEveryone}
      onSelect={toggleGroup}
    />
  );
  return (
    <ChipsField
      label={label}
      hint={hint}
      error={error}
      addLabel={t("people.addGroups")}
      picker={picker}
    >
      {value.map((groupId) => (
        <GroupChip key={groupId} groupId={groupId} onRemove={() => toggleGroup(groupId)} />
      ))}
    </ChipsField>
  );
}
