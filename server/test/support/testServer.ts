import supertest from "supertest";
import { afterAll, afterEach, inject } from "vitest";
import { rateLimits } from "../../src/features/rateLimits/tables";
import { startTemporaryServer } from "./temporaryServer";

/** Starts one server for a test file: `const server = await startTestServer()`. */
export async function startTestServer(environment?: NodeJS.ProcessEnv) {
  const server = await startTemporaryServer(inject("templateDatabaseName"), environment);
  afterEach(async () => {
    server.clock.resetTime();
    await server.db.delete(rateLimits);
  });
  afterAll(server.stop);

  return {
    ...server,
    /** Returns a client that acts as `principal`, a driver or staff fixture, or anonymously. */
    requestAs: (principal?: { headers: Record<string, string> }) =>
      supertest.agent(server.url).set(principal?.headers ?? {}),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
