import { readdir } from "node:fs/promises";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { inboxStates } from "../src/features/content/tables";
import { attachPhotos, deleteExpiredPhotosJob } from "../src/features/photos/service";
import {
  createClaim,
  createClaimDocument,
  createClaimMessage,
  createContentItem,
  createDriver,
  createExpense,
  createFriendGroup,
  createPhoto,
  createPolicyholder,
  createQuote,
  createReminder,
  createRoadsideRequest,
  createStaff,
  createVehicle,
  listEmailsTo,
  readEmailedCode,
} from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staff = await createStaff(server);

type Driver = Awaited<ReturnType<typeof createDriver>>;

const sendDeletion = (driver: Driver, body: object) => server.requestAs(driver).post("/me/deletion").send(body);

async function deleteByCode(driver: Driver) {
  await server.requestAs(driver).post("/me/deletion-code");
  return sendDeletion(driver, { code: await readEmailedCode(server, driver.email) });
}

async function listTablesWithForeignKeyToUsers(): Promise<string[]> {
  const { rows } = await server.pool.query(
    "select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass",
  );
  return rows.map(({ name }) => name);
}

/** Searches every column of every table, so that it also finds a copy with no foreign key. */
async function listTablesContaining(text: string): Promise<string[]> {
  const { rows } = await server.pool.query("select tablename from pg_tables where schemaname = 'public' order by 1");
  const tableNames = [];
  for (const { tablename } of rows) {
    const matches = await server.pool.query(`select from ${tablename} record where strpos(record::text, $1) > 0`, [
      text,
    ]);
    if (matches.rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

/** Add a record here when a new table refers to users. */
async function createDriverWithEveryRecord() {
  const driver = await createPolicyholder(server);
  const { id: userId, vehicle, policy } = driver;
  const client = server.requestAs(driver);

  const receiptPhotoId = await createPhoto(server, userId);
  await attachPhotos(server.db, { ids: [receiptPhotoId], userId, purpose: "receipt" });
  await createExpense(server, { userId, vehicleId: vehicle.id, receiptPhotoId });
  await createReminder(server, { userId });
  const soldVehicle = await createVehicle(server, { userId });
  await createExpense(server, { userId, vehicleId: soldVehicle.id });
  await client.delete(`/vehicles/${soldVehicle.id}`);

  const claim = await createClaim(server, { userId, policyId: policy.id });
  const document = await createClaimDocument(server, { claimId: claim.id, staffId: staff.id, userId });
  await createClaimMessage(server, { claimId: claim.id, userId });

  await createQuote(server, { userId, vehicleId: vehicle.id });
  await createRoadsideRequest(server, driver);
  await createFriendGroup(server, [userId, (await createDriver(server)).id]);
  await server.db.insert(inboxStates).values({ userId, messageId: (await createContentItem(server)).id });
  await client.post("/feedback").send({ subject: "Leaving", text: "I sold the car." });
  await server.requestAs().post("/auth/codes").send({ email: driver.email, purpose: "sign_in", language: "en" });
  await listEmailsTo(server, driver.email);

  return {
    driver,
    claim,
    claimPhotoIds: [claim.photoId, document.photoId],
    privatePhotoIds: [receiptPhotoId, await createPhoto(server, userId)],
  };
}

describe("confirmation", () => {
  const password = "correct horse battery";

  it("deletes the account with its password", async () => {
    const driver = await createDriver(server, { password });

    await sendDeletion(driver, { password }).expect(204);

    expect((await server.requestAs(driver).get("/me")).status).toBe(401);
  });

  it.each([
    { body: { password: "wrong password" }, expectedCode: "wrong_password" },
    { body: { code: "123456" }, expectedCode: "invalid_code" },
    { body: {}, expectedCode: "validation_failed" },
  ])("keeps the account after $expectedCode", async ({ body, expectedCode }) => {
    const driver = await createDriver(server, { password });

    const response = await sendDeletion(driver, body);

    expect(response.body.code).toBe(expectedCode);
    expect((await server.requestAs(driver).get("/me")).status).toBe(200);
  });
});

describe("retained data", () => {
  it("is checked on an account with a row in every table that refers to users", async () => {
    const { driver } = await createDriverWithEveryRecord();

    const tableNames = await listTablesContaining(driver.id);

    expect(tableNames).toEqual(expect.arrayContaining(await listTablesWithForeignKeyToUsers()));
  });

  it("holds the user's ID in no table", async () => {
    const { driver } = await createDriverWithEveryRecord();

    expect((await deleteByCode(driver)).status).toBe(204);

    expect(await listTablesContaining(driver.id)).toEqual([]);
  });

  it("holds the user's address only in claims", async () => {
    const { driver } = await createDriverWithEveryRecord();

    await deleteByCode(driver);

    expect(await listTablesContaining(driver.email)).toEqual(["claims"]);
  });

  it("includes the claim with its events, photos, documents and messages", async () => {
    const { driver, claim } = await createDriverWithEveryRecord();

    await deleteByCode(driver);

    expect(await listTablesContaining(claim.id)).toEqual([
      "claim_documents",
      "claim_events",
      "claim_messages",
      "claim_photos",
      "claims",
    ]);
  });

  it("includes the files of claim photos, and of no receipt or unattached upload", async () => {
    const { driver, claimPhotoIds, privatePhotoIds } = await createDriverWithEveryRecord();

    await deleteByCode(driver);
    await deleteExpiredPhotosJob.run(server);

    const filePaths = await readdir(server.config.PHOTO_DIRECTORY, { recursive: true });
    const storedIds = filePaths.map((filePath) => path.basename(filePath).split(".")[0]);
    expect([...claimPhotoIds, ...privatePhotoIds].filter((id) => id && storedIds.includes(id))).toEqual(claimPhotoIds);
  });

  it("does not attach to a later account with the same address", async () => {
    const { driver, claim } = await createDriverWithEveryRecord();
    await deleteByCode(driver);

    const client = server.requestAs(await createDriver(server, { email: driver.email }));

    expect((await client.get("/claims")).body.items).toEqual([]);
    expect((await client.get(`/claims/${claim.id}`)).status).toBe(404);
    expect((await client.get(`/photos/${claim.photoId}`)).status).toBe(404);
  });
});

describe("policies", () => {
  it("frees a policy for another account", async () => {
    const driver = await createPolicyholder(server);
    const { policyNumber, plate } = driver.policy;

    await deleteByCode(driver);

    const nextOwner = await createDriver(server);
    expect((await server.requestAs(nextOwner).post("/policy-links").send({ policyNumber, plate })).ok).toBe(true);
  });
});

describe("roadside requests", () => {
  it.each([
    { state: "pending", expectedStatus: 204 },
    { state: "assigned", expectedStatus: 409 },
    { state: "en_route", expectedStatus: 409 },
    { state: "on_site", expectedStatus: 409 },
    { state: "done", expectedStatus: 204 },
  ] as const)("answers $expectedStatus while a request is $state", async ({ state, expectedStatus }) => {
    const driver = await createPolicyholder(server);
    await createRoadsideRequest(server, driver, { state });

    expect((await deleteByCode(driver)).status).toBe(expectedStatus);
  });
});
