import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import supertest from "supertest";
import { inject, onTestFinished } from "vitest";
import { loadDevConfig } from "../../dev/config";
import { connectDatabase } from "../../src/db/database";
import { systemClock } from "../../src/dependencies";
import { createTemporaryDatabase } from "./database";
import { findFreePort, startServerProcess } from "./serverProcess";

/**
 * A database, a photo directory and a port for the production entry point, for one test.
 * Fixtures accept it in place of a server. Nothing listens on `smtpPort` until the test starts a mail server.
 */
export async function createDeployment(templateName = inject("templateDatabaseName")) {
  const database = await createTemporaryDatabase(templateName);
  const smtpPort = await findFreePort();
  const environment = {
    DATABASE_URL: database.url,
    PHOTO_DIRECTORY: await mkdtemp(path.join(tmpdir(), "kemudi-photos-")),
    PORT: String(await findFreePort()),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  };
  const dependencies = {
    ...(await connectDatabase(database.url)),
    config: loadDevConfig(environment),
    clock: systemClock,
    logger: pino({ level: "silent" }),
  };
  const url = `http://127.0.0.1:${environment.PORT}`;
  const instances = [];
  onTestFinished(async () => {
    await Promise.all(instances.map((instance) => instance.stop("SIGKILL")));
    await dependencies.pool.end();
    await database.drop();
    await rm(environment.PHOTO_DIRECTORY, { recursive: true, force: true });
  });

  return {
    ...dependencies,
    url,
    smtpPort,
    getContext: () => ({ ...dependencies, now: new Date() }),
    requestAs: (principal?: { headers: Record<string, string> }) => supertest.agent(url).set(principal?.headers ?? {}),
    async startInstance() {
      instances.push(await startServerProcess(["--import", "tsx", "src/main.ts"], environment));
      return instances.at(-1);
    },
    async cutDatabaseConnections() {
      await dependencies.pool.query(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()",
      );
    },
  };
}
