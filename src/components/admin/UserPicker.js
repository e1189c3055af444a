import { useUsers } from "../../hooks/admin/useAdminQueries";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import PersonRow from "../people/PersonRow";
import SearchList from "../SearchList";

/** A checklist of users, searched by name or username. `role` is that of `userFilterSchema`. */
export default function UserPicker({ role, emptyHint, isChecked, onToggle }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useUsers({ q: searchText.search, role });
  return (
    <SearchList
      label={t("admin.searchUsers")}
      searchText={searchText}
      query={query}
      items={query.data?.filter((user) => user.status !== "deactivated")}
      emptyHint={emptyHint}
      renderItem={(user) => (
        <PersonRow
          person={user}
          hint={[user.username, ...user.groupNames].join(" · ")}
          isChecked={isChecked(user)}
          onPress={() => onToggle(user)}
        />
      )}
    />
  );
}
