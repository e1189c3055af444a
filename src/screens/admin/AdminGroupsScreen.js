import { useState } from "react";
import { View } from "react-native";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import { LinkCell, TextCell } from "../../components/admin/DataTable";
import EntityTable from "../../components/admin/EntityTable";
import GroupNameSheet from "../../components/admin/GroupNameSheet";
import ProgressBar from "../../components/ProgressBar";
import { formatGroupName } from "../../helpers/format";
import { useAdoption } from "../../hooks/admin/useAdminQueries";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";

export default function AdminGroupsScreen({ navigation }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useAdoption(searchText.search);
  const [isCreating, setIsCreating] = useState(false);

  function openGroup({ id, isEveryone }) {
    if (isEveryone) navigation.navigate("AdminUsers");
    else navigation.navigate("AdminGroup", { id });
  }

  const columns = [
    {
      title: t("common.name"),
      flex: 2,
      renderCell: (group) => (
        <LinkCell
          label={formatGroupName(group)}
          hint={t("people.count", { count: group.memberCount })}
          onPress={() => openGroup(group)}
        />
      ),
    },
    {
      title: t("admin.signedIn"),
      renderCell: ({ signedInCount, memberCount }) => (
        <View className="gap-1">
          <TextCell>{t("admin.signedInRatio", { signedInCount, memberCount })}</TextCell>
          <ProgressBar
            label={t("admin.signedIn")}
            fraction={signedInCount / Math.max(memberCount, 1)}
          />
        </View>
      ),
    },
  ];

  return (
    <ConsoleScreen title={t("admin.groups")}>
      <EntityTable
        label={t("admin.groups")}
        query={query}
        columns={columns}
        searchLabel={t("people.searchGroups")}
        searchText={searchText}
        addLabel={t("admin.newGroup")}
        onAdd={() => setIsCreating(true)}
      />
      {isCreating && <GroupNameSheet onSaved={openGroup} onClose={() => setIsCreating(false)} />}
    </ConsoleScreen>
  );
}
