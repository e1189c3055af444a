import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { createId } from "../../helpers/ids";
import { showToast } from "../../libs/toast";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { invalidateAdminQueries } from "./useAdminMutation";

/**
 * A form that updates the entity `id` through `api`, or creates one when `id` is undefined.
 * Afterwards it calls `onSaved(entity)`, or by default closes the screen.
 */
export default function useEntityForm({ api, id, schema, defaultValues, onSaved }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [newId] = useState(createId);
  const form = useSchemaForm(schema, defaultValues);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const isChanged = (name) =>
    JSON.stringify(form.getValues(name)) !== JSON.stringify(form.formState.defaultValues[name]);

  function saveEntity(values) {
    if (!id) return api.createItem({ ...values, id: newId });
    // Sending untouched fields would undo what someone else has changed since the form opened.
    const changes = Object.entries(values).filter(([name]) => isChanged(name));
    return api.updateItem(id, Object.fromEntries(changes));
  }

  const submitForm = form.createSubmitHandler(async (values) => {
    const entity = await saveEntity(values);
    invalidateAdminQueries();
    showToast(t("common.saved"));
    if (onSaved) return onSaved(entity);
    allowLeaving();
    navigation.goBack();
  });
  return { form, submitForm };
}
