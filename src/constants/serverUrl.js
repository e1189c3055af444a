/** The server's address, inlined from the build's environment. */
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
