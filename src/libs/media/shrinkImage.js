import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getImageTarget, JPEG_QUALITY } from "./uploadTargets";

/** Runs `readImage(image)` on the rendered `context`, then releases the native bitmap. */
async function withRenderedImage(context, readImage) {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

/** Resolves to the fields of the local image `file` that change by shrinking it. */
export async function shrinkImage(file) {
  const context = ImageManipulator.manipulate(file.uri);
  try {
    const dimensions = await withRenderedImage(context, ({ width, height }) => ({ width, height }));
    const target = getImageTarget(file, dimensions);
    if (!target) return dimensions;

    context.resize({ width: target.width, height: target.height });
    const format = target.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await withRenderedImage(context, (image) =>
      image.saveAsync({ format, compress: JPEG_QUALITY }),
    );
    return { ...target, uri, sizeBytes: new File(uri).size };
  } finally {
    context.release();
  }
}
