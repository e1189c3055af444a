import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * Listens for SMTP on loopback, and collects each accepted `{ to, from, subject, text }` in
 * `mails`. `options` are those of SMTPServer.
 */
export async function startSmtpListener(options) {
  const mails = [];
  const listener = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { from, subject, text } = await simpleParser(stream);
      mails.push({
        to: session.envelope.rcptTo[0].address,
        from: from.value[0].address,
        subject,
        text,
      });
      callback();
    },
    ...options,
  });
  const socketServer = listener.listen(0, "127.0.0.1");
  await once(socketServer, "listening");
  return {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    mails,
    stop: () => new Promise((resolve) => listener.close(resolve)),
  };
}
