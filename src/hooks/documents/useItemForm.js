import { useNavigation, useRoute } from "@react-navigation/native";
import { documentFormSchema, folderFormSchema } from "../../../common/documents";
import { createId } from "../../helpers/ids";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import { useQueuedWrite } from "../outbox/useQueuedWrites";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { createItemWrite } from "./writes";

const useRefusedWrite = () => useQueuedWrite(useRoute().params?.writeId);

/** A form that submits `buildWrite(values)` and goes back. A refused write supplies its values. */
function useItemForm(schema, storedValues, buildWrite) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusedWrite = useRefusedWrite();
  const form = useSchemaForm(schema, refusedWrite?.request.data ?? storedValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.createSubmitHandler(async (values) => {
    const outcome = await submitWrite(buildWrite(values), { replacesId: refusedWrite?.id });
    showWriteToast(outcome, t("common.saved"));
    allowLeaving();
    navigation.goBack();
  });
  return { form, submitForm };
}

export function useNewFolderForm(parentId) {
  // A correction keeps the id, because queued uploads refer to it.
  const refusedId = useRefusedWrite()?.request.data.id;
  return useItemForm(
    folderFormSchema,
    { name: "", audienceGroupIds: parentId ? null : [] },
    (values) => {
      const folder = { ...values, id: refusedId ?? createId(), parentId };
      return createItemWrite(folder, {
        kind: "folderCreate",
        request: { method: "POST", url: "/folders", data: folder },
        editRoute: { name: "NewFolder", params: { parentId } },
      });
    },
  );
}

export function useFolderForm({ id, parentId, name, audienceGroupIds, groupNames }) {
  const hasParentAudience = parentId !== null && groupNames === null;
  const storedValues = { name, audienceGroupIds: hasParentAudience ? null : audienceGroupIds };
  return useItemForm(folderFormSchema, storedValues, (values) =>
    createItemWrite(
      { id, ...values },
      {
        kind: "folderChange",
        request: { method: "PATCH", url: `/folders/${id}`, data: values },
        editRoute: { name: "EditFolder", params: { id } },
      },
    ),
  );
}

export function useDocumentForm({ id, title }) {
  return useItemForm(documentFormSchema, { title }, (values) =>
    createItemWrite(
      { id, ...values },
      {
        kind: "documentRename",
        request: { method: "PATCH", url: `/documents/${id}`, data: values },
        editRoute: { name: "RenameDocument", params: { id } },
      },
    ),
  );
}
