import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { createFileForm } from "../../../dev/apiClient.js";
import { createWordFile } from "../../../dev/files/word.js";
import { createZip } from "../../../dev/files/zip.js";
import { startTestServer } from "../../support/testServer.js";
import {
  createImage,
  createJpeg,
  createPdf,
  createPng,
  createExecutable,
  createVideo,
  uploadVideo,
} from "./fixtures.js";
import { createHeic } from "./heicFixture.js";
import { createCompoundFile, createOpenDocumentFile, createOpenXmlFile } from "./officeFixtures.js";

const DOCX_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";
const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
const PPTX_TYPE = "application/vnd.openxmlformats-officedocument.presentationml.presentation";
const ODT_TYPE = "application/vnd.oasis.opendocument.text";
const SVG_CONTENT = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

const server = await startTestServer();
after(() => server.stop());
const user = await server.createUser();

const postFile = (name, content) => user.post("/media", createFileForm(name, content));
const downloadContent = async (file, query = "") =>
  (await user.get(`/media/${file.id}${query}`)).body;
const readImageMetadata = async (file, query) =>
  sharp(await downloadContent(file, query)).metadata();

for (const [name, content, expectedType] of [
  ["letter.docx", createWordFile("Letter"), DOCX_TYPE],
  ["shifts.xlsx", createOpenXmlFile(XLSX_TYPE), XLSX_TYPE],
  ["talk.pptx", createOpenXmlFile(PPTX_TYPE), PPTX_TYPE],
  ["letter.odt", createOpenDocumentFile(ODT_TYPE), ODT_TYPE],
  ["letter.doc", createCompoundFile("WordDocument"), "application/msword"],
  ["shifts.xls", createCompoundFile("Workbook"), "application/vnd.ms-excel"],
  ["talk.ppt", createCompoundFile("PowerPoint Document"), "application/vnd.ms-powerpoint"],
  ["password-protected.xlsx", createCompoundFile("EncryptedPackage"), XLSX_TYPE],
  ["utf-8.csv", "Name;Ort\r\nОлена;Łódź", "text/csv"],
  ["windows-1252.csv", Buffer.from("Jörg;Köln", "latin1"), "text/csv"],
  ["utf-16.txt", Buffer.from("\uFEFFОлена", "utf16le"), "text/plain"],
  ["utf-16-without-mark.txt", Buffer.from("Jörg", "utf16le").swap16(), "text/plain"],
  ["starts-like-a-bitmap.csv", "BMW;3\nMAN;2", "text/csv"],
  ["mentions-html.txt", "Start the page with <html>.", "text/plain"],
  ["picture-named.pdf", await createPng(), "image/png"],
]) {
  test(`${name} is accepted as ${expectedType}`, async () => {
    assert.equal((await user.uploadFile(name, content)).mimeType, expectedType);
  });
}

for (const [description, name, content] of [
  ["a program", "plan.pdf", createExecutable()],
  ["a program", "notes.txt", createExecutable()],
  ["an installer", "letter.doc", createCompoundFile("SummaryInformation")],
  ["an archive", "letter.docx", createZip({ "notes.txt": "Notes" })],
  ["a shell script", "notes.txt", "#!/bin/sh\necho hello"],
  ["text", "start.bat", "echo hello"],
  ["SVG", "logo.svg", SVG_CONTENT],
  ["SVG", "logo.xml", `<?xml version="1.0"?>\n${SVG_CONTENT}`],
  ["HTML", "page.html", "<p>Hello</p>"],
  ["HTML", "page.txt", "\uFEFF\n<!DOCTYPE html><p>Hello</p>"],
  ["a truncated picture", "photo.png", (await createPng()).subarray(0, 70)],
  ["a truncated video", "clip.mp4", (await createVideo()).subarray(0, 100)],
]) {
  test(`${description} named ${name} gets 415`, async () => {
    const { status, body } = await postFile(name, content);
    assert.deepEqual([status, body.message], [415, "File type not supported"]);
  });
}

test("a damaged file is accepted or refused, and never causes a server error", async () => {
  const originals = [
    await createJpeg(),
    await createPng(),
    createPdf(),
    createOpenXmlFile(XLSX_TYPE),
    createCompoundFile("Workbook"),
  ];
  const corruptionArbitrary = fc.record({
    original: fc.constantFrom(...originals),
    offset: fc.nat(180),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 8 }),
    length: fc.integer({ min: 1, max: 1200 }),
  });
  const property = fc.asyncProperty(
    corruptionArbitrary,
    async ({ original, offset, bytes, length }) => {
      const content = Buffer.from(original);
      content.set(bytes, offset);
      const { status } = await postFile("file", content.subarray(0, length));
      assert.ok([201, 413, 415].includes(status), `Status ${status}`);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

async function uploadRotatedPhoto() {
  const image = createImage({ width: 40, height: 20 })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" } });
  return user.uploadFile("photo.jpg", await image.jpeg().toBuffer());
}

test("a 40 x 20 JPEG with orientation 6 is stored as 20 x 40", async () => {
  const file = await uploadRotatedPhoto();
  const { width, height } = await readImageMetadata(file);
  assert.deepEqual([file.width, file.height, width, height], [20, 40, 20, 40]);
});

test("a photo loses its location", async () => {
  assert.equal((await readImageMetadata(await uploadRotatedPhoto())).exif, undefined);
});

test("a picture without metadata keeps its bytes", async () => {
  const content = await createJpeg();
  assert.deepEqual(await downloadContent(await user.uploadFile("photo.jpg", content)), content);
});

test("a HEIC photo becomes an upright JPEG", async () => {
  const file = await user.uploadFile("IMG_0001.HEIC", createHeic());
  const { format, width, height } = await readImageMetadata(file);
  assert.deepEqual([file.name, file.mimeType], ["IMG_0001.jpg", "image/jpeg"]);
  assert.deepEqual([format, width, height], ["jpeg", 64, 128]);
});

for (const [size, expectedWidth] of [
  ["small", 480],
  ["medium", 1440],
]) {
  test(`the ${size} thumbnail is ${expectedWidth} pixels wide`, async () => {
    const file = await user.uploadFile("wide.jpg", await createJpeg({ width: 2000, height: 100 }));
    assert.equal((await readImageMetadata(file, `?size=${size}`)).width, expectedWidth);
  });
}

test("a picture that declares 400 megapixels gets 413", async () => {
  const content = await createJpeg();
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(20_000, frameHeaderOffset + 5);
  content.writeUInt16BE(20_000, frameHeaderOffset + 7);
  const { status, body } = await postFile("huge.jpg", content);
  assert.deepEqual([status, body.code], [413, "image_too_large"]);
});

test("the server reads a video's duration from the file", async () => {
  assert.equal(
    (await uploadVideo(user, { durationSeconds: 61, frameRate: 1 })).durationSeconds,
    61,
  );
});

test("a rotated MOV clip has its upright dimensions", async () => {
  const content = await createVideo({ container: "mov", width: 128, height: 80, rotation: 90 });
  const { width, height } = await user.uploadFile("IMG_0002.MOV", content);
  assert.deepEqual([width, height], [80, 128]);
});

test("a size of a video serves its poster", async () => {
  assert.equal((await readImageMetadata(await uploadVideo(user), "?size=small")).format, "webp");
});

test("an SVG poster gets 415", async () => {
  const form = createFileForm("clip.mp4", await createVideo());
  form.append("poster", new Blob([SVG_CONTENT]), "poster.jpg");
  assert.equal((await user.post("/media", form)).status, 415);
});
