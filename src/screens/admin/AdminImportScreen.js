import { useState } from "react";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import FileStep from "../../components/admin/staffImport/FileStep";
import ImportSteps from "../../components/admin/staffImport/ImportSteps";
import useTranslation from "../../hooks/useTranslation";

const STAFF_LIST_KINDS = ["spreadsheet", "text"];

export default function AdminImportScreen() {
  const { t } = useTranslation();
  const [file, setFile] = useState(null);
  const pickerProps = { accept: STAFF_LIST_KINDS, onFiles: ([pickedFile]) => setFile(pickedFile) };
  return (
    <ConsoleScreen title={t("staffImport.title")}>
      {file ? (
        <ImportSteps key={file.id} file={file} pickerProps={pickerProps} />
      ) : (
        <FileStep pickerProps={pickerProps} />
      )}
    </ConsoleScreen>
  );
}
