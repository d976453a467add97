import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp, type AppOptions } from "./app";
import { connectDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import type { Dependencies } from "./dependencies";
import { startNotificationHub } from "./features/notifications/hub";
import { startJobRunner } from "./jobs/runner";
import { StartupError } from "./startup";

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 s idle timeout of common proxies, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ServerOptions extends Omit<Dependencies, "pool" | "db">, AppOptions {}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearTimeout(timer);
}

/** Migrates the database, then serves HTTP and notification sockets and runs jobs. */
export async function startServer({ allowedOrigins, ...services }: ServerOptions): Promise<RunningServer> {
  const { config, logger } = services;
  const { pool, db } = await connectDatabase(config.DATABASE_URL, { poolSize: config.DATABASE_POOL_SIZE, logger });
  await migrateDatabase(pool);
  const dependencies: Dependencies = { ...services, pool, db };

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies, { allowedOrigins }),
  );
  const notificationHub = await startNotificationHub(httpServer, dependencies);
  const jobRunner = await startJobRunner(dependencies);
  await once(httpServer.listen(config.PORT), "listening").catch((error: Error) => {
    throw new StartupError(`Cannot listen on PORT=${config.PORT}: ${error.message}.`);
  });
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, "Server started");

  async function stop(): Promise<void> {
    await Promise.all([notificationHub.stop(), closeHttpServer(httpServer), jobRunner.stop()]);
    await pool.end();
    logger.info("Server stopped");
  }

  return { port, dependencies, stop };
}

export function stopOnSignal(server: RunningServer): void {
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void server.stop().finally(() => process.exit()));
  }
}
