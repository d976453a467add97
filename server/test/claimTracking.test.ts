import { addMinutes, subHours } from "date-fns";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { handleStartedSurveysJob } from "../src/features/claimProcessing/startedSurveysJob";
import type { ClaimStatus, NextActor } from "../src/features/claims/tables";
import { policies } from "../src/features/policies/tables";
import { createClaim, createClaimScenario, createDriver, createSurveySlot } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

describe("a driver's claims", () => {
  it("are listed newest first, across pages", async () => {
    const { driver, claim: olderClaim } = await createClaimScenario(server);
    server.clock.advanceTime(1000);
    const newerClaim = await createClaim(server, { userId: driver.id });
    const client = server.requestAs(driver);

    const firstPage = (await client.get("/claims").query({ limit: 1 })).body;
    const secondPage = (await client.get("/claims").query({ limit: 1, cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ id: newerClaim.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: olderClaim.id }], nextCursor: null });
  });

  it("stay with the claimant when the policy is relinked", async () => {
    const { driver, claim } = await createClaimScenario(server);
    const newHolder = await createDriver(server);

    await server.db.update(policies).set({ userId: newHolder.id }).where(eq(policies.id, claim.policyId));

    expect((await server.requestAs(driver).get(`/claims/${claim.id}`)).status).toBe(200);
    expect((await server.requestAs(newHolder).get(`/claims/${claim.id}`)).status).toBe(404);
    expect((await server.requestAs(newHolder).get("/claims")).body.items).toEqual([]);
  });

  it("include the survey and the photos", async () => {
    const slot = await createSurveySlot(server);
    const { driver, claim } = await createClaimScenario(server, { surveySlotId: slot.id });

    const response = await server.requestAs(driver).get(`/claims/${claim.id}`);

    expect(response.body).toMatchObject({
      survey: { start: slot.start.toISOString(), location: { name: "Branch Kemang", timeZone: "WIB" } },
      photos: [{ id: claim.photoId }],
    });
  });
});

describe("rescheduling", () => {
  it.each([
    { minuteOffset: -1, canBookSurvey: true },
    { minuteOffset: 1, canBookSurvey: false },
  ])("is $canBookSurvey at $minuteOffset min from the deadline", async ({ minuteOffset, canBookSurvey }) => {
    const slot = await createSurveySlot(server);
    const { driver, claim } = await createClaimScenario(server, { surveySlotId: slot.id });
    const deadline = subHours(slot.start, 24);
    server.clock.setTime(addMinutes(deadline, minuteOffset));

    const response = await server.requestAs(driver).get(`/claims/${claim.id}`);

    expect(response.body).toMatchObject({ canBookSurvey, rescheduleDeadline: deadline.toISOString() });
  });
});

describe("next actor", () => {
  it.each<[ClaimStatus, NextActor]>([
    ["submitted", "driver"],
    ["survey_scheduled", "driver"],
    ["surveyed", "insurer"],
    ["approved", "insurer"],
    ["rejected", "insurer"],
    ["in_repair", "workshop"],
    ["repair_done", "driver"],
    ["closed", "none"],
  ])("of a claim in %s is %s", async (status, nextActor) => {
    const { driver, claim } = await createClaimScenario(server, { status });

    expect((await server.requestAs(driver).get(`/claims/${claim.id}`)).body.nextActor).toBe(nextActor);
  });

  it("becomes the insurer when the survey starts", async () => {
    const slot = await createSurveySlot(server);
    const { driver, claim } = await createClaimScenario(server, { surveySlotId: slot.id });
    server.clock.setTime(slot.start);

    await handleStartedSurveysJob.run(server);

    const response = await server.requestAs(driver).get(`/claims/${claim.id}`);
    expect(response.body).toMatchObject({ nextActor: "insurer", nextAction: "record_survey" });
  });
});

describe("internal notes", () => {
  it("show staff the author", async () => {
    const { staff, claim } = await createClaimScenario(server);

    await server.requestAs(staff).post(`/staff/claims/${claim.id}/notes`).send({ body: "Check the old dent" });

    const response = await server.requestAs(staff).get(`/staff/claims/${claim.id}`);
    expect(response.body.notes).toMatchObject([{ body: "Check the old dent", staffName: staff.name }]);
  });

  it("appear in no driver route", async () => {
    const { driver, staff, claim } = await createClaimScenario(server);
    const { cursor } = (await server.requestAs(driver).get("/notifications")).body;
    await server.requestAs(staff).post(`/staff/claims/${claim.id}/notes`).send({ body: "Check the old dent" });
    const paths = ["/claims", `/claims/${claim.id}`, `/claims/${claim.id}/messages`, `/notifications?cursor=${cursor}`];

    const responses = await Promise.all(paths.map((path) => server.requestAs(driver).get(path).expect(200)));

    expect(responses.map(({ text }) => text).join()).not.toContain("old dent");
  });
});
