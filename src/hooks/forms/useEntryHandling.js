import { entryChangesSchema } from "../../../common/forms";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import { submitAction } from "../../libs/outbox/submitAction";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { createEntryChangeWrite } from "./formWrites";

const BLANK_VALUES = { state: "handled", reply: "" };

/** The owner's reply form for `entry`. `refusedWrite` is a reply being corrected. */
export default function useEntryHandling(entry, refusedWrite) {
  const { t } = useTranslation();
  const reply = refusedWrite?.request.data.reply ?? "";
  const form = useSchemaForm(entryChangesSchema, { ...BLANK_VALUES, reply });
  useDiscardGuard(form.formState.isDirty);

  const markHandled = form.createSubmitHandler(async (changes) => {
    const write = createEntryChangeWrite(entry, changes);
    showWriteToast(await submitWrite(write, { replacesId: refusedWrite?.id }), t("common.saved"));
    form.reset(BLANK_VALUES);
  });

  function reopenEntry() {
    // The server withdraws the reply, so it returns to the field for correction.
    form.reset({ ...BLANK_VALUES, reply: entry.reply });
    return submitAction(createEntryChangeWrite(entry, { state: "submitted" }), t("common.saved"));
  }

  return { form, markHandled, reopenEntry };
}
