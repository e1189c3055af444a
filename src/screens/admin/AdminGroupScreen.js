import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import AddMembersSheet from "../../components/admin/AddMembersSheet";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import GroupNameSheet from "../../components/admin/GroupNameSheet";
import UserTable from "../../components/admin/UserTable";
import IconButton from "../../components/IconButton";
import QueryState from "../../components/QueryState";
import { formatGroupName } from "../../helpers/format";
import { useGroupDetail } from "../../hooks/admin/useAdminQueries";
import { useGroupDeletion } from "../../hooks/admin/useGroupEditing";
import useTranslation from "../../hooks/useTranslation";

export default function AdminGroupScreen({ route }) {
  const { t } = useTranslation();
  const query = useGroupDetail(route.params.id);
  const confirmDeletion = useGroupDeletion();
  const [sheetName, setSheetName] = useState(null);
  const group = query.data;
  const closeSheet = () => setSheetName(null);

  const headerActions = group && (
    <>
      <IconButton
        icon={Pencil}
        label={t("admin.renameGroup")}
        onPress={() => setSheetName("name")}
      />
      <IconButton
        icon={Trash}
        label={t("admin.deleteGroup")}
        onPress={() => confirmDeletion(group, t("admin.deleteGroupMessage"))}
      />
    </>
  );

  return (
    <ConsoleScreen
      section="AdminGroups"
      title={group ? formatGroupName(group) : t("admin.group")}
      end={headerActions}
    >
      <QueryState query={query}>
        {({ id }) => (
          <UserTable
            groupId={id}
            addLabel={t("people.addPeople")}
            onAdd={() => setSheetName("members")}
          />
        )}
      </QueryState>
      {sheetName === "name" && <GroupNameSheet group={group} onClose={closeSheet} />}
      {sheetName === "members" && <AddMembersSheet groupId={group.id} onClose={closeSheet} />}
    </ConsoleScreen>
  );
}
