import { describe, expect, it } from "vitest";
import { PASSWORD_FAILURES } from "../src/features/auth/attemptLimits";
import { consumeRateLimit, type RateLimit } from "../src/features/rateLimits/service";
import { createDriver } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer({ TRUSTED_PROXY_COUNT: "1" });
const password = "correct horse battery";
const CARRIER_IP = "203.0.113.7";
const driver = await createDriver(server, { password });

function signIn(credentials: { email: string; password: string }) {
  return server.requestAs().post("/auth/sign-in").set("X-Forwarded-For", CARRIER_IP).send(credentials);
}

async function recordFailures(limit: RateLimit, subject: string, failureCount = limit.maxAttempts) {
  for (let index = 0; index < failureCount; index++) await consumeRateLimit(server, limit, subject);
}

describe("sign-in by password", () => {
  it("returns a token that opens the account", async () => {
    const { body } = await signIn({ email: driver.email, password });

    const response = await server.requestAs().get("/me").auth(body.accessToken, { type: "bearer" });

    expect(response.body).toEqual(body.profile);
    expect(body.profile.id).toBe(driver.id);
  });

  it("ignores case and surrounding spaces in the address", async () => {
    expect((await signIn({ email: ` ${driver.email.toUpperCase()} `, password })).status).toBe(200);
  });

  it("answers a wrong password and an unknown address alike", async () => {
    const wrongPassword = await signIn({ email: driver.email, password: "wrong password" });
    const unknownAddress = await signIn({ email: "nobody@example.test", password });

    expect(wrongPassword.body).toMatchObject({ status: 400, code: "invalid_credentials" });
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  it("refuses the right password after the address's last allowed failure", async () => {
    await recordFailures(PASSWORD_FAILURES.perEmail, driver.email, 9);
    await signIn({ email: driver.email, password: "wrong password" });

    expect((await signIn({ email: driver.email, password })).body).toMatchObject({ code: "rate_limited" });
  });

  it("does not count a successful sign-in as a failure", async () => {
    await recordFailures(PASSWORD_FAILURES.perEmail, driver.email, 9);
    await signIn({ email: driver.email, password });

    expect((await signIn({ email: driver.email, password })).status).toBe(200);
  });

  it("serves a carrier's IP address after 100 failures by its other users", async () => {
    await recordFailures(PASSWORD_FAILURES.perIp, CARRIER_IP, 100);

    expect((await signIn({ email: driver.email, password })).status).toBe(200);
  });

  it("refuses an IP address at its failure limit", async () => {
    await recordFailures(PASSWORD_FAILURES.perIp, CARRIER_IP);

    expect((await signIn({ email: driver.email, password })).status).toBe(429);
  });
});

describe("sign-out", () => {
  it("revokes only the token that signs out", async () => {
    const { body } = await signIn({ email: driver.email, password });
    const secondPhone = { headers: { Authorization: `Bearer ${body.accessToken}` } };

    await server.requestAs(secondPhone).delete("/auth/session");

    expect((await server.requestAs(secondPhone).get("/me")).status).toBe(401);
    expect((await server.requestAs(driver).get("/me")).status).toBe(200);
  });
});

describe("password change", () => {
  const newPassword = "a newer passphrase";

  it("replaces the password", async () => {
    const { email, headers } = await createDriver(server, { password });

    await server.requestAs({ headers }).put("/me/password").send({ password, newPassword });

    expect((await signIn({ email, password })).status).toBe(400);
    expect((await signIn({ email, password: newPassword })).status).toBe(200);
  });

  it("ends every other session", async () => {
    const firstPhone = await createDriver(server, { password });
    const { body } = await signIn({ email: firstPhone.email, password });

    await server.requestAs(firstPhone).put("/me/password").send({ password, newPassword });

    expect((await server.requestAs().get("/me").auth(body.accessToken, { type: "bearer" })).status).toBe(401);
    expect((await server.requestAs(firstPhone).get("/me")).status).toBe(200);
  });

  it("requires the current password", async () => {
    const response = await server.requestAs(driver).put("/me/password").send({ password: "wrong", newPassword });

    expect(response.body.errors).toMatchObject([{ field: "password", code: "wrong_password" }]);
  });

  it("refuses a new password of fewer than 8 characters", async () => {
    const response = await server.requestAs(driver).put("/me/password").send({ password, newPassword: "1234567" });

    expect(response.body.errors).toMatchObject([{ field: "newPassword", code: "too_short" }]);
  });
});
