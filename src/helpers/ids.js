import { randomUUID } from "expo-crypto";

/** Creates the id of a new entity, so that a repeated create request stores nothing twice. */
export const createId = () => randomUUID();
