import { modelName } from "expo-device";

/** Names the session in the list of devices. The model, unlike the device's name, is not personal. */
export const DEVICE_NAME = modelName || undefined;
