import { pickDocuments } from "./pickDocuments";

/** The file picker of a phone's browser offers the camera and the photo library itself. */
export function getFileSources() {
  return { pickDocuments };
}
