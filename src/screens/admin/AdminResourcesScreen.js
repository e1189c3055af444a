import DoorOpen from "lucide-react-native/icons/door-open";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import { LinkCell, TextCell } from "../../components/admin/DataTable";
import EntityTable from "../../components/admin/EntityTable";
import EmptyState from "../../components/EmptyState";
import { useAllResources } from "../../hooks/admin/useAdminQueries";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";

export default function AdminResourcesScreen({ navigation }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useAllResources(searchText.search);
  const openResource = (id) => navigation.navigate("AdminResource", { id });
  const columns = [
    {
      title: t("common.name"),
      renderCell: ({ id, name }) => <LinkCell label={name} onPress={() => openResource(id)} />,
    },
    {
      title: t("admin.capacity"),
      width: 112,
      renderCell: ({ capacity }) => (
        <TextCell>{capacity && t("people.count", { count: capacity })}</TextCell>
      ),
    },
  ];
  return (
    <ConsoleScreen title={t("admin.resources")}>
      <EntityTable
        label={t("admin.resources")}
        query={query}
        columns={columns}
        empty={
          <EmptyState
            icon={DoorOpen}
            title={t("admin.noResources")}
            hint={t("admin.noResourcesHint")}
          />
        }
        searchLabel={t("admin.searchResources")}
        searchText={searchText}
        addLabel={t("admin.newResource")}
        onAdd={() => openResource()}
      />
    </ConsoleScreen>
  );
}
