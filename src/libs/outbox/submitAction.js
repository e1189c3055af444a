import { showErrorToast, showWriteToast } from "../toast";
import { submitWrite } from "./index";

/** Submits a write that has no form, and shows the outcome. Resolves to false when it is refused. */
export async function submitAction(write, sentMessage) {
  try {
    showWriteToast(await submitWrite(write), sentMessage);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
