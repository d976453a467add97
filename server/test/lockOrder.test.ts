import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import {
  buildClaimReport,
  createClaim,
  createDriver,
  createFriendGroup,
  createPolicy,
  createPolicyholder,
  createQuote,
  createStaff,
  createSurveySlot,
} from "./fixtures";
import { startTestServer } from "./support/testServer";

const PASSWORD = "correct horse battery";

const server = await startTestServer();
const staffClient = server.requestAs(await createStaff(server));

const REGISTRY_LOCK = "select pg_advisory_xact_lock(hashtext('policy_registry'))";

const buildRowLock = (tableName: string, id: string) => `select from ${tableName} where id = '${id}' for update nowait`;

async function assertRequestIsBlocked() {
  const { rowCount } = await server.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  expect(rowCount).toBe(1);
}

/**
 * Takes `firstLock`, waits until the request is blocked, then takes `secondLock` without waiting. That throws if the
 * request takes the locks in the opposite order. Returns the request's status.
 */
async function sendBetweenLocks(firstLock: string, secondLock: string, request: PromiseLike<{ status: number }>) {
  const client = await server.pool.connect();
  await client.query("begin");
  await client.query(firstLock);
  const status = request.then((response) => response.status);
  try {
    await vi.waitFor(assertRequestIsBlocked, { timeout: 30_000 });
    await client.query(secondLock);
  } finally {
    await client.query("rollback");
    client.release();
  }
  return status;
}

describe("account deletion", () => {
  it.each(["policies", "claims", "groups"] as const)("locks %s before the user", async (recordName) => {
    const driver = await createDriver(server, { password: PASSWORD });
    const policy = await createPolicy(server, { userId: driver.id });
    const claim = await createClaim(server, { userId: driver.id, policyId: policy.id });
    const group = await createFriendGroup(server, [driver.id]);
    const locks = {
      policies: REGISTRY_LOCK,
      claims: buildRowLock("claims", claim.id),
      groups: buildRowLock("friend_groups", group.id),
    };
    const request = server.requestAs(driver).post("/me/deletion").send({ password: PASSWORD });

    expect(await sendBetweenLocks(locks[recordName], buildRowLock("users", driver.id), request)).toBe(204);
  });
});

it("locks the user before the quote in a quote transition", async () => {
  const driver = await createPolicyholder(server);
  const { id } = await createQuote(server, { userId: driver.id, vehicleId: driver.vehicle.id });
  const request = staffClient.post(`/staff/quotes/${id}/transitions`).send({ state: "in_review", version: 1 });

  expect(await sendBetweenLocks(buildRowLock("users", driver.id), buildRowLock("quotes", id), request)).toBeLessThan(
    300,
  );
});

it("locks a cancelled slot's drivers in ID order", async () => {
  const slot = await createSurveySlot(server);
  const drivers = [await createDriver(server), await createDriver(server)];
  const [firstDriver, secondDriver] = drivers.sort((first, second) => (first.id < second.id ? -1 : 1));
  // The claims are in the opposite order to their drivers.
  const claimIds = [randomUUID(), randomUUID()].sort().reverse();
  for (const [index, { id: userId }] of drivers.entries()) {
    await createClaim(server, { id: claimIds[index], userId, surveySlotId: slot.id });
  }
  const request = staffClient.put(`/staff/survey-slots/${slot.id}/cancellation`);

  expect(
    await sendBetweenLocks(buildRowLock("users", firstDriver.id), buildRowLock("users", secondDriver.id), request),
  ).toBe(200);
});

it("locks the user before the vehicle in a roadside request", async () => {
  const driver = await createPolicyholder(server);
  const vehicleId = driver.vehicle.id;
  const request = server.requestAs(driver).post("/roadside-requests").send({
    id: randomUUID(),
    vehicleId,
    problem: "battery",
    lat: -6.26,
    lng: 106.81,
    accuracyMeters: 12,
    note: null,
    callbackPhone: driver.phone,
  });

  expect(await sendBetweenLocks(buildRowLock("users", driver.id), buildRowLock("vehicles", vehicleId), request)).toBe(
    201,
  );
});

it("locks the user before the photos in a claim report", async () => {
  const driver = await createPolicyholder(server);
  const report = await buildClaimReport(server, driver);
  const request = server.requestAs(driver).post("/claims").send(report);

  expect(
    await sendBetweenLocks(buildRowLock("users", driver.id), buildRowLock("photos", report.photos[0].id), request),
  ).toBe(201);
});
