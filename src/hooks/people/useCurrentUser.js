import { useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { hasRole } from "../../../common/people";
import { fetchCurrentUser } from "../../api/people";
import { CURRENT_USER_KEY } from "../../libs/queryClient";

export const CurrentUserContext = createContext(null);

export function useCurrentUserQuery() {
  return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: fetchCurrentUser });
}

/** The signed-in user. Screens behind sign-in mount only once it has loaded. */
export function useCurrentUser() {
  return useContext(CurrentUserContext);
}

export function useHasRole(minimumRole) {
  return hasRole(useCurrentUser(), minimumRole);
}
