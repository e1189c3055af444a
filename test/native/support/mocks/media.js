// Stand-ins for the native modules that pick, convert, store, show, print and share files.

import { File as NodeFile } from "node:buffer";
import { File, rootDirectory } from "./fileSystem";

afterAll(() => rootDirectory.delete());

/** Reads a `{ uri }` part from disk, as React Native's networking does, for axios's Node adapter. */
global.FormData = class extends Map {
  get [Symbol.toStringTag]() {
    return "FormData";
  }
  append(name, value) {
    this.set(name, value.uri ? new NodeFile([new File(value.uri).bytesSync()], value.name) : value);
  }
};

jest.mock("expo-file-system", () => require("./fileSystem"));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

// Every image counts as a 12-megapixel photo, and saving it keeps its bytes.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: jest.fn((uri) => ({
      resize: jest.fn(),
      release() {},
      renderAsync: async () => ({
        width: 4032,
        height: 3024,
        release() {},
        saveAsync: async () => ({ uri }),
      }),
    })),
  },
}));

jest.mock("react-native-compressor", () => {
  const { createDeviceFile, PNG_CONTENT, readDeviceFile } = require("../deviceFiles");
  return {
    Video: {
      compress: jest.fn(async (uri) => createDeviceFile("output.mp4", readDeviceFile(uri)).uri),
      cancelCompression: jest.fn(),
    },
    getVideoMetaData: jest.fn(async () => ({ width: 1280, height: 720, duration: 2 })),
    createVideoThumbnail: async () => ({ path: createDeviceFile("poster.png", PNG_CONTENT).path }),
  };
});

jest.mock("expo-video", () => ({
  VideoView: require("react-native").View,
  useVideoPlayer: function useVideoPlayer(source, setUpPlayer) {
    return require("react").useState(() => {
      const player = { source, play: jest.fn(), addListener: () => ({ remove() {} }) };
      setUpPlayer(player);
      return player;
    })[0];
  },
}));
jest.mock("react-native-pdf", () => require("react-native").View);
