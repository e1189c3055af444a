import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMemoryBackend, createStore } from "./keyValueStore";

const memoryBackend = createMemoryBackend();

/** Settings of the device that belong to no user, such as the language chosen before sign-in. */
export const deviceStore = createStore(AsyncStorage, "everyhand:device:");

/** The store `name` of a session's user. Without `keepSignedIn`, nothing reaches the disk. */
export function getUserStore(name, { userId, keepSignedIn }) {
  return createStore(keepSignedIn ? AsyncStorage : memoryBackend, `everyhand:${name}:${userId}:`);
}
