import { readFile } from "node:fs/promises";
import decodeHeic from "heic-decode";
import sharp from "sharp";
import { MAX_IMAGE_PIXELS } from "../../../common/media.js";

const JPEG_QUALITY = 88;

/** Rewrites the image in place as a JPEG, and returns its `{ width, height }`. */
export async function convertHeic(imagePath) {
  const [image] = await decodeHeic.all({ buffer: await readFile(imagePath) });
  const { width, height } = image;

  // The caller refuses a larger image by the returned dimensions.
  if (width * height <= MAX_IMAGE_PIXELS) {
    // libheif applies the rotation, and raw pixels carry no metadata.
    const { data } = await image.decode();
    await sharp(data, { raw: { width, height, channels: 4 } })
      .flatten({ background: "white" })
      .jpeg({ quality: JPEG_QUALITY })
      .toFile(imagePath);
  }
  return { width, height };
}
