import { useMutation } from "@tanstack/react-query";
import { queryClient } from "../../libs/queryClient";
import { showErrorToast } from "../../libs/toast";

const AFFECTED_QUERY_KEYS = [["admin"], ["groups"], ["people"]];

export function invalidateAdminQueries() {
  for (const queryKey of AFFECTED_QUERY_KEYS) queryClient.invalidateQueries({ queryKey });
}

/** A write of the console outside a form. It refreshes the console, and shows errors as a toast. */
export default function useAdminMutation(mutationFn, options) {
  return useMutation({
    mutationFn,
    // Results can hold temporary passwords, which must not outlive their screen.
    gcTime: 0,
    onError: showErrorToast,
    onSettled: invalidateAdminQueries,
    ...options,
  });
}
