import { useNavigation } from "@react-navigation/native";
import { formatPersonName } from "../../helpers/format";
import { downloadExport } from "../../libs/downloadExport";
import { submitAction } from "../../libs/outbox/submitAction";
import useTranslation from "../useTranslation";
import { createFormWrite } from "./formWrites";

export function exportEntries(form) {
  return downloadExport(`/forms/${form.id}/entries.csv`, form.title);
}

export default function useFormActions(form) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const url = `/forms/${form.id}`;

  function changeForm(data, question) {
    return submitAction(
      createFormWrite(form, { method: "PATCH", url, data }),
      t("common.saved"),
      question,
    );
  }

  async function handOverForm(person) {
    const question = {
      title: t("forms.handOverTitle", { name: formatPersonName(person) }),
      message: t("forms.handOverMessage"),
      confirmLabel: t("forms.handOver"),
    };
    if (await changeForm({ ownerId: person.id }, question)) navigation.goBack();
  }

  async function deleteForm() {
    const question = {
      title: t("forms.deleteTitle"),
      message: form.title,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    const write = createFormWrite(form, { method: "DELETE", url });
    if (await submitAction(write, t("common.deleted"), question)) navigation.goBack();
  }

  return { setFormState: (state) => changeForm({ state }), handOverForm, deleteForm };
}
