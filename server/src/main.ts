import { pino } from "pino";
import { loadConfig } from "./config";
import { systemClock } from "./dependencies";
import { createSmtpMailer } from "./mail/mailer";
import { startServer, stopOnSignal } from "./server";
import { runEntryPoint } from "./startup";

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    logger: pino({ level: config.LOG_LEVEL }),
  });
  stopOnSignal(server);
});
