import { defineErrors } from "../../../common/errors";

/** Errors that arise on the device while a file is picked or prepared. */
export const LOCAL_FILE_ERRORS = defineErrors({
  media_access_denied: [0, "The camera or photo library permission was denied"],
  video_not_convertible: [0, "The video could not be transcoded to H.264"],
});
