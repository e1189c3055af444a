import { useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { hasRole } from "../../../common/people";
import { fetchCurrentUser } from "../../api/people";
import { CURRENT_USER_KEY } from "../../libs/queryClient";
import { useProfileWrites } from "./profileWrites";

export const CurrentUserContext = createContext(null);

/** Includes queued profile changes, so that a new language applies without a connection. */
export function useCurrentUserQuery() {
  const writes = useProfileWrites().filter((write) => write.state !== "failed");
  const changes = Object.assign({}, ...writes.map((write) => write.request.data));
  return useQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: fetchCurrentUser,
    // A queued photo has no address on the server yet.
    select: (user) => ({ ...user, ...changes, photoId: user.photoId }),
  });
}

/** The signed-in user. Screens behind sign-in mount only once it has loaded. */
export function useCurrentUser() {
  return useContext(CurrentUserContext);
}

export function useHasRole(minimumRole) {
  return hasRole(useCurrentUser(), minimumRole);
}
