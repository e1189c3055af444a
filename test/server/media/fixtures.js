import sharp from "sharp";
import { createFileForm } from "../../../dev/apiClient.js";
import { createPdf } from "../../../dev/files/pdf.js";
import { createVideo } from "../../../dev/files/video.js";

export { createPdf, createVideo };

/** A sharp pipeline for an image of one colour. */
export function createImage({ width = 64, height = 48, background = "teal" } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const createJpeg = (options) => createImage(options).jpeg().toBuffer();
export const createPng = (options) => createImage(options).png().toBuffer();

/** The header of a Windows executable, which the server refuses under any name. */
export const createExecutable = () => Buffer.concat([Buffer.from("MZ"), Buffer.alloc(510)]);

export const uploadPdf = (user, name = "plan.pdf") => user.uploadFile(name, createPdf());

export async function uploadImage(user, name = "photo.jpg") {
  return user.uploadFile(name, await createJpeg());
}

/** Uploads a clip with a poster. `options` are those of `createVideo`. */
export async function uploadVideo(user, options) {
  const form = createFileForm("clip.mp4", await createVideo(options));
  form.append("poster", new Blob([await createJpeg()]), "poster.jpg");
  return user.create("/media", form);
}
