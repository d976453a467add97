import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { createClaim, createClaimMessage, createClaimScenario, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const client = server.requestAs(await createStaff(server));

beforeEach(async () => {
  await server.db.execute(sql`truncate claims cascade`);
});

async function listQueue(query: object = {}) {
  return (await client.get("/staff/claims").query(query).expect(200)).body;
}

describe("filters", () => {
  it("list only open claims by default", async () => {
    const { claim } = await createClaimScenario(server);
    await createClaimScenario(server, { status: "closed" });

    expect((await listQueue()).items).toMatchObject([{ id: claim.id }]);
  });

  it.each([{ status: "surveyed" }, { nextActor: "insurer" }])("select by %j", async (query) => {
    await createClaimScenario(server);
    const { claim } = await createClaimScenario(server, { status: "surveyed" });

    expect((await listQueue(query)).items).toMatchObject([{ id: claim.id }]);
  });

  it("select claims with an unread message, also closed ones", async () => {
    await createClaimScenario(server);
    const { claim, driver } = await createClaimScenario(server, { status: "closed" });
    await createClaimMessage(server, { claimId: claim.id, userId: driver.id });

    const { items } = await listQueue({ hasUnreadMessages: true });

    expect(items).toMatchObject([{ id: claim.id, unreadMessageCount: 1 }]);
  });
});

describe("search", () => {
  it.each(["CLM-2020-990001", "990001", "d1457akl", "D-1457", "maharani", "ci"])("finds %s", async (search) => {
    await createClaimScenario(server);
    const { claim } = await createClaimScenario(server, {
      claimNumber: "CLM-2020-990001",
      plate: "D 1457 AKL",
      claimantName: "Citra Maharani",
      status: "closed",
    });

    expect((await listQueue({ search })).items).toMatchObject([{ id: claim.id }]);
  });

  it.each(["%", "a%u"])("treats %s literally", async (search) => {
    await createClaimScenario(server);

    expect((await listQueue({ search })).items).toEqual([]);
  });
});

describe("order", () => {
  it("puts the longest wait first, across pages", async () => {
    const { claim: olderClaim } = await createClaimScenario(server, { status: "surveyed" });
    const { claim: newerClaim } = await createClaimScenario(server, { status: "surveyed" });
    server.clock.advanceTime(60_000);
    await client
      .post(`/staff/claims/${olderClaim.id}/transitions`)
      .send({ version: olderClaim.version, status: "approved", approvedAmount: 1_000_000 });

    const firstPage = await listQueue({ nextActor: "insurer", limit: 1 });
    const secondPage = await listQueue({ nextActor: "insurer", limit: 1, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ id: newerClaim.id }, { id: olderClaim.id }]);
  });
});

describe("marks", () => {
  it("show injuries and late notice", async () => {
    await createClaimScenario(server, { hasInjuries: true, isLateNotice: true });

    expect((await listQueue()).items).toMatchObject([{ hasInjuries: true, isLateNotice: true }]);
  });

  it.each([
    { incidentDate: "2026-03-01", hasSameDayClaim: true },
    { incidentDate: "2026-03-02", hasSameDayClaim: false },
  ])("show $hasSameDayClaim for claims of one policy on 2026-03-01 and $incidentDate", async (example) => {
    const { incidentDate, hasSameDayClaim } = example;
    const { claim, driver } = await createClaimScenario(server, { incidentDate: "2026-03-01" });
    await createClaim(server, { userId: driver.id, policyId: claim.policyId, incidentDate });

    expect((await listQueue()).items).toMatchObject([{ hasSameDayClaim }, { hasSameDayClaim }]);
  });
});

describe("waiting count", () => {
  it("counts once each claim that waits for the insurer or has an unread message", async () => {
    await createClaimScenario(server, { status: "in_repair" });
    await createClaimScenario(server, { status: "approved" });
    for (const status of ["surveyed", "in_repair"] as const) {
      const { claim, driver } = await createClaimScenario(server, { status });
      await createClaimMessage(server, { claimId: claim.id, userId: driver.id });
    }

    expect((await client.get("/staff/claim-count")).body).toEqual({ waitingCount: 3 });
  });
});
