import { store } from "../../redux/store";

// Bugsnag fills in the sender's IP address unless these fields have a value.
const REDACTED_IP = "[REDACTED]";
const SIGNED_OUT_USER_ID = "signed-out";

let client;

/** Reduces `event` to the user's id, the error's class and stack, and the app and system versions. */
function redactEvent(event) {
  event.setUser(store.getState().session.userId ?? SIGNED_OUT_USER_ID);
  for (const error of event.errors) {
    // Messages of parser and validation errors quote the offending value.
    error.errorMessage = "";
    // For a thrown object that is not an Error, Bugsnag takes the class from its `name` property.
    if (!/^\w*(Error|Exception)$/.test(error.errorClass)) error.errorClass = "Error";
  }
  for (const section of Object.keys(event.toJSON().metaData)) event.clearMetadata(section);
  // Both hold the page's address, which can include a search or a username.
  event.context = undefined;
  event.request = { clientIp: REDACTED_IP };
  delete event.device.id;
}

/** Starts `Bugsnag`, the platform's SDK. Other `options` are passed to it. */
export function startReporter(Bugsnag, { endpoint, ...options }) {
  client = Bugsnag.start({
    // The SDK requires both endpoints; no session is ever sent.
    endpoints: { notify: endpoint, sessions: endpoint },
    autoTrackSessions: false,
    // Breadcrumbs record URLs, console output and the text of tapped elements.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    ...options,
  });
  // Added after the start, so that it runs after the callbacks of the SDK's plugins.
  client.addOnError(redactEvent);
}

/** Reports an error that an error boundary caught. The SDK reports uncaught ones by itself. */
export function reportCrash(error) {
  client?.notify(error, (event) => {
    event.severity = "error";
    event.unhandled = true;
  });
}
