import { waitUntil } from "./waitUntil.js";

/** Implements the mail interface by collecting each mail in `mails`. */
export function createStandInMailSender() {
  const mails = [];
  return { mails, sendMail: async (mail) => void mails.push(mail) };
}

/** Waits for a mail to `email`, removes it from `mails`, and returns it with the `code` it holds. */
export async function takeMail(mails, email) {
  const mail = await waitUntil(() => mails.find(({ to }) => to === email));
  mails.splice(mails.indexOf(mail), 1);
  return { ...mail, code: /^\d+$/m.exec(mail.text)[0] };
}
