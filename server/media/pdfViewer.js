import path from "node:path";
import { fileURLToPath } from "node:url";
import express from "express";

const PACKAGE_DIRECTORY = path.dirname(
  fileURLToPath(import.meta.resolve("pdfjs-dist/package.json")),
);
const SERVED_DIRECTORIES = ["legacy/build", "cmaps", "iccs", "standard_fonts", "wasm"];

function setHeaders(response) {
  response.setHeader("Cache-Control", "private, no-cache");
  // A worker obeys the policy of its own response. The decoders for scans are WebAssembly.
  response.setHeader(
    "Content-Security-Policy",
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; connect-src 'self'",
  );
}

/** Hosts pdf.js, which loads its worker, fonts and decoders by URL instead of from the bundle. */
export function servePdfViewer(app) {
  for (const directory of SERVED_DIRECTORIES) {
    app.use(
      `/media/pdfjs/${directory}`,
      express.static(path.join(PACKAGE_DIRECTORY, directory), { setHeaders, redirect: false }),
    );
  }
}
