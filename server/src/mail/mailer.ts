import nodemailer from "nodemailer";
import type { Config } from "../config";

/** Plain text only, so that text from users is never interpreted as markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, "SMTP_URL" | "MAIL_FROM">): Mailer {
  const transport = nodemailer.createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}
