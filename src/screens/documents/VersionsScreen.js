import Upload from "lucide-react-native/icons/upload";
import AppText from "../../components/AppText";
import UploadRow from "../../components/documents/UploadRow";
import VersionRow from "../../components/documents/VersionRow";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import AttachButton from "../../components/media/AttachButton";
import DropZone from "../../components/media/DropZone";
import PagedList from "../../components/PagedList";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { uploadVersion } from "../../hooks/documents/actions";
import { useDocument, useVersions } from "../../hooks/documents/useDocuments";
import { useQueuedWrites } from "../../hooks/outbox/useQueuedWrites";
import { useHasRole } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";

function VersionList({ document }) {
  const { t } = useTranslation();
  const isEditor = useHasRole("editor");
  const query = useVersions(document.id);
  const writes = useQueuedWrites(
    (write) => write.kind === "documentVersion" && write.context.itemId === document.id,
  );
  const uploadFiles = (files) => files.forEach((file) => uploadVersion(document, file));
  const header = (
    <>
      <AppText variant="heading" className="px-5 pb-1 pt-4">
        {document.title}
      </AppText>
      {writes.map((write) => (
        <UploadRow key={write.id} write={write} />
      ))}
    </>
  );
  return (
    <DropZone disabled={!isEditor} onFiles={uploadFiles}>
      <PagedList
        query={query}
        header={header}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        renderItem={(version) => (
          <VersionRow key={version.id} document={document} version={version} />
        )}
      />
      {isEditor && (
        <AttachButton
          Trigger={FloatingButton}
          icon={Upload}
          label={t("documents.uploadVersion")}
          onFiles={uploadFiles}
        />
      )}
    </DropZone>
  );
}

export default function VersionsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("documents.versions")}>
      <QueryState query={useDocument(route.params.id)}>
        {(document) => <VersionList document={document} />}
      </QueryState>
    </Screen>
  );
}
