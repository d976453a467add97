import { describe, expect, it } from "vitest";
import { createClaim, createDriver, createStaff, createSurveySlot, getBookedCount } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const HOUR_MS = 3_600_000;

async function createBooker(values: Omit<Parameters<typeof createClaim>[1], "userId"> = {}) {
  const driver = await createDriver(server);
  const claim = await createClaim(server, { userId: driver.id, ...values });
  const bookSlot = (surveySlotId: string) =>
    server.requestAs(driver).put(`/claims/${claim.id}/survey`).send({ surveySlotId });
  const rebookAsStaff = async (surveySlotId: string, version = claim.version) =>
    server
      .requestAs(await createStaff(server))
      .put(`/staff/claims/${claim.id}/survey`)
      .send({ surveySlotId, version });
  return { claim, bookSlot, rebookAsStaff };
}

describe("a driver's booking", () => {
  it("moves a submitted claim to survey_scheduled", async () => {
    const { bookSlot } = await createBooker();

    const response = await bookSlot((await createSurveySlot(server)).id);

    expect(response.body.status).toBe("survey_scheduled");
  });

  it("books 3 of 50 parallel requests for 3 seats", async () => {
    const slot = await createSurveySlot(server, { capacity: 3 });
    const bookers = await Promise.all(Array.from({ length: 50 }, () => createBooker()));

    const responses = await Promise.all(bookers.map(({ bookSlot }) => bookSlot(slot.id)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(responses.filter(({ body }) => body.code === "slot_unavailable")).toHaveLength(47);
    expect(await getBookedCount(server, slot.id)).toBe(3);
  });

  it("takes one seat when it is repeated", async () => {
    const slot = await createSurveySlot(server);
    const { bookSlot } = await createBooker();

    const responses = await Promise.all([bookSlot(slot.id), bookSlot(slot.id)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await getBookedCount(server, slot.id)).toBe(1);
  });

  it("is refused after the survey", async () => {
    const { bookSlot } = await createBooker({ status: "surveyed" });

    expect((await bookSlot((await createSurveySlot(server)).id)).body.code).toBe("survey_not_bookable");
  });

  it("answers another user's claim with 404", async () => {
    const { claim } = await createBooker();
    const surveySlotId = (await createSurveySlot(server)).id;

    const response = await server
      .requestAs(await createDriver(server))
      .put(`/claims/${claim.id}/survey`)
      .send({ surveySlotId });

    expect(response.status).toBe(404);
  });
});

describe("a driver's rescheduling", () => {
  it("moves the seat to the new slot", async () => {
    const [oldSlot, newSlot] = [await createSurveySlot(server), await createSurveySlot(server)];
    const { bookSlot } = await createBooker({ surveySlotId: oldSlot.id });

    await bookSlot(newSlot.id);

    expect([await getBookedCount(server, oldSlot.id), await getBookedCount(server, newSlot.id)]).toEqual([0, 1]);
  });

  it("keeps the old booking when the new slot is full", async () => {
    const oldSlot = await createSurveySlot(server);
    const { bookSlot } = await createBooker({ surveySlotId: oldSlot.id });

    const response = await bookSlot((await createSurveySlot(server, { capacity: 1, booked: 1 })).id);

    expect(response.body.code).toBe("slot_unavailable");
    expect(await getBookedCount(server, oldSlot.id)).toBe(1);
  });

  it.each([
    [24.1, 200],
    [23.9, 409],
  ])("answers %d hours before the survey with %i", async (hoursBefore, expectedStatus) => {
    const oldSlot = await createSurveySlot(server);
    const newSlot = await createSurveySlot(server, { daysAhead: 7 });
    const { bookSlot } = await createBooker({ surveySlotId: oldSlot.id });
    server.clock.setTime(new Date(oldSlot.start.getTime() - hoursBefore * HOUR_MS));

    expect((await bookSlot(newSlot.id)).status).toBe(expectedStatus);
  });

  it("lets two drivers exchange slots in parallel", async () => {
    const slots = [await createSurveySlot(server), await createSurveySlot(server)];
    const bookers = await Promise.all(slots.map(({ id }) => createBooker({ surveySlotId: id })));

    const responses = await Promise.all([bookers[0].bookSlot(slots[1].id), bookers[1].bookSlot(slots[0].id)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});

describe("staff rebooking", () => {
  it("moves a missed survey to later the same day", async () => {
    const missedSlot = await createSurveySlot(server);
    const laterSlot = await createSurveySlot(server, { start: new Date(missedSlot.start.getTime() + 4 * HOUR_MS) });
    const { rebookAsStaff } = await createBooker({ surveySlotId: missedSlot.id });
    server.clock.setTime(new Date(missedSlot.start.getTime() + HOUR_MS));

    const response = await rebookAsStaff(laterSlot.id);

    expect(response.body.survey.start).toBe(laterSlot.start.toISOString());
  });

  it("refuses a slot that has started", async () => {
    const { rebookAsStaff } = await createBooker();

    const response = await rebookAsStaff((await createSurveySlot(server, { daysAhead: -1 })).id);

    expect(response.body.code).toBe("slot_unavailable");
  });

  it("reports a conflict when the claim changed meanwhile", async () => {
    const { bookSlot, rebookAsStaff } = await createBooker();
    await bookSlot((await createSurveySlot(server)).id);

    const response = await rebookAsStaff((await createSurveySlot(server)).id);

    expect(response.body).toMatchObject({ status: 409, code: "claim_changed" });
  });
});
