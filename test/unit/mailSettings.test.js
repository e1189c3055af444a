import assert from "node:assert/strict";
import { test } from "node:test";
import { createSmtpSender, isTlsRequired } from "../../server/lib/mail.js";
import { readSettings } from "../../server/lib/settings.js";
import { startSmtpListener } from "../support/smtpListener.js";

const ENVIRONMENT = {
  DATABASE_URL: "postgres:///unused",
  HOST: "127.0.0.1",
  PORT: "0",
  MEDIA_DIR: "unused",
  TRUST_PROXY: "true",
};

for (const [smtpUrl, expected] of [
  ["smtp://mail.example.com:587", true],
  ["smtp://mail.example.com:25?requireTLS=false", false],
  ["smtp://localhost:25", false],
]) {
  test(`TLS is ${expected ? "required" : "optional"} for ${smtpUrl}`, () => {
    assert.equal(isTlsRequired(smtpUrl), expected);
  });
}

test("the default sender is at the host of PUBLIC_URL", () => {
  const { mail } = readSettings({
    ...ENVIRONMENT,
    SMTP_URL: "smtp://localhost",
    PUBLIC_URL: "https://app.example.com",
  });
  assert.equal(mail.from, "Everyhand <everyhand@app.example.com>");
});

test("the sender authenticates with the percent-encoded credentials of its URL", async (context) => {
  const logins = [];
  const listener = await startSmtpListener({
    allowInsecureAuth: true,
    onAuth({ username, password }, session, callback) {
      logins.push([username, password]);
      callback(null, { user: username });
    },
  });
  context.after(listener.stop);
  const smtpUrl = listener.url.replace("//", "//app%40example.com:a%2Fb@");
  await createSmtpSender({ smtpUrl, from: "app@example.com" }).sendMail({
    to: "user@example.com",
    subject: "Subject",
    text: "Text",
  });
  assert.deepEqual(logins, [["app@example.com", "a/b"]]);
});
