import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { notifications } from "../src/features/notifications/tables";
import { findCoveringPeriod } from "../src/features/policies/periods";
import { reminders } from "../src/features/sync/tables";
import { createDriver, createPolicy, createPolicyholder, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

const PERIOD = {
  startDate: "2030-01-01",
  endDate: "2030-12-31",
  coverage: "comprehensive" as const,
  sumInsured: 150_000_000,
  deductible: 300_000,
  extensions: [],
};
const RENEWAL = { ...PERIOD, startDate: "2031-01-01", endDate: "2031-12-31" };

const linkPolicy = (driver: { headers: Record<string, string> }, body: { policyNumber: string; plate: string }) =>
  server.requestAs(driver).post("/policy-links").send(body);
const requestAsStaff = async () => server.requestAs(await createStaff(server));
const listReminders = (userId: string) => server.db.select().from(reminders).where(eq(reminders.userId, userId));
const buildPolicyInput = () => ({
  policyNumber: `NEW-${randomInt(1e9)}`,
  holderName: "Gita",
  plate: "b1500new",
  ...PERIOD,
});

describe("status", () => {
  it.each([
    ["2029-12-31T23:59:00+07:00", "upcoming"],
    ["2030-01-01T00:01:00+07:00", "active"],
    ["2030-12-31T23:59:00+07:00", "active"],
    ["2031-01-01T00:01:00+07:00", "expired"],
  ])("at %s is %s", async (time, status) => {
    server.clock.setTime(time);
    const driver = await createPolicyholder(server, PERIOD);

    const response = await server.requestAs(driver).get("/policies");

    expect(response.body).toMatchObject([{ status }]);
  });

  it.each([
    ["2029-12-31", false],
    ["2030-01-01", true],
    ["2030-12-31", true],
    ["2031-01-01", false],
  ])("finds a covering period on %s: %s", async (date, isCovered) => {
    const policy = await createPolicy(server, PERIOD);

    expect(Boolean(await findCoveringPeriod(server.db, { policyId: policy.id, date }))).toBe(isCovered);
  });
});

describe("linking", () => {
  it("accepts the number and plate in any case and with any separators", async () => {
    const driver = await createDriver(server);
    const policy = await createPolicy(server, { policyNumber: "KMD-2027/0001" });

    await linkPolicy(driver, { policyNumber: "kmd 2027 0001", plate: "b-1234-kmd" });

    expect((await server.requestAs(driver).get("/policies")).body).toMatchObject([{ id: policy.id }]);
  });

  it("creates the renewal reminder", async () => {
    const driver = await createDriver(server);
    const policy = await createPolicy(server);

    await linkPolicy(driver, policy);

    expect(await listReminders(driver.id)).toMatchObject([{ type: "insurance", dueDate: policy.period.endDate }]);
  });

  it("gives the same failure for an unknown number, a wrong plate and another account's policy", async () => {
    const driver = await createDriver(server);
    const freePolicy = await createPolicy(server);
    const { policy: takenPolicy } = await createPolicyholder(server);

    const unknownNumber = await linkPolicy(driver, { ...freePolicy, policyNumber: "UNKNOWN" });
    const wrongPlate = await linkPolicy(driver, { ...freePolicy, plate: "D 1 X" });
    const taken = await linkPolicy(driver, takenPolicy);

    expect(unknownNumber.body).toMatchObject({ status: 422, code: "policy_link_failed" });
    expect([wrongPlate.body, taken.body]).toEqual([unknownNumber.body, unknownNumber.body]);
  });

  it("succeeds again for the account that has the policy", async () => {
    const driver = await createPolicyholder(server);

    expect((await linkPolicy(driver, driver.policy)).status).toBe(200);
  });

  it("binds a policy to one of several parallel accounts", async () => {
    const policy = await createPolicy(server);
    const drivers = await Promise.all([1, 2, 3, 4].map(() => createDriver(server)));

    const responses = await Promise.all(drivers.map((driver) => linkPolicy(driver, policy)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
  });

  it("refuses even the right number after five failures", async () => {
    const driver = await createDriver(server);
    const policy = await createPolicy(server);
    for (let attempt = 0; attempt < 5; attempt += 1) await linkPolicy(driver, { ...policy, policyNumber: "WRONG" });

    expect((await linkPolicy(driver, policy)).status).toBe(429);
  });
});

describe("registry", () => {
  it("adds a policy with a normalized plate", async () => {
    const staff = await requestAsStaff();

    const { body } = await staff.post("/staff/policies").send(buildPolicyInput());

    expect((await staff.get(`/staff/policies/${body.id}`)).body).toMatchObject({
      plate: "B 1500 NEW",
      account: null,
      periods: [PERIOD],
    });
  });

  it.each([
    ["endDate", { endDate: "2029-12-31" }],
    ["deductible", { deductible: 200_000_000 }],
    ["policyNumber", { policyNumber: "<b>" }],
  ])("refuses an invalid %s", async (field, values) => {
    const staff = await requestAsStaff();

    const response = await staff.post("/staff/policies").send({ ...buildPolicyInput(), ...values });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
  });

  it("refuses an edit that takes another policy's number", async () => {
    const staff = await requestAsStaff();
    const [policy, otherPolicy] = [await createPolicy(server), await createPolicy(server)];

    const response = await staff.put(`/staff/policies/${policy.id}`).send({ ...otherPolicy, original: policy });

    expect(response.body.code).toBe("policy_number_taken");
  });

  it("moves the driver's reminder on a renewal", async () => {
    const staff = await requestAsStaff();
    const driver = await createPolicyholder(server, PERIOD);

    await staff.post(`/staff/policies/${driver.policy.id}/periods`).send(RENEWAL);

    expect(await listReminders(driver.id)).toMatchObject([{ dueDate: "2031-12-31" }]);
  });

  it("refuses a renewal that shares a day with another period", async () => {
    const staff = await requestAsStaff();
    const policy = await createPolicy(server, PERIOD);

    const response = await staff
      .post(`/staff/policies/${policy.id}/periods`)
      .send({ ...RENEWAL, startDate: "2030-12-31" });

    expect(response.body.code).toBe("period_overlap");
  });

  it("edits a period", async () => {
    const staff = await requestAsStaff();
    const { id, period } = await createPolicy(server, PERIOD);

    await staff
      .put(`/staff/policies/${id}/periods/${period.id}`)
      .send({ ...PERIOD, extensions: ["flood"], original: period });

    expect((await staff.get(`/staff/policies/${id}`)).body.periods).toMatchObject([{ extensions: ["flood"] }]);
  });

  it("deletes one of two periods", async () => {
    const staff = await requestAsStaff();
    const { id, period } = await createPolicy(server, PERIOD);
    await staff.post(`/staff/policies/${id}/periods`).send(RENEWAL);

    await staff.delete(`/staff/policies/${id}/periods/${period.id}`);

    expect((await staff.get(`/staff/policies/${id}`)).body.periods).toMatchObject([RENEWAL]);
  });

  it("keeps a policy's only period", async () => {
    const staff = await requestAsStaff();
    const { id, period } = await createPolicy(server);

    expect((await staff.delete(`/staff/policies/${id}/periods/${period.id}`)).body.code).toBe("only_period");
  });

  it("frees an unlinked policy for another account", async () => {
    const staff = await requestAsStaff();
    const { policy } = await createPolicyholder(server);

    await staff.delete(`/staff/policies/${policy.id}/link`);

    expect((await linkPolicy(await createDriver(server), policy)).status).toBe(200);
  });

  it("silently notifies the account that lost a policy", async () => {
    const staff = await requestAsStaff();
    const driver = await createPolicyholder(server);

    await staff.delete(`/staff/policies/${driver.policy.id}/link`);

    expect(await server.db.select().from(notifications).where(eq(notifications.userId, driver.id))).toMatchObject([
      { kind: "policy", targetId: driver.policy.id, isSilent: true, sequence: 1 },
    ]);
  });

  it.each([
    ["find-77", { policyNumber: "FIND-7788" }],
    ["exact-1", { policyNumber: "EXACT-1" }],
    ["SIREGAR", { holderName: "Joko Siregar" }],
    ["dk1184fb", { plate: "DK 1184 FB" }],
  ])("finds a policy by %s", async (search, values) => {
    const staff = await requestAsStaff();
    const policy = await createPolicy(server, values);

    expect((await staff.get("/staff/policies").query({ search })).body.items).toMatchObject([{ id: policy.id }]);
  });

  it("pages through policies that have the same creation time", async () => {
    const staff = await requestAsStaff();
    const createdAt = new Date();
    await Promise.all([1, 2, 3].map(() => createPolicy(server, { holderName: "Paged", createdAt })));

    const { body: firstPage } = await staff.get("/staff/policies").query({ search: "paged", limit: 2 });
    const { body: secondPage } = await staff
      .get("/staff/policies")
      .query({ search: "paged", cursor: firstPage.nextCursor });

    expect([firstPage.items.length, secondPage.items.length]).toEqual([2, 1]);
  });
});
