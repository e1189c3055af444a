import { encodeImage } from "./encodeImage.web";
import { getImageTarget } from "./uploadTargets";

/** Uses the canvas, because expo-image-manipulator resamples in JavaScript on the main thread. */
export async function shrinkImage(file) {
  const bitmap = await createImageBitmap(file.blob);
  try {
    const target = getImageTarget(file, bitmap);
    if (!target) return { width: bitmap.width, height: bitmap.height };
    const blob = await encodeImage(bitmap, target);
    return { ...target, blob, sizeBytes: blob.size };
  } finally {
    bitmap.close();
  }
}
