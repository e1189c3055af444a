import { reportSchema } from "../../common/trust";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

// An erasure scans all messages, which can take longer than the default timeout.
const ERASURE_TIMEOUT_MS = 5 * 60_000;

const reportPageSchema = createPageSchema(reportSchema);

export const fetchReports = (params) => sendRequest({ url: "/reports", params }, reportPageSchema);
export const resolveReport = (id, state) =>
  sendRequest({ method: "PATCH", url: `/reports/${id}`, data: { state } });
export const eraseUser = (id) =>
  sendRequest({ method: "DELETE", url: `/users/${id}`, timeout: ERASURE_TIMEOUT_MS });
