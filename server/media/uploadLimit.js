import { ApiError } from "../../common/errors.js";
import { MEDIA_ERRORS } from "../../common/media.js";
import { hasRole } from "../../common/people.js";
import { sumBytesOfLastDay } from "./queries.js";

export const MAX_EMPLOYEE_BYTES_PER_DAY = 5 * 1024 ** 3;
// An editor may upload the company's whole document library at once.
export const MAX_EDITOR_BYTES_PER_DAY = 100 * 1024 ** 3;

/** Throws 413 if the files that `user` uploaded in the last 24 hours have reached the limit. */
export async function requireUploadCapacity(database, user) {
  const maxBytes = hasRole(user, "editor") ? MAX_EDITOR_BYTES_PER_DAY : MAX_EMPLOYEE_BYTES_PER_DAY;
  const uploadedBytes = await sumBytesOfLastDay(database, user.id);
  if (uploadedBytes >= maxBytes) throw new ApiError(MEDIA_ERRORS.upload_limit_reached);
}
