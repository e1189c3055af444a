/** Implements the mail interface of server/lib/mail.js by printing each mail. */
export const printingMailSender = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
