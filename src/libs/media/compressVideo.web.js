import { ApiError } from "../../../common/errors";
import { CLIENT_ERRORS } from "../../api/errors";

export async function compressVideo(file, options) {
  const { transcodeVideo } = await import("./transcodeVideo.web").catch(() => {
    throw new ApiError(CLIENT_ERRORS.offline);
  });
  return transcodeVideo(file.blob, options);
}
