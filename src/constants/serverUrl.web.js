/** The API is served from the same origin as the web app. */
export const SERVER_URL = window.location.origin;
