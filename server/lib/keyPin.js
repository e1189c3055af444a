import { hash } from "node:crypto";
import { StartupError } from "./errors.js";

// The key types that plugins/PinnedSocketPolicy.m can hash.
const PINNABLE_CURVES = ["prime256v1", "secp384r1"];
const PINNABLE_RSA_BITS = [2048, 3072, 4096];
const RSA_EXPONENT = 65537n;

function isPinnable({ asymmetricKeyType, asymmetricKeyDetails }) {
  const { namedCurve, modulusLength, publicExponent } = asymmetricKeyDetails;
  if (asymmetricKeyType !== "rsa") return PINNABLE_CURVES.includes(namedCurve);
  return PINNABLE_RSA_BITS.includes(modulusLength) && publicExponent === RSA_EXPONENT;
}

/** The pin of the KeyObject `publicKey`: the Base64 SHA-256 hash of its SubjectPublicKeyInfo. */
export function computeKeyPin(publicKey) {
  if (!isPinnable(publicKey)) {
    throw new StartupError("The key must be EC P-256 or P-384, or RSA of 2048, 3072 or 4096 bits.");
  }
  return hash("sha256", publicKey.export({ type: "spki", format: "der" }), "base64");
}
