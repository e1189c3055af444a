import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { getTitledFile } from "../../helpers/documents";
import { formatDay } from "../../helpers/format";
import { formatFileSize } from "../../helpers/media";
import { useDocumentActions } from "../../hooks/documents/useMenuActions";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import FileRow from "./FileRow";

/** `folderName` is shown where the list mixes documents of several folders. */
function DocumentRow({ document, folderName }) {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  return (
    <FileRow
      itemId={document.id}
      file={getTitledFile(document)}
      title={document.title}
      details={[
        formatDay(document.updatedAt, today),
        folderName,
        formatFileSize(document.file.sizeBytes),
        document.version > 1 && t("documents.version", { number: document.version }),
      ]}
      actions={useDocumentActions(document)}
      onOpen={() => navigation.navigate("Document", { id: document.id })}
    />
  );
}

// The list renders again for each page that it loads.
export default memo(DocumentRow);
