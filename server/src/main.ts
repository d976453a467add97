import { destination, pino } from "pino";
import { loadConfig } from "./config";
import { systemClock } from "./dependencies";
import { createSmtpMailer } from "./mail/mailer";
import { startServer, stopOnSignal } from "./server";
import { runEntryPoint } from "./startup";

// One write for many lines. pino flushes the buffer on exit.
const LOG_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 500 };

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    logger: pino({ level: config.LOG_LEVEL }, destination(LOG_BUFFERING)),
  });
  stopOnSignal(server);
});
