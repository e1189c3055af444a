import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formEditorSchema } from "../../../common/forms";
import { createId } from "../../helpers/ids";
import { createBlankQuestion } from "../../helpers/questions";
import { submitWrite } from "../../libs/outbox";
import { showWriteToast } from "../../libs/toast";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { createFormWrite } from "./formWrites";

function getInitialValues(template) {
  return {
    title: template.title ?? "",
    description: template.description ?? "",
    audienceGroupIds: template.audienceGroupIds,
    fields: template.fields ?? [createBlankQuestion(createId(), "text")],
  };
}

/** Edits the form `definition`, or creates one for `everyoneGroupId` or from `refusedWrite`. */
export default function useFormEditor({ definition, everyoneGroupId, refusedWrite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => definition?.id ?? createId());
  const [initialValues] = useState(() =>
    getInitialValues(
      refusedWrite?.request.data ?? definition ?? { audienceGroupIds: [everyoneGroupId] },
    ),
  );
  const form = useSchemaForm(formEditorSchema, initialValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const saveForm = form.createSubmitHandler(async (data) => {
    const request = definition
      ? { method: "PATCH", url: `/forms/${id}`, data }
      : { method: "POST", url: "/forms", data: { ...data, id } };
    const editRoute = { name: "FormEditor", params: { id: definition?.id } };
    const write = createFormWrite({ id, title: data.title }, request, editRoute);
    showWriteToast(await submitWrite(write, { replacesId: refusedWrite?.id }), t("common.saved"));
    allowLeaving();
    navigation.goBack();
  });

  return { form, saveForm };
}
