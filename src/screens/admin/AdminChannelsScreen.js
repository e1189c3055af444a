import Megaphone from "lucide-react-native/icons/megaphone";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import { LinkCell, TextCell } from "../../components/admin/DataTable";
import EntityTable from "../../components/admin/EntityTable";
import EmptyState from "../../components/EmptyState";
import { formatPersonName } from "../../helpers/format";
import { useAllChannels } from "../../hooks/admin/useAdminQueries";
import useSearchText from "../../hooks/useSearchText";
import useTranslation from "../../hooks/useTranslation";

export default function AdminChannelsScreen({ navigation }) {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const query = useAllChannels(searchText.search);
  const openChannel = (id) => navigation.navigate("AdminChannel", { id });
  const columns = [
    {
      title: t("common.name"),
      renderCell: ({ id, name }) => <LinkCell label={name} onPress={() => openChannel(id)} />,
    },
    {
      title: t("admin.editors"),
      isSecondary: true,
      renderCell: ({ editors }) => <TextCell>{editors.map(formatPersonName).join(", ")}</TextCell>,
    },
    {
      title: t("common.audience"),
      width: 112,
      renderCell: ({ audienceCount: count }) => (
        <TextCell tone={count > 0 ? "muted" : "danger"}>{t("people.count", { count })}</TextCell>
      ),
    },
  ];
  return (
    <ConsoleScreen title={t("admin.channels")}>
      <EntityTable
        label={t("admin.channels")}
        query={query}
        columns={columns}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t("admin.noChannels")}
            hint={t("admin.noChannelsHint")}
          />
        }
        searchLabel={t("admin.searchChannels")}
        searchText={searchText}
        addLabel={t("admin.newChannel")}
        onAdd={() => openChannel()}
      />
    </ConsoleScreen>
  );
}
