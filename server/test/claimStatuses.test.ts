import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { addCalendarDays, getCalendarDate } from "../src/domain/calendar";
import type { ClaimStatus } from "../src/features/claims/tables";
import { notifications } from "../src/features/notifications/tables";
import { surveySlots } from "../src/features/surveySlots/tables";
import { createClaimScenario, createInsurerLocation, createStaff, createSurveySlot } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

type Scenario = Awaited<ReturnType<typeof createClaimScenario>>;

const createWorkshop = (values = {}) => createInsurerLocation(server, { kind: "workshop", ...values });
const getDateAhead = (dayCount: number) => addCalendarDays(getCalendarDate(server.clock.getTime(), "WIB"), dayCount);

function postTransition({ staff, claim }: Scenario, body: object) {
  return server
    .requestAs(staff)
    .post(`/staff/claims/${claim.id}/transitions`)
    .send({ version: claim.version, ...body });
}

function putRepair({ staff, claim }: Scenario, body: object) {
  return server
    .requestAs(staff)
    .put(`/staff/claims/${claim.id}/repair`)
    .send({ version: claim.version, ...body });
}

async function getDriverClaim({ driver, claim }: Scenario) {
  return (await server.requestAs(driver).get(`/claims/${claim.id}`)).body;
}

async function getStaffClaim({ staff, claim }: Scenario) {
  return (await server.requestAs(staff).get(`/staff/claims/${claim.id}`)).body;
}

async function getBookedCount(slotId: string) {
  const [slot] = await server.db.select().from(surveySlots).where(eq(surveySlots.id, slotId));
  return slot.booked;
}

describe("transitions", () => {
  it.each<[ClaimStatus, ClaimStatus[]]>([
    ["submitted", ["rejected"]],
    ["survey_scheduled", ["surveyed", "rejected"]],
    ["surveyed", ["approved", "rejected"]],
    ["approved", ["in_repair", "closed"]],
    ["rejected", ["closed"]],
    ["in_repair", ["repair_done"]],
    ["repair_done", ["closed"]],
    ["closed", []],
  ])("offers from %s the statuses %j", async (status, nextStatuses) => {
    const scenario = await createClaimScenario(server, { status });

    expect((await getStaffClaim(scenario)).nextStatuses).toEqual(nextStatuses);
  });

  it("refuses a status that is not offered", async () => {
    const scenario = await createClaimScenario(server, { status: "approved" });

    const response = await postTransition(scenario, { status: "rejected", note: "Too late" });

    expect(response.body).toMatchObject({ status: 409, code: "invalid_transition" });
  });

  it("adds an event that names the staff member", async () => {
    const scenario = await createClaimScenario(server, { status: "survey_scheduled" });

    await postTransition(scenario, { status: "surveyed", note: "Bumper and lamp" });

    expect((await getStaffClaim(scenario)).events.at(-1)).toMatchObject({
      status: "surveyed",
      note: "Bumper and lamp",
      staffName: scenario.staff.name,
    });
  });

  it("sends the driver one alert", async () => {
    const scenario = await createClaimScenario(server, { status: "repair_done" });

    await postTransition(scenario, { status: "closed" });

    const pushes = await server.db.select().from(notifications).where(eq(notifications.targetId, scenario.claim.id));
    expect(pushes.filter(({ isSilent }) => !isSilent)).toMatchObject([{ body: "Your claim is closed." }]);
  });

  it("accepts one of two simultaneous edits and reports a conflict for the other", async () => {
    const scenario = await createClaimScenario(server, { status: "surveyed" });
    const colleague = await createStaff(server);

    const responses = await Promise.all([
      postTransition(scenario, { status: "approved", approvedAmount: 1_000_000 }),
      postTransition({ ...scenario, staff: colleague }, { status: "rejected", note: "Not covered" }),
    ]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(["claim_changed", undefined]);
  });
});

describe("approval", () => {
  it("shows the driver the approved amount and the policy's deductible", async () => {
    const scenario = await createClaimScenario(server, { status: "surveyed" });

    await postTransition(scenario, { status: "approved", approvedAmount: 4_850_000 });

    expect(await getDriverClaim(scenario)).toMatchObject({ approvedAmount: 4_850_000, deductible: 300_000 });
  });

  it("takes another deductible", async () => {
    const scenario = await createClaimScenario(server, { status: "surveyed" });

    await postTransition(scenario, { status: "approved", approvedAmount: 4_850_000, deductible: 600_000 });

    expect((await getDriverClaim(scenario)).deductible).toBe(600_000);
  });

  it("refuses an amount above the sum insured", async () => {
    const scenario = await createClaimScenario(server, { status: "surveyed", sumInsured: 100_000_000 });

    const response = await postTransition(scenario, { status: "approved", approvedAmount: 100_000_001 });

    expect(response.body).toMatchObject({ status: 422, code: "exceeds_sum_insured" });
  });
});

describe("rejection", () => {
  it("needs a reason", async () => {
    const scenario = await createClaimScenario(server);

    const response = await postTransition(scenario, { status: "rejected", note: " " });

    expect(response.body.errors).toMatchObject([{ field: "note", code: "required" }]);
  });

  it("shows the driver the reason", async () => {
    const scenario = await createClaimScenario(server);

    await postTransition(scenario, { status: "rejected", note: "Flood is not covered" });

    expect((await getDriverClaim(scenario)).rejectionReason).toBe("Flood is not covered");
  });

  it("releases a future slot", async () => {
    const slot = await createSurveySlot(server);
    const scenario = await createClaimScenario(server, { surveySlotId: slot.id });

    await postTransition(scenario, { status: "rejected", note: "Not covered" });

    expect(await getBookedCount(slot.id)).toBe(0);
    expect((await getDriverClaim(scenario)).survey).toBeNull();
  });

  it("keeps a past slot", async () => {
    const slot = await createSurveySlot(server, { daysAhead: -1 });
    const scenario = await createClaimScenario(server, { surveySlotId: slot.id });

    await postTransition(scenario, { status: "rejected", note: "Not covered" });

    expect(await getBookedCount(slot.id)).toBe(1);
  });
});

describe("repair", () => {
  it("needs a workshop", async () => {
    const scenario = await createClaimScenario(server, { status: "approved" });

    const response = await postTransition(scenario, { status: "in_repair" });

    expect(response.body.errors).toMatchObject([{ field: "workshopId" }]);
  });

  it.each([{ kind: "branch" }, { isArchived: true }])("refuses a location with %j", async (values) => {
    const scenario = await createClaimScenario(server, { status: "approved" });
    const location = await createWorkshop(values);

    const response = await postTransition(scenario, { status: "in_repair", workshopId: location.id });

    expect(response.body).toMatchObject({ status: 422, code: "invalid_workshop" });
  });

  it("refuses an estimate in the past", async () => {
    const scenario = await createClaimScenario(server, { status: "approved" });
    const { id: workshopId } = await createWorkshop();

    const response = await postTransition(scenario, { status: "in_repair", workshopId, repairEta: getDateAhead(-1) });

    expect(response.body).toMatchObject({ status: 422, code: "past_date" });
  });

  it("shows the driver an updated workshop and estimate, with an event", async () => {
    const scenario = await createClaimScenario(server, { status: "in_repair" });
    const { id: workshopId } = await createWorkshop({ name: "Prima Body Repair" });
    const repairEta = getDateAhead(5);

    await putRepair(scenario, { workshopId, repairEta });

    const claim = await getDriverClaim(scenario);
    expect(claim).toMatchObject({ workshop: { name: "Prima Body Repair" }, repairEta });
    expect(claim.events.at(-1).kind).toBe("repair_updated");
  });

  it("refuses an update that is based on an older version", async () => {
    const scenario = await createClaimScenario(server, { status: "in_repair" });
    const { id: workshopId } = await createWorkshop();
    await putRepair(scenario, { workshopId, repairEta: getDateAhead(5) });

    const response = await putRepair(scenario, { workshopId, repairEta: getDateAhead(9) });

    expect(response.body).toMatchObject({ status: 409, code: "claim_changed" });
  });

  it("refuses an update to a claim that is not in repair", async () => {
    const scenario = await createClaimScenario(server, { status: "approved" });

    const response = await putRepair(scenario, { workshopId: (await createWorkshop()).id });

    expect(response.body).toMatchObject({ status: 409, code: "invalid_transition" });
  });
});
