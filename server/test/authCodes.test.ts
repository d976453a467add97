import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { deleteExpiredCodesJob, sendCodeJob } from "../src/features/auth/codes";
import { oneTimeCodes, type CodePurpose } from "../src/features/auth/tables";
import { createDriver, listEmailsTo, readEmailedCode } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const MINUTE_MS = 60_000;

const generateAddress = () => `new-${randomUUID()}@example.test`;
const getWrongCode = (code: string) => (code === "000000" ? "000001" : "000000");
const signIn = (email: string, code: string) => server.requestAs().post("/auth/code-sign-in").send({ email, code });
const selectRequests = (email: string) => server.db.select().from(oneTimeCodes).where(eq(oneTimeCodes.email, email));

function requestCode(email: string, purpose: CodePurpose = "sign_in", language = "en") {
  return server.requestAs().post("/auth/codes").send({ email, purpose, language });
}

async function obtainCode(email: string, purpose?: CodePurpose) {
  await requestCode(email, purpose);
  return readEmailedCode(server, email);
}

async function createDriverWithCode(purpose?: CodePurpose) {
  const driver = await createDriver(server);
  return { ...driver, code: await obtainCode(driver.email, purpose) };
}

function sendWrongCodes(email: string, code: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(email, getWrongCode(code))));
}

describe("sign-in by code", () => {
  it("signs in with the e-mailed code", async () => {
    const { id, email, code } = await createDriverWithCode();

    expect((await signIn(email, code)).body).toMatchObject({ accessToken: expect.any(String), profile: { id } });
  });

  it("accepts one of several parallel uses", async () => {
    const { email, code } = await createDriverWithCode();

    const responses = await Promise.all([signIn(email, code), signIn(email, code), signIn(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it.each([
    { minutes: 9, expectedStatus: 200 },
    { minutes: 10, expectedStatus: 422 },
  ])("answers $expectedStatus after $minutes minutes", async ({ minutes, expectedStatus }) => {
    const { email, code } = await createDriverWithCode();
    server.clock.advanceTime(minutes * MINUTE_MS);

    expect((await signIn(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 422 },
  ])("answers $expectedStatus after $failureCount parallel wrong codes", async ({ failureCount, expectedStatus }) => {
    const { email, code } = await createDriverWithCode();
    await sendWrongCodes(email, code, failureCount);

    expect((await signIn(email, code)).status).toBe(expectedStatus);
  });

  it("compares at most five of nine parallel attempts", async () => {
    const { email, code } = await createDriverWithCode();

    await sendWrongCodes(email, code, 9);

    expect(await selectRequests(email)).toMatchObject([{ attemptCount: 5 }]);
  });

  it("limits failures per address across resends", async () => {
    const { email } = await createDriver(server);
    await sendWrongCodes(email, await obtainCode(email), 5);
    await sendWrongCodes(email, await obtainCode(email), 5);

    expect((await signIn(email, await obtainCode(email))).body).toMatchObject({ status: 429, code: "rate_limited" });
  });

  it("invalidates a code when another is requested", async () => {
    const { email, code } = await createDriverWithCode();
    await obtainCode(email);

    expect((await signIn(email, code)).status).toBe(422);
  });

  it("refuses a code that was sent for another purpose", async () => {
    const { email, code } = await createDriverWithCode("password_reset");

    expect((await signIn(email, code)).status).toBe(422);
  });

  it("answers a wrong code and an unknown address alike", async () => {
    const { email, code } = await createDriverWithCode();

    const wrongCode = await signIn(email, getWrongCode(code));
    const unknownAddress = await signIn(generateAddress(), code);

    expect(wrongCode.body.errors).toMatchObject([{ field: "code", code: "invalid_code" }]);
    expect(unknownAddress.body).toEqual(wrongCode.body);
  });
});

describe("code requests", () => {
  it.each(["sign_in", "sign_up", "password_reset"] as const)("answers 204 for any address: %s", async (purpose) => {
    const { email } = await createDriver(server);

    const responses = [await requestCode(email, purpose), await requestCode(generateAddress(), purpose)];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it("tells an address with no account why it gets no code", async () => {
    const email = generateAddress();

    await requestCode(email);

    expect(await listEmailsTo(server, email)).toMatchObject([{ subject: "This address has no Kemudi account" }]);
  });

  it("refuses the ninth request for an address in an hour", async () => {
    const email = generateAddress();
    for (let index = 0; index < 8; index++) await requestCode(email).expect(204);

    expect((await requestCode(email)).status).toBe(429);
  });

  it("writes in the account's language", async () => {
    const { email } = await createDriver(server, { language: "id" });

    await requestCode(email, "sign_in", "en");

    expect((await listEmailsTo(server, email))[0].subject).toMatch(/^\d{6} adalah kode Kemudi Anda$/);
  });

  it("writes to a new address in the request's language", async () => {
    const email = generateAddress();

    await requestCode(email, "sign_up", "id");

    expect((await listEmailsTo(server, email))[0].text).toContain("untuk membuat akun Anda");
  });

  it("stores no code in clear", async () => {
    const { email, code } = await createDriverWithCode();

    expect(JSON.stringify(await selectRequests(email))).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it("sends a valid code when delivery is retried after a failure", async () => {
    const { email } = await createDriverWithCode();
    const [{ requestId }] = await selectRequests(email);
    const failingMailer = { sendEmail: () => Promise.reject(new Error("SMTP is down")) };
    await expect(sendCodeJob.run({ ...server, mailer: failingMailer }, { requestId })).rejects.toThrow();

    await sendCodeJob.run(server, { requestId });

    expect((await signIn(email, await readEmailedCode(server, email))).status).toBe(200);
  });

  it("abandons delivery 30 minutes after the request", async () => {
    const { email } = await createDriverWithCode();
    const [{ requestId }] = await selectRequests(email);
    server.clock.advanceTime(30 * MINUTE_MS);

    await sendCodeJob.run(server, { requestId });

    expect(await listEmailsTo(server, email)).toHaveLength(1);
  });

  it("deletes a request and its address after an hour", async () => {
    const { email } = await createDriverWithCode();
    server.clock.advanceTime(61 * MINUTE_MS);

    await deleteExpiredCodesJob.run(server);

    expect(await selectRequests(email)).toEqual([]);
  });
});

describe("sign-up", () => {
  const details = { name: "Sari Dewi", phone: "0812-3456-7890", language: "id", password: "correct horse battery" };

  function signUp(values: object) {
    return server
      .requestAs()
      .post("/auth/sign-up")
      .send({ ...details, ...values });
  }

  it("creates an account whose password is the one sent with the code", async () => {
    const email = generateAddress();

    await signUp({ email, code: await obtainCode(email, "sign_up") }).expect(201);

    const response = await server.requestAs().post("/auth/sign-in").send({ email, password: details.password });
    expect(response.body.profile).toMatchObject({ email, name: "Sari Dewi", phone: "+6281234567890", language: "id" });
  });

  it("refuses the code of another address", async () => {
    const code = await obtainCode(generateAddress(), "sign_up");

    expect((await signUp({ email: generateAddress(), code })).body).toMatchObject({ code: "invalid_code" });
  });

  it("sends a notice with no code to an address that has an account", async () => {
    const { email } = await createDriver(server);

    await requestCode(email, "sign_up");

    expect(await listEmailsTo(server, email)).toMatchObject([{ subject: "You already have a Kemudi account" }]);
  });

  it("keeps the code valid when another field is refused", async () => {
    const email = generateAddress();
    const code = await obtainCode(email, "sign_up");
    await signUp({ email, code, phone: "12" }).expect(422);

    expect((await signUp({ email, code })).status).toBe(201);
  });
});

describe("password reset", () => {
  const password = "a newer passphrase";

  it("sets the password", async () => {
    const { email, code } = await createDriverWithCode("password_reset");

    await server.requestAs().post("/auth/password-reset").send({ email, code, password });

    expect((await server.requestAs().post("/auth/sign-in").send({ email, password })).status).toBe(200);
  });

  it("replaces every earlier session with a new one", async () => {
    const { email, code, headers } = await createDriverWithCode("password_reset");

    const { body } = await server.requestAs().post("/auth/password-reset").send({ email, code, password });

    expect((await server.requestAs({ headers }).get("/me")).status).toBe(401);
    expect((await server.requestAs().get("/me").auth(body.accessToken, { type: "bearer" })).status).toBe(200);
  });
});
