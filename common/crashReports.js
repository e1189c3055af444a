/** Where crash reports go unless BUGSNAG_ENDPOINT names another address. */
export const DEFAULT_CRASH_ENDPOINT = "https://notify.bugsnag.com";
