import Flag from "lucide-react-native/icons/flag";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import EmptyState from "../../components/EmptyState";
import PagedList from "../../components/PagedList";
import ReportPanel from "../../components/trust/ReportPanel";
import { useReports } from "../../hooks/trust/useReports";
import useTranslation from "../../hooks/useTranslation";

const renderReport = (report) => <ReportPanel key={report.id} report={report} />;

export default function AdminReportsScreen() {
  const { t } = useTranslation();
  const query = useReports();
  return (
    <ConsoleScreen title={t("reports.title")}>
      <PagedList
        query={query}
        renderItem={renderReport}
        empty={
          <EmptyState icon={Flag} title={t("reports.emptyTitle")} hint={t("reports.emptyHint")} />
        }
      />
    </ConsoleScreen>
  );
}
