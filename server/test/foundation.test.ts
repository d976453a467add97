import { describe, expect, it } from "vitest";
import { loadConfig } from "../src/config";
import { connectDatabase } from "../src/db/database";
import { createDriver } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const DAY_MS = 86_400_000;

describe("startup", () => {
  it("names each missing setting in one line", () => {
    expect(() => loadConfig({})).toThrow(/^Invalid configuration: DATABASE_URL [^\n]+ SECRET_KEY [^\n]+$/);
  });

  it("names an unreachable database without its password", async () => {
    const url = new URL(server.config.DATABASE_URL);
    url.pathname = "missing_database";

    await expect(connectDatabase(url.href)).rejects.toThrow(
      `Cannot connect to DATABASE_URL (${url.host}/missing_database)`,
    );
  });
});

describe("HTTP", () => {
  it.each(["/health", "/ready"])("answers %s with 204", async (path) => {
    expect((await server.requestAs().get(path)).status).toBe(204);
  });

  it("answers an unknown route with a problem document", async () => {
    const response = await server.requestAs().get("/unknown");

    expect(response.type).toBe("application/problem+json");
    expect(response.body).toMatchObject({ status: 404, code: "not_found" });
  });

  it("answers malformed JSON with 400", async () => {
    const response = await server.requestAs().post("/staff/session").type("json").send("{");

    expect(response.body).toMatchObject({ status: 400, code: "malformed_request" });
  });

  it("forbids caching a private response", async () => {
    const response = await server.requestAs(await createDriver(server)).get("/me");

    expect(response.headers["cache-control"]).toBe("no-store");
  });

  it("removes properties that the result schema does not list", async () => {
    const response = await server.requestAs(await createDriver(server)).get("/me");

    expect(response.body).toHaveProperty("email");
    expect(response.body).not.toHaveProperty("passwordHash");
  });
});

describe("access tokens", () => {
  it("expires a token after 90 days without use", async () => {
    const driver = await createDriver(server);
    server.clock.advanceTime(91 * DAY_MS);

    expect((await server.requestAs(driver).get("/me")).status).toBe(401);
  });

  it("answers each of many parallel requests as its own user", async () => {
    const drivers = await Promise.all(Array.from({ length: 20 }, () => createDriver(server)));
    const principals = [{ headers: { Authorization: "Bearer unknown" } }, ...drivers];

    const responses = await Promise.all(principals.map((principal) => server.requestAs(principal).get("/me")));

    expect(responses.map(({ body }) => body.id)).toEqual([undefined, ...drivers.map(({ id }) => id)]);
  });

  it("extends a token on each use", async () => {
    const driver = await createDriver(server);
    server.clock.advanceTime(60 * DAY_MS);
    await server.requestAs(driver).get("/me");
    server.clock.advanceTime(60 * DAY_MS);

    expect((await server.requestAs(driver).get("/me")).status).toBe(200);
  });
});
