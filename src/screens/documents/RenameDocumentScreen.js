import ItemForm from "../../components/documents/ItemForm";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useDocument } from "../../hooks/documents/useDocuments";
import { useDocumentForm } from "../../hooks/documents/useItemForm";
import useTranslation from "../../hooks/useTranslation";

function DocumentForm({ document }) {
  const { form, submitForm } = useDocumentForm(document);
  return <ItemForm form={form} submitForm={submitForm} fieldName="title" />;
}

export default function RenameDocumentScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen isPlain title={t("documents.rename")}>
      <QueryState query={useDocument(route.params.id)}>
        {(document) => <DocumentForm document={document} />}
      </QueryState>
    </Screen>
  );
}
