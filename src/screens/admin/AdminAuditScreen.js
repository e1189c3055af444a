import ScrollText from "lucide-react-native/icons/scroll-text";
import { View } from "react-native";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import DataTable, { TextCell } from "../../components/admin/DataTable";
import { RemovableChip } from "../../components/ChipsField";
import EmptyState from "../../components/EmptyState";
import LabelWithHint from "../../components/LabelWithHint";
import { describeAuditEntry } from "../../helpers/adminText";
import { formatDate, formatPersonName, joinDetails } from "../../helpers/format";
import { useAuditEntries, useUserDetail } from "../../hooks/admin/useAdminQueries";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";

const formatTime = (entry) => formatDate(entry.createdAt, "dateTime");

export default function AdminAuditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const userId = route.params?.userId;
  const query = useAuditEntries(userId);
  const user = useUserDetail(userId).data;
  const columns = [
    {
      title: t("admin.time"),
      width: 160,
      isSecondary: true,
      renderCell: (entry) => <TextCell>{formatTime(entry)}</TextCell>,
    },
    {
      title: t("adminRoles.admin"),
      isSecondary: true,
      renderCell: ({ actor }) => <TextCell tone="content">{formatPersonName(actor)}</TextCell>,
    },
    {
      title: t("admin.action"),
      flex: 4,
      renderCell: (entry) => (
        <View className="flex-row py-1">
          <LabelWithHint
            variant="body"
            label={describeAuditEntry(entry)}
            hint={!hasRail && joinDetails(formatPersonName(entry.actor), formatTime(entry))}
          />
        </View>
      ),
    },
  ];
  return (
    <ConsoleScreen title={t("admin.audit")}>
      {user && (
        <View className="flex-row bg-surface px-4 py-1">
          <RemovableChip
            label={t("admin.historyOf", { name: user.displayName })}
            onRemove={() => navigation.setParams({ userId: undefined })}
          />
        </View>
      )}
      <DataTable
        label={t("admin.audit")}
        query={query}
        columns={columns}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t("admin.noAuditEntries")}
            hint={t("admin.noAuditEntriesHint")}
          />
        }
      />
    </ConsoleScreen>
  );
}
