import { useNavigation } from "@react-navigation/native";
import { reportInputSchema } from "../../../common/trust";
import { createId } from "../../helpers/ids";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import { useQueuedWrite } from "../outbox/useQueuedWrites";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";

function createReportWrite({ target, reason }) {
  return {
    kind: "report",
    request: { method: "POST", url: "/reports", data: { id: createId(), target, reason } },
    orderKey: `report:${target.id}`,
    summary: reason,
    editRoute: { name: "Report", params: target },
  };
}

export default function useReportForm({ type, id, writeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = useQueuedWrite(writeId)?.request.data.reason ?? "";
  const form = useSchemaForm(reportInputSchema, { target: { type, id }, reason });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.createSubmitHandler(async (input) => {
    const result = await submitWrite(createReportWrite(input), { replacesId: writeId });
    showWriteToast(result, t("reports.sent"));
    allowLeaving();
    navigation.goBack();
  });

  return { form, submitForm };
}
