import { ApiError } from "../../common/errors.js";

/** An error loses its class and its own properties between processes. */
function serializeError(error) {
  if (!(error instanceof ApiError)) return { errorMessage: String(error) };
  const { code, status, message, details } = error;
  return { apiError: { code, status, message, details } };
}

process.once("message", async ({ moduleUrl, functionName, parameters }) => {
  try {
    const taskModule = await import(moduleUrl);
    process.send({ result: await taskModule[functionName](...parameters) });
  } catch (error) {
    process.send(serializeError(error));
  }
});
