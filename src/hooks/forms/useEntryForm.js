import { useNavigation } from "@react-navigation/native";
import { getPhotoIds } from "../../../common/questions";
import { createId } from "../../helpers/ids";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import useAnswerForm from "../questions/useAnswerForm";
import useDraftFiles from "../useDraftFiles";
import useTranslation from "../useTranslation";
import { createEntryWrite } from "./formWrites";

/** Fills in `definition`, a form as the API returns it. `refusedWrite` is an entry being corrected. */
export default function useEntryForm(definition, { refusedWrite, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A correction has its own draft, since the user may have started another entry meanwhile.
  const draftKey = `form:${refusedWrite?.id ?? definition.id}`;
  const draftFiles = useDraftFiles(`${draftKey}:files`);
  const queuedFiles = refusedWrite?.files ?? [];
  const files = [...queuedFiles, ...draftFiles.files];
  const { form, clearDraft } = useAnswerForm({
    draftKey,
    questions: definition.fields,
    refusedWrite,
    photoIds: [...queuedFiles.map(({ id }) => id), ...draftFiles.savedIds],
    onEdit,
  });

  const sendEntry = form.createSubmitHandler(async ({ answers }) => {
    const photoIds = getPhotoIds(definition.fields, answers);
    const write = createEntryWrite(definition, {
      id: createId(),
      answers,
      files: files.filter(({ id }) => photoIds.includes(id)),
    });
    showWriteToast(
      await submitWrite(write, { replacesId: refusedWrite?.id }),
      t("forms.entrySent"),
    );
    await Promise.all([clearDraft(), draftFiles.removeFiles(draftFiles.files)]);
    navigation.popTo("Forms", { view: "sent" });
  });

  return { form, photos: { ...draftFiles, files }, sendEntry };
}
