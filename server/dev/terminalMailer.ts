import type { Mailer } from "../src/mail/mailer";

export const terminalMailer: Mailer = {
  async sendEmail({ to, subject, text }) {
    console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`);
  },
};
