import { View } from "react-native";
import { formatDate } from "../../helpers/format";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import { useReportResolution } from "../../hooks/trust/useReports";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import PersonWithTime from "../forms/PersonWithTime";
import AttachmentList from "../media/AttachmentList";
import Panel from "../Panel";
import SectionLabel from "../SectionLabel";
import StatusPill from "../StatusPill";
import TranslateButton from "../translation/TranslateButton";
import UserText from "../UserText";

function ReportSnapshot({ report }) {
  const { text, language, mentions } = report;
  const translation = useTranslatedContent({ language, texts: [text], mentions });
  return (
    <View className="gap-2 rounded-xl border border-border p-3">
      <PersonWithTime person={report.author} time={report.writtenAt} />
      {text !== "" && (
        // A reported link may be malicious, so it is not tappable.
        <UserText
          selectable
          hasLinks={false}
          text={translation.getText(text)}
          mentions={mentions}
        />
      )}
      <AttachmentList files={report.attachments} className="max-w-sm" />
      <TranslateButton translation={translation} />
    </View>
  );
}

export default function ReportPanel({ report }) {
  const { t } = useTranslation();
  const { confirmRemoval, confirmDismissal, isPending } = useReportResolution(report.id);
  return (
    <Panel testID={`report-${report.id}`} className="mx-4 mt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill tone="warning" label={t(`reports.types.${report.target.type}`)} />
        <AppText variant="small" tone="muted">
          {t("reports.reportedAt", { time: formatDate(report.createdAt, "dateTime") })}
        </AppText>
      </View>
      <ReportSnapshot report={report} />
      {report.reason !== "" && (
        <View className="gap-1">
          <SectionLabel>{t("reports.reason")}</SectionLabel>
          <UserText selectable hasLinks={false} text={report.reason} />
        </View>
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          isCompact
          variant="neutral"
          label={t("reports.dismiss")}
          disabled={isPending}
          onPress={confirmDismissal}
        />
        <Button
          isCompact
          variant="danger"
          label={t("common.remove")}
          disabled={isPending}
          onPress={confirmRemoval}
        />
      </View>
    </Panel>
  );
}
