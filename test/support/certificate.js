import { execFileSync } from "node:child_process";
import path from "node:path";

/** Writes a self-signed certificate for 127.0.0.1 and its key to `directory`. */
export function createCertificate(directory) {
  const certFile = path.join(directory, "cert.pem");
  const keyFile = path.join(directory, "key.pem");
  const options =
    "req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...options.split(" "), "-out", certFile, "-keyout", keyFile], {
    stdio: "ignore",
  });
  return { certFile, keyFile };
}
