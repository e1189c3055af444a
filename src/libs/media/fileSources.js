import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { ApiError } from "../../../common/errors";
import { LOCAL_FILE_ERRORS } from "./errors";
import { pickDocuments } from "./pickDocuments";

const IOS_PICKER_DISMISSAL_MS = 700;

const isAccepted = (accept, kind) => !accept || accept.includes(kind);
const createAccessError = () => new ApiError(LOCAL_FILE_ERRORS.media_access_denied);

function readAssets({ assets }) {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const file = new File(uri);
    return { name: fileName ?? file.name, mimeType, sizeBytes: file.size, uri };
  });
}

/**
 * On iOS, expo-image-picker settles before its picker has slid away. A Modal that closes during
 * that time dismisses the picker instead of itself, and then blocks the screen.
 */
async function waitForPickerDismissal() {
  if (Platform.OS !== "ios") return;
  await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_DISMISSAL_MS));
}

async function runImagePicker(launchPicker, options) {
  try {
    return readAssets(await launchPicker(options));
  } finally {
    await waitForPickerDismissal();
  }
}

async function launchCamera(mediaType) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw createAccessError();
  return runImagePicker(ImagePicker.launchCameraAsync, { mediaTypes: [mediaType] });
}

/** The system's photo picker shares only the selection, so no permission is requested first. */
async function pickPhotos({ accept, isMultiple }) {
  const mediaTypes = [
    isAccepted(accept, "image") && "images",
    isAccepted(accept, "video") && "videos",
  ];
  try {
    return await runImagePicker(ImagePicker.launchImageLibraryAsync, {
      mediaTypes: mediaTypes.filter(Boolean),
      allowsMultipleSelection: isMultiple,
      shouldDownloadFromNetwork: true,
    });
  } catch (error) {
    throw /PERMISSION/.test(error.code) ? createAccessError() : error;
  }
}

/** The pickers that apply to `accept`. Each takes `{ accept, isMultiple }` and gives picked files. */
export function getFileSources(accept) {
  const acceptsImages = isAccepted(accept, "image");
  const acceptsVideos = isAccepted(accept, "video");
  return {
    ...(acceptsImages && { takePhoto: () => launchCamera("images") }),
    ...(acceptsVideos && { recordVideo: () => launchCamera("videos") }),
    ...((acceptsImages || acceptsVideos) && { pickPhotos }),
    pickDocuments,
  };
}
