/** The server names a browser's session after its user agent. */
export const DEVICE_NAME = undefined;
