import * as SecureStore from "expo-secure-store";

const KEY = "everyhand.credentials";

/** Returns the stored `{ userId, token, keepSignedIn }`, or null. */
export async function loadCredentials() {
  return JSON.parse(await SecureStore.getItemAsync(KEY));
}

export async function saveCredentials({ userId, token, keepSignedIn }) {
  if (!keepSignedIn) return;
  await SecureStore.setItemAsync(KEY, JSON.stringify({ userId, token, keepSignedIn }), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function clearCredentials() {
  return SecureStore.deleteItemAsync(KEY);
}
