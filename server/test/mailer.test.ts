import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { describe, expect, it, onTestFinished } from "vitest";
import { createSmtpMailer } from "../src/mail/mailer";

const email = { to: "ayu@example.test", subject: "Your claim", text: `<script>alert("it's")</script>` };

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries: { username: unknown; recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    async onData(stream, { user, envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      deliveries.push({ username: user, recipients, source: await readText(stream) });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));

  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://kemudi:secret@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    MAIL_FROM: "Kemudi <no-reply@kemudi.test>",
  });
  return { mailer, deliveries };
}

describe("SMTP mailer", () => {
  it("delivers with the configured account and sender", async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendEmail(email);

    expect(deliveries).toMatchObject([{ username: "kemudi", recipients: [email.to] }]);
    expect(deliveries[0].source).toContain("From: Kemudi <no-reply@kemudi.test>");
  });

  it("sends markup and quotes as typed, in plain text", async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendEmail(email);

    expect(deliveries[0].source).toContain("Content-Type: text/plain");
    expect(deliveries[0].source).toContain(email.text);
  });

  it("rejects when the SMTP server refuses, so that the job is retried", async () => {
    const { mailer } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error("Mailbox unavailable")),
    });

    await expect(mailer.sendEmail(email)).rejects.toThrow("Mailbox unavailable");
  });
});
