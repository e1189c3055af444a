import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { issueWelcomeLetters } from "../../api/admin";
import { SERVER_URL } from "../../constants/serverUrl";
import { discardPrintedDocument } from "../../libs/admin/printHtml";
import { printLetters } from "../../libs/admin/printLetters";
import { showErrorToast } from "../../libs/toast";
import { useCurrentUser } from "../people/useCurrentUser";
import useAdminMutation from "./useAdminMutation";
import { useCompany } from "./useAdminQueries";

/** A mutation that takes `{ groupIds?, userIds? }` and returns `{ letters }`. It shows no toast. */
export const useLetterIssuing = (onMutate) =>
  useAdminMutation(issueWelcomeLetters, { onMutate, onError: undefined });

/** A mutation that takes users with their `temporaryPassword` and opens the print dialog. */
export function useLetterPrinting() {
  const { company } = useCurrentUser();
  // The admin may be using an internal address that employees' phones cannot reach.
  const serverUrl = (useCompany().data?.publicUrl ?? SERVER_URL).replace(/\/$/, "");
  // The document holds passwords, so it must not outlive the screen.
  useEffect(() => discardPrintedDocument, []);
  return useMutation({
    mutationFn: (users) => printLetters(users, { company, serverUrl }),
    gcTime: 0,
    onError: showErrorToast,
  });
}
