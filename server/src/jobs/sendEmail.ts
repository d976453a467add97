import type { Email } from "../mail/mailer";
import type { Job } from "./job";

export const sendEmailJob: Job<Email> = {
  name: "send_email",
  run: ({ mailer }, email) => mailer.sendEmail(email),
};
