import { deviceSchema, emailStatusSchema } from "../../common/authAccount";
import { createPageSchema } from "../../common/validation";
import { sendPublicRequest, sendRequest } from "./client";

const devicePageSchema = createPageSchema(deviceSchema);

export function requestPasswordReset(data) {
  return sendPublicRequest({ method: "POST", url: "/auth/password-reset", data });
}

export function confirmPasswordReset(data) {
  return sendPublicRequest({ method: "POST", url: "/auth/password-reset/confirmation", data });
}

export const fetchEmailStatus = () => sendRequest({ url: "/me/email" }, emailStatusSchema);

export function requestEmailChange(data) {
  return sendRequest({ method: "PUT", url: "/me/email", data }, emailStatusSchema);
}

export function confirmEmail(data) {
  return sendRequest({ method: "POST", url: "/me/email/confirmation", data }, emailStatusSchema);
}

export function deleteEmail() {
  return sendRequest({ method: "DELETE", url: "/me/email" }, emailStatusSchema);
}

export function fetchDevices(params) {
  return sendRequest({ url: "/auth/sessions", params }, devicePageSchema);
}

export const signOutDevice = (id) => sendRequest({ method: "DELETE", url: `/auth/sessions/${id}` });
export const signOutOtherDevices = () => sendRequest({ method: "DELETE", url: "/auth/sessions" });
