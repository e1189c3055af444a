import { confirmAction } from "../confirmation";
import { showErrorToast, showWriteToast } from "../toast";
import { submitWrite } from "./index";

/** Shows the outcome of `submission`, a call of `submitWrite`. Resolves to false for a refusal. */
export async function reportSubmission(submission, sentMessage) {
  try {
    showWriteToast(await submission, sentMessage);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/**
 * Submits a write that has no form, and shows the outcome. With `question`, the argument of
 * `confirmAction`, it asks first. Resolves to false when the user declines or the server refuses.
 */
export async function submitAction(write, sentMessage, question) {
  if (question && !(await confirmAction(question))) return false;
  return reportSubmission(submitWrite(write), sentMessage);
}
