import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { LOCAL_ORIGINS, loadDevConfig } from "../../dev/config";
import type { Email } from "../../src/mail/mailer";
import { startServer } from "../../src/server";
import { createTemporaryDatabase } from "./database";

/** Runs with the system time, from an offset that tests can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(time: string | Date) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}

/** Starts the real server on its own database and photo directory, with a test clock and a recording mailer. */
export async function startTemporaryServer(templateDatabaseName?: string, environment: NodeJS.ProcessEnv = {}) {
  const database = await createTemporaryDatabase(templateDatabaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), "kemudi-photos-"));
  const clock = createTestClock();
  const sentEmails: Email[] = [];
  const server = await startServer({
    config: loadDevConfig({
      DATABASE_URL: database.url,
      PHOTO_DIRECTORY: photoDirectory,
      PORT: "0",
      ...environment,
    }),
    clock,
    mailer: { sendEmail: async (email) => void sentEmails.push(email) },
    logger: pino({ level: "error" }),
    allowedOrigins: LOCAL_ORIGINS,
  });

  return {
    ...server.dependencies,
    url: `http://127.0.0.1:${server.port}`,
    clock,
    sentEmails,
    /** For calling a service or a job directly. */
    getContext: () => ({ ...server.dependencies, now: clock.getTime() }),
    async stop() {
      await server.stop();
      await database.drop();
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}

export type TemporaryServer = Awaited<ReturnType<typeof startTemporaryServer>>;
