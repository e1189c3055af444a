import { userInputSchema } from "../../../common/admin";
import { usersApi } from "../../api/admin";
import useEntityForm from "./useEntityForm";

/** Edits `user`, or creates one when it is undefined. */
export default function useUserForm(user, onSaved) {
  const defaultValues = {
    displayName: user?.displayName ?? "",
    username: user?.username ?? "",
    role: user?.role ?? "employee",
    groupIds: user?.assignedGroupIds ?? [],
    preferredLanguage: user?.preferredLanguage ?? null,
    email: user?.email ?? "",
  };
  return useEntityForm({
    api: usersApi,
    id: user?.id,
    schema: userInputSchema,
    defaultValues,
    onSaved,
  });
}
