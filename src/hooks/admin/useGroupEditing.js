import { groupInputSchema } from "../../../common/admin";
import { groupsApi } from "../../api/admin";
import useEntityDeletion from "./useEntityDeletion";
import useEntityForm from "./useEntityForm";

/** Renames `group`, or creates one when it is undefined. */
export function useGroupForm(group, onSaved) {
  const defaultValues = { name: group?.name ?? "" };
  return useEntityForm({
    api: groupsApi,
    id: group?.id,
    schema: groupInputSchema,
    defaultValues,
    onSaved,
  });
}

export const useGroupDeletion = () => useEntityDeletion(groupsApi.deleteItem);
