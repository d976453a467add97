import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { claimEvents, claimPhotos, claims } from "../src/features/claims/tables";
import { notifications } from "../src/features/notifications/tables";
import { policies } from "../src/features/policies/tables";
import { buildClaimReport, createPhoto, createPolicyholder, createSurveySlot, getBookedCount } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

type Policyholder = Awaited<ReturnType<typeof createPolicyholder>>;

const postReport = (driver: Policyholder, report: object) => server.requestAs(driver).post("/claims").send(report);

async function submitClaim(driver: Policyholder, values: object = {}) {
  return postReport(driver, await buildClaimReport(server, driver, values));
}

async function getStoredClaim(id: string) {
  const [claim] = await server.db.select().from(claims).where(eq(claims.id, id));
  return claim;
}

describe("submitting a claim", () => {
  it("books the chosen slot and returns a priority claim", async () => {
    const slot = await createSurveySlot(server);

    const response = await submitClaim(await createPolicyholder(server), { surveySlotId: slot.id });

    expect(response.body).toMatchObject({
      claimNumber: expect.stringMatching(/^CLM-\d{4}-\d{6}$/),
      status: "survey_scheduled",
      viaApp: true,
      survey: { start: slot.start.toISOString(), location: { name: "Branch Kemang" } },
    });
    expect(await getBookedCount(server, slot.id)).toBe(1);
  });

  it("records both events of a booked claim and alerts once", async () => {
    const driver = await createPolicyholder(server);

    const { body } = await submitClaim(driver, { surveySlotId: (await createSurveySlot(server)).id });

    const events = await server.db.select().from(claimEvents).where(eq(claimEvents.claimId, body.id));
    const pushes = await server.db.select().from(notifications).where(eq(notifications.userId, driver.id));
    expect(events.map(({ status }) => status)).toEqual(["submitted", "survey_scheduled"]);
    expect(pushes.filter(({ isSilent }) => !isSilent)).toHaveLength(1);
  });

  it("accepts a claim without a slot as submitted", async () => {
    const response = await submitClaim(await createPolicyholder(server));

    expect(response.body).toMatchObject({ status: "submitted", survey: null });
  });

  it.each([
    ["full", { capacity: 1, booked: 1 }],
    ["cancelled", { isCancelled: true }],
    ["15 days ahead", { daysAhead: 15 }],
  ])("accepts a claim as submitted when its slot is %s", async (_, slotValues) => {
    const slot = await createSurveySlot(server, slotValues);

    const response = await submitClaim(await createPolicyholder(server), { surveySlotId: slot.id });

    expect(response.body).toMatchObject({ status: "submitted", survey: null });
  });

  it("books 3 of 50 parallel claims for 3 seats, and accepts the rest", async () => {
    const slot = await createSurveySlot(server, { capacity: 3 });
    const drivers = await Promise.all(Array.from({ length: 50 }, () => createPolicyholder(server)));
    const reports = await Promise.all(
      drivers.map((driver) => buildClaimReport(server, driver, { surveySlotId: slot.id })),
    );

    const responses = await Promise.all(drivers.map((driver, index) => postReport(driver, reports[index])));

    expect(responses.filter(({ body }) => body.status === "survey_scheduled")).toHaveLength(3);
    expect(responses.filter(({ body }) => body.status === "submitted")).toHaveLength(47);
    expect(await getBookedCount(server, slot.id)).toBe(3);
  });

  it("stores the claimant and the terms of the covering period", async () => {
    const driver = await createPolicyholder(server, { deductible: 500_000, extensions: ["flood"] });

    const { body } = await submitClaim(driver);

    expect(await getStoredClaim(body.id)).toMatchObject({
      claimantEmail: driver.email,
      policyNumber: driver.policy.policyNumber,
      deductible: 500_000,
      extensions: ["flood"],
    });
  });

  it("normalizes the other party's phone and keeps a partial plate", async () => {
    const otherParty = { otherPartyPhone: "0812-3456-7890", otherPartyPlate: "B 12?? XY" };

    const { body } = await submitClaim(await createPolicyholder(server), otherParty);

    expect(await getStoredClaim(body.id)).toMatchObject({ ...otherParty, otherPartyPhone: "+6281234567890" });
  });

  it("answers another user's policy with 404", async () => {
    const { policy } = await createPolicyholder(server);

    const response = await submitClaim(await createPolicyholder(server), { policyId: policy.id });

    expect(response.status).toBe(404);
  });
});

describe("the incident time", () => {
  it.each([
    ["the first covered day", "2026-01-01T00:00:00+07:00", 201],
    ["the last covered day, reported two days later", "2026-12-31T23:59:00+07:00", 201],
    ["the day before the period", "2025-12-31T23:59:00+07:00", 422],
    ["the day after the period", "2027-01-01T00:00:00+07:00", 422],
  ])("answers an incident on %s (%s) with %i", async (_, incidentAt, expectedStatus) => {
    server.clock.setTime("2027-01-02T10:00:00+07:00");
    const driver = await createPolicyholder(server, { startDate: "2026-01-01", endDate: "2026-12-31" });

    expect((await submitClaim(driver, { incidentAt })).status).toBe(expectedStatus);
  });

  it("counts 00:30 WIT on 1 January as 1 January, after a policy that ended on 31 December", async () => {
    server.clock.setTime("2027-01-02T10:00:00+07:00");
    const driver = await createPolicyholder(server, { endDate: "2026-12-31" });

    const response = await submitClaim(driver, { incidentAt: "2027-01-01T00:30:00+09:00" });

    expect(response.body).toMatchObject({ code: "policy_not_active", detail: "Policy not active on incident date." });
  });

  it("counts 00:30 WIT on 1 January as 1 January, inside a policy that starts that day", async () => {
    server.clock.setTime("2027-01-02T10:00:00+07:00");
    const driver = await createPolicyholder(server, { startDate: "2027-01-01" });

    const { body } = await submitClaim(driver, { incidentAt: "2027-01-01T00:30:00+09:00" });

    expect(await getStoredClaim(body.id)).toMatchObject({ incidentDate: "2027-01-01", incidentTimeZone: "WIT" });
  });

  it.each([
    ["2027-01-02T10:30:00+07:00", "future_incident"],
    ["2027-01-01T10:00:00Z", "unsupported_offset"],
  ])("refuses %s with %s", async (incidentAt, code) => {
    server.clock.setTime("2027-01-02T10:00:00+07:00");

    const response = await submitClaim(await createPolicyholder(server), { incidentAt });

    expect(response.body).toMatchObject({ status: 422, code });
  });

  it.each([
    ["2027-01-06T23:50:00+07:00", false],
    ["2027-01-07T00:10:00+07:00", true],
  ])("stores a 1 January incident reported at %s with isLateNotice=%s", async (now, isLateNotice) => {
    server.clock.setTime(now);

    const { body } = await submitClaim(await createPolicyholder(server), { incidentAt: "2027-01-01T08:00:00+07:00" });

    expect(await getStoredClaim(body.id)).toMatchObject({ isLateNotice });
  });

  it("gives the app the configured notice period", async () => {
    const response = await server.requestAs(await createPolicyholder(server)).get("/claim-settings");

    expect(response.body).toEqual({ noticeDayCount: server.config.CLAIM_NOTICE_DAYS });
  });
});

describe("the photos", () => {
  it("keeps their order and prompts", async () => {
    const driver = await createPolicyholder(server);
    const photos = [
      { id: await createPhoto(server, driver.id), prompt: "scene" },
      { id: await createPhoto(server, driver.id), prompt: "plate" },
    ];

    const { body } = await submitClaim(driver, { photos });

    const stored = await server.db
      .select({ id: claimPhotos.photoId, prompt: claimPhotos.prompt })
      .from(claimPhotos)
      .where(eq(claimPhotos.claimId, body.id))
      .orderBy(claimPhotos.sortIndex);
    expect(stored).toEqual(photos);
  });

  it.each([0, 11])("refuses %i photos", async (photoCount) => {
    const photos = Array.from({ length: photoCount }, () => ({ id: randomUUID(), prompt: "other" }));

    const response = await submitClaim(await createPolicyholder(server), { photos });

    expect(response.body).toMatchObject({ code: "validation_failed", errors: [{ field: "photos" }] });
  });

  it("names a photo that the driver has not uploaded, and books nothing", async () => {
    const slot = await createSurveySlot(server);
    const id = await createPhoto(server, (await createPolicyholder(server)).id);

    const response = await submitClaim(await createPolicyholder(server), {
      photos: [{ id, prompt: "other" }],
      surveySlotId: slot.id,
    });

    expect(response.body).toMatchObject({ code: "photo_missing", errors: [{ field: id }] });
    expect(await getBookedCount(server, slot.id)).toBe(0);
  });
});

describe("a repeated submission", () => {
  it("gives one claim and one booking for parallel requests", async () => {
    const driver = await createPolicyholder(server);
    const slot = await createSurveySlot(server);
    const report = await buildClaimReport(server, driver, { surveySlotId: slot.id });

    const responses = await Promise.all(Array.from({ length: 5 }, () => postReport(driver, report)));

    expect(responses.map(({ body }) => body)).toEqual(Array(5).fill(responses[0].body));
    expect(await getBookedCount(server, slot.id)).toBe(1);
  });

  it("returns the first result after the policy is unlinked", async () => {
    const driver = await createPolicyholder(server);
    const report = await buildClaimReport(server, driver);
    const firstResponse = await postReport(driver, report);
    await server.db.update(policies).set({ userId: null }).where(eq(policies.id, driver.policy.id));

    expect((await postReport(driver, report)).body).toEqual(firstResponse.body);
  });

  it("answers the same ID with other content with 409", async () => {
    const driver = await createPolicyholder(server);
    const report = await buildClaimReport(server, driver);
    await postReport(driver, report);

    expect((await postReport(driver, { ...report, type: "flood" })).status).toBe(409);
  });

  it("answers the same report from another user with 409", async () => {
    const driver = await createPolicyholder(server);
    const report = await buildClaimReport(server, driver);
    await postReport(driver, report);

    expect((await postReport(await createPolicyholder(server), report)).status).toBe(409);
  });
});
