import { useNavigation, useRoute } from "@react-navigation/native";
import UserSearch from "lucide-react-native/icons/user-search";
import { formatRole, formatUserStatus } from "../../helpers/adminText";
import { useUserCount, useUsers } from "../../hooks/admin/useAdminQueries";
import useUserSelection from "../../hooks/admin/useUserSelection";
import useLayout from "../../hooks/useLayout";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";
import Avatar from "../Avatar";
import EmptyState from "../EmptyState";
import BulkActionBar from "./BulkActionBar";
import DataTable, { CheckboxCell, LinkCell, TextCell } from "./DataTable";
import TableToolbar from "./TableToolbar";
import UserExportButton from "./UserExportButton";
import UserFilters from "./UserFilters";
import UserStatusPill, { getDisplayStatus } from "./UserStatusPill";

function UserCell({ user }) {
  const navigation = useNavigation();
  const { hasRail } = useLayout();
  const status = getDisplayStatus(user);
  // Phones have no status column.
  const showsStatus = !hasRail && status !== "active";
  return (
    <LinkCell
      label={user.displayName}
      hint={showsStatus ? `${formatUserStatus(status)} · ${user.username}` : user.username}
      onPress={() => navigation.navigate("AdminUser", { id: user.id })}
    >
      <Avatar person={user} size={36} />
    </LinkCell>
  );
}

/**
 * The users, or the members of `groupId`, with search, filters and bulk actions. The filters are
 * route parameters, so they survive a reload.
 */
export default function UserTable({ groupId, addLabel, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRail } = useLayout();
  const { params = {} } = useRoute();
  const searchText = useSearchText();
  const filter = {
    q: searchText.search,
    status: params.status,
    role: params.role,
    groupId: groupId ?? params.groupId,
  };
  const query = useUsers(filter);
  const userCount = useUserCount(filter) ?? 0;
  const { selectedIds, setSelected, selectMatching, clearSelection } = useUserSelection();
  const isSelected = (user) => selectedIds.has(user.id);
  const areAllSelected = selectedIds.size >= userCount && Boolean(query.data?.every(isSelected));

  const columns = [
    {
      title: t("admin.selectAll"),
      width: 44,
      header: (
        <CheckboxCell
          label={t("admin.selectAll")}
          isChecked={areAllSelected}
          onChange={(isChecked) => (isChecked ? selectMatching(filter) : clearSelection())}
        />
      ),
      renderCell: (user) => (
        <CheckboxCell
          label={t("admin.selectNamed", { name: user.displayName })}
          isChecked={isSelected(user)}
          onChange={(isChecked) => setSelected([user.id], isChecked)}
        />
      ),
    },
    {
      title: t("people.count", { count: userCount }),
      flex: 1.5,
      renderCell: (user) => <UserCell user={user} />,
    },
    {
      title: t("admin.groups"),
      isSecondary: true,
      renderCell: (user) => <TextCell>{user.groupNames.join(" · ")}</TextCell>,
    },
    {
      title: t("adminFields.role"),
      width: 88,
      isSecondary: true,
      renderCell: (user) => <TextCell tone="content">{formatRole(user.role)}</TextCell>,
    },
    {
      title: t("admin.status"),
      width: 128,
      isSecondary: true,
      renderCell: (user) => <UserStatusPill user={user} />,
    },
  ];

  return (
    <>
      <TableToolbar
        searchLabel={hasRail ? t("admin.searchUsers") : t("people.search")}
        searchText={searchText}
        addLabel={addLabel}
        onAdd={onAdd}
      >
        <UserExportButton filter={filter} />
      </TableToolbar>
      <UserFilters
        filter={filter}
        isGroupFixed={Boolean(groupId)}
        onChange={navigation.setParams}
      />
      <DataTable
        label={t("admin.users")}
        query={query}
        columns={columns}
        isRowSelected={isSelected}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t("people.noneFound")}
            hint={t("admin.noUsersHint")}
          />
        }
      />
      {selectedIds.size > 0 && (
        <BulkActionBar userIds={[...selectedIds]} groupId={groupId} onDone={clearSelection} />
      )}
    </>
  );
}
