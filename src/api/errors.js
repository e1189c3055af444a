import { ApiError, defineErrors, ERRORS } from "../../common/errors.js";

/** Errors that arise on the device. Status 0 means that no answer of the server is known. */
export const CLIENT_ERRORS = defineErrors({
  offline: [0, "The server is not reachable"],
  storage_full: [0, "The device storage rejected the write"],
});

/** Converts an HTTP response, or undefined when none arrived, to an ApiError. */
export function createResponseError(response) {
  if (typeof response?.data?.code === "string") {
    const { code, message, ...details } = response.data;
    return new ApiError({ code, message, status: response.status }, details);
  }
  // Any other response is a proxy's. Only its size limit is a verdict on the request.
  return new ApiError(response?.status === 413 ? ERRORS.too_large : CLIENT_ERRORS.offline);
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  const isTemporary = [401, 408, 429].includes(error.status);
  return isClientError && !isTemporary && error.code !== "password_change_required";
}

/** Whether `error` says that the user has no access, so that a cached copy must not be shown. */
export function isAccessError(error) {
  return error?.code === "not_found" || error?.code === "forbidden";
}
