import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import useStaffDownloads from "../../../hooks/admin/useStaffDownloads";
import useTranslation from "../../../hooks/useTranslation";
import AppText from "../../AppText";
import Button from "../../Button";
import EmptyState from "../../EmptyState";
import AttachButton from "../../media/AttachButton";
import DropZone from "../../media/DropZone";
import Panel from "../../Panel";
import ScrollBody from "../../ScrollBody";
import SectionLabel from "../../SectionLabel";

export default function FileStep({ pickerProps }) {
  const { t } = useTranslation();
  const { downloadTemplate, isPending } = useStaffDownloads();
  return (
    <DropZone {...pickerProps}>
      <ScrollBody>
        <Panel className="border border-dashed border-outline">
          <EmptyState
            icon={FileSpreadsheet}
            title={t("staffImport.chooseTitle")}
            hint={t("staffImport.chooseHint")}
          >
            <AttachButton Trigger={Button} label={t("staffImport.chooseFile")} {...pickerProps} />
            <Button
              isCompact
              variant="text"
              icon={Download}
              label={t("staffImport.template")}
              isBusy={isPending}
              onPress={downloadTemplate}
            />
          </EmptyState>
        </Panel>
        <Panel>
          <SectionLabel>{t("staffImport.rulesTitle")}</SectionLabel>
          <AppText>{t("staffImport.columnsRule")}</AppText>
          <AppText>{t("staffImport.groupsRule")}</AppText>
          <AppText>{t("staffImport.updateRule")}</AppText>
        </Panel>
      </ScrollBody>
    </DropZone>
  );
}
