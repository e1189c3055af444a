import { createTransport } from "nodemailer";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];
const SMTP_TIMEOUT_MS = 20_000;

/** Mail holds codes, so it leaves the machine unencrypted only with `?requireTLS=false`. */
export function isTlsRequired(smtpUrl) {
  const { hostname, searchParams } = new URL(smtpUrl);
  return !LOOPBACK_HOSTS.includes(hostname) && searchParams.get("requireTLS") !== "false";
}

/**
 * The SMTP implementation of the mail interface, which is one method:
 * `sendMail({ to, subject, text })` resolves once the mail is accepted and rejects otherwise.
 * An entry point passes one to `startServer` as `mailSender`; without it, no mail is offered.
 */
export function createSmtpSender({ smtpUrl, from }) {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: isTlsRequired(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      const headers = { "Auto-Submitted": "auto-generated" };
      await transport.sendMail({ from, to, subject, text, headers });
    },
  };
}
