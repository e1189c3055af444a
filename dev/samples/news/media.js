import sharp from "sharp";
import { createFileForm } from "../../apiClient.js";
import { createVideo } from "../../files/video.js";
import { drawWarehouse } from "./indoorScenes.js";

const VIDEO = { width: 512, height: 288, durationSeconds: 3, frameRate: 8 };
const FORKLIFT_STEP = 28;

function renderScene(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1440" height="810" viewBox="0 0 1280 720">${shapes.join("")}</svg>`;
  return sharp(Buffer.from(svg));
}

export async function uploadIllustration(user, fileName, shapes) {
  return user.uploadFile(fileName, await renderScene(shapes).png().toBuffer());
}

export async function uploadWarehouseVideo(user) {
  const renderFrame = ({ width, height, frameIndex }) =>
    renderScene(drawWarehouse(200 + frameIndex * FORKLIFT_STEP))
      .resize(width, height)
      .removeAlpha()
      .raw()
      .toBuffer();
  const form = createFileForm(
    "Electric forklifts.mp4",
    await createVideo({ ...VIDEO, renderFrame }),
  );
  form.append(
    "poster",
    new Blob([await renderScene(drawWarehouse()).png().toBuffer()]),
    "poster.png",
  );
  return user.create("/media", form);
}
