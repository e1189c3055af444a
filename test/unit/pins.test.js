import assert from "node:assert/strict";
import { execFileSync, execSync, spawnSync } from "node:child_process";
import { createPublicKey, generateKeyPairSync, hash } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { readPinSettings } from "../../plugins/pinSettings.cjs";
import { computeKeyPin } from "../../server/lib/keyPin.js";
import { createCertificate } from "../support/certificate.js";
import { RELEASE_SETTINGS } from "../support/prebuild.js";

const directory = mkdtempSync(path.join(tmpdir(), "everyhand-pins-"));
const { certFile, keyFile } = createCertificate(directory);
after(() => rmSync(directory, { recursive: true }));

const PIN_COMMAND = "server/cli/printPin.js";
const printPin = (filePath) => execFileSync(process.execPath, [PIN_COMMAND, filePath]).toString();

/** The bytes that iOS exports for a key: PKCS #1 for RSA, and the uncompressed point for EC. */
function exportLikeIos(publicKey) {
  if (publicKey.asymmetricKeyType === "rsa")
    return publicKey.export({ type: "pkcs1", format: "der" });
  const { x, y } = publicKey.export({ format: "jwk" });
  return Buffer.concat([Buffer.of(4), Buffer.from(x, "base64url"), Buffer.from(y, "base64url")]);
}

function createRsaKey(bitCount) {
  const modulus = Buffer.alloc(bitCount / 8, 0xff).toString("base64url");
  return createPublicKey({ format: "jwk", key: { kty: "RSA", n: modulus, e: "AQAB" } });
}

test("the pin command agrees with OpenSSL", () => {
  const expected = execSync(
    "openssl x509 -pubkey -noout | openssl pkey -pubin -outform der | openssl dgst -sha256 -binary | openssl base64",
    { input: readFileSync(certFile), encoding: "utf8" },
  );
  assert.equal(printPin(certFile), expected);
});

test("a private key has the pin of its certificate", () => {
  assert.equal(printPin(keyFile), printPin(certFile));
});

test("the pin command names a file that holds no key", () => {
  const { stderr } = spawnSync(process.execPath, [PIN_COMMAND, "package.json"]);
  assert.match(stderr.toString(), /^package\.json is not a readable certificate or key/);
});

test("a key type that the iOS socket policy cannot hash gets no pin", () => {
  assert.throws(() => computeKeyPin(generateKeyPairSync("ed25519").publicKey), /must be EC P-256/);
});

test("the headers in the iOS socket policy give the pin of each supported key type", () => {
  const source = readFileSync("plugins/PinnedSocketPolicy.m", "utf8");
  const publicKeys = [
    ...["P-256", "P-384"].map((namedCurve) => generateKeyPairSync("ec", { namedCurve }).publicKey),
    ...[2048, 3072, 4096].map(createRsaKey),
  ];
  for (const publicKey of publicKeys) {
    const keyData = exportLikeIos(publicKey);
    const [, header] = new RegExp(`@${keyData.length} : @"(.+)"`).exec(source);
    const keyInfo = Buffer.concat([Buffer.from(header, "base64"), keyData]);
    assert.equal(hash("sha256", keyInfo, "base64"), computeKeyPin(publicKey));
  }
});

for (const [name, value] of [
  ["EXPO_PUBLIC_SERVER_URL", undefined],
  ["EXPO_PUBLIC_SERVER_URL", "http://everyhand.example.com"],
  ["EXPO_PUBLIC_SERVER_URL", "https://everyhand.example.com/"],
  ["EXPO_PUBLIC_SERVER_URL", "https://192.0.2.1"],
  ["SERVER_PIN", "sha256/abc"],
  ["SERVER_BACKUP_PIN", undefined],
  ["SERVER_BACKUP_PIN", RELEASE_SETTINGS.SERVER_PIN],
]) {
  test(`${name}=${value} is refused`, () => {
    assert.throws(() => readPinSettings({ ...RELEASE_SETTINGS, [name]: value }), {
      message: new RegExp(`^${name} must`),
    });
  });
}
