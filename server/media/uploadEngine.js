import { open } from "node:fs/promises";
import { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { callbackify } from "node:util";

const { port1: closedPort } = new MessageChannel();
closedPort.close();

/**
 * Frees the memory of `chunk` unless another buffer shares it. A transfer to a closed port is
 * Node 20's equivalent of `ArrayBuffer.prototype.transfer(0)`.
 */
function releaseChunk(chunk) {
  if (chunk.byteLength === chunk.buffer.byteLength) closedPort.postMessage(null, [chunk.buffer]);
}

async function writeStreamToFile(stream, filePath) {
  const handle = await open(filePath, "wx");

  async function writeChunk(chunk) {
    await handle.writeFile(chunk);
    releaseChunk(chunk);
  }

  try {
    await pipeline(stream, new Writable({ write: callbackify(writeChunk) }));
    return { path: filePath, size: (await handle.stat()).size };
  } finally {
    await handle.close();
  }
}

/**
 * A multer storage engine that writes each file to `getFilePath(fieldName)`. With multer's own disk
 * engine, 32 MB of written chunks accumulate before V8 collects them.
 */
export function createUploadEngine(getFilePath) {
  return {
    _handleFile: callbackify((request, file) =>
      writeStreamToFile(file.stream, getFilePath(file.fieldname)),
    ),
    // `withUploadDirectory` removes the files of a failed upload.
    _removeFile: (request, file, callback) => callback(null),
  };
}
