// The part of expo-file-system that the app uses, on a real temporary directory.

import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import axios from "axios";

class Entry {
  constructor(parent, ...names) {
    this.path = path.join(fileURLToPath(parent.uri ?? parent), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false } = {}) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  static async downloadFileAsync(url, destination, { headers, signal, onProgress }) {
    const { data } = await axios
      .get(url, { headers, signal, responseType: "arraybuffer" })
      .catch((error) => {
        throw new Error(`Unable to download a file: ${error.message}`);
      });
    destination.write(data);
    onProgress({ bytesWritten: data.length, totalBytes: data.length });
    return new File(destination);
  }
  get parentDirectory() {
    return new Directory(this, "..");
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  bytesSync() {
    return fs.readFileSync(this.path);
  }
  async text() {
    return this.bytesSync().toString();
  }
  async base64() {
    return this.bytesSync().toString("base64");
  }
  async copy(destination, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.path = destination.path;
  }
}

export const rootDirectory = new Directory(
  pathToFileURL(fs.mkdtempSync(path.join(tmpdir(), "everyhand-device-"))).href,
);

export const Paths = {
  cache: new Directory(rootDirectory, "cache"),
  document: new Directory(rootDirectory, "document"),
};
Object.values(Paths).forEach((directory) => directory.create());
