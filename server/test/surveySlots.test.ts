import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { claims } from "../src/features/claims/tables";
import { notifications } from "../src/features/notifications/tables";
import { surveySlots } from "../src/features/surveySlots/tables";
import {
  createClaim,
  createDriver,
  createInsurerLocation,
  createStaff,
  createSurveySlot,
  getBookedCount,
} from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

// 23:30 on Monday 11 January in WIB, and already 12 January in WIT.
const NOW = "2027-01-11T23:30:00+07:00";

beforeEach(async () => {
  server.clock.setTime(NOW);
  await server.db.update(surveySlots).set({ isCancelled: true });
});

async function requestAsStaff(method: "get" | "post" | "put" | "delete", path: string, body?: object) {
  const staffClient = server.requestAs(await createStaff(server));
  return staffClient[method](path).send(body);
}

async function getAvailability(query: object = {}) {
  const driver = await createDriver(server);
  return (await server.requestAs(driver).get("/survey-slots").query(query)).body;
}

describe("the slots offered to a driver", () => {
  it.each([
    ["WIB", "2027-01-11T23:45:00+07:00", 0],
    ["WIB", "2027-01-12T08:00:00+07:00", 1],
    ["WIB", "2027-01-25T23:00:00+07:00", 1],
    ["WIB", "2027-01-26T00:00:00+07:00", 0],
    ["WIT", "2027-01-12T10:00:00+09:00", 0],
    ["WIT", "2027-01-26T10:00:00+09:00", 1],
  ] as const)("in %s offers a slot at %s %i times", async (timeZone, start, expectedCount) => {
    const location = await createInsurerLocation(server, { timeZone });
    await createSurveySlot(server, { locationId: location.id, start: new Date(start) });

    expect((await getAvailability()).slots).toHaveLength(expectedCount);
  });

  it("leaves out full slots and archived locations", async () => {
    await createSurveySlot(server, { capacity: 1, booked: 1 });
    await createSurveySlot(server, { locationId: (await createInsurerLocation(server, { isArchived: true })).id });

    expect(await getAvailability()).toEqual({ locations: [], locationId: null, slots: [] });
  });

  it("starts with the nearest location", async () => {
    await createSurveySlot(server);
    const bandung = await createInsurerLocation(server, { name: "Branch Bandung", lat: -6.92, lng: 107.61 });
    const slot = await createSurveySlot(server, { locationId: bandung.id, booked: 1 });

    expect(await getAvailability({ lat: -6.9, lng: 107.6 })).toMatchObject({
      locations: [{ name: "Branch Bandung" }, { name: "Branch Kemang" }],
      slots: [{ id: slot.id, freeSeatCount: 2 }],
    });
  });

  it("starts with the location nearest to a claim's incident", async () => {
    await createSurveySlot(server);
    const denpasar = await createInsurerLocation(server, { name: "Branch Denpasar", lat: -8.67, lng: 115.2 });
    await createSurveySlot(server, { locationId: denpasar.id });
    const driver = await createDriver(server);
    const claim = await createClaim(server, { userId: driver.id, lat: -6.2, lng: 106.8 });

    const response = await server.requestAs(driver).get("/survey-slots").query({ claimId: claim.id });

    expect(response.body.locations[0].name).toBe("Branch Kemang");
  });

  it("leaves out the slot that a claim has booked", async () => {
    const driver = await createDriver(server);
    const claim = await createClaim(server, { userId: driver.id, surveySlotId: (await createSurveySlot(server)).id });

    const response = await server.requestAs(driver).get("/survey-slots").query({ claimId: claim.id });

    expect(response.body.slots).toEqual([]);
  });

  it("answers another user's claim with 404", async () => {
    const claim = await createClaim(server, { userId: (await createDriver(server)).id });

    expect((await getAvailability({ claimId: claim.id })).status).toBe(404);
  });

  it("lists the requested location", async () => {
    await createSurveySlot(server);
    const slot = await createSurveySlot(server, {
      locationId: (await createInsurerLocation(server, { name: "Z" })).id,
    });

    expect((await getAvailability({ locationId: slot.locationId })).slots).toMatchObject([{ id: slot.id }]);
  });
});

describe("creating slots in bulk", () => {
  async function buildBatch(values: object = {}) {
    const { id: locationId } = await createInsurerLocation(server, { timeZone: "WITA" });
    const schedule = { weekdays: [1, 3], times: ["09:00", "13:30"], capacity: 2 };
    return { locationId, startDate: "2027-01-13", endDate: "2027-01-18", ...schedule, ...values };
  }

  it("adds each time on each chosen weekday, in the location's time zone", async () => {
    await requestAsStaff("post", "/staff/survey-slots", await buildBatch());

    expect((await getAvailability()).slots.map(({ start }: { start: string }) => start)).toEqual([
      "2027-01-13T01:00:00.000Z",
      "2027-01-13T05:30:00.000Z",
      "2027-01-18T01:00:00.000Z",
      "2027-01-18T05:30:00.000Z",
    ]);
  });

  it("skips slots that exist", async () => {
    const batch = await buildBatch();
    await requestAsStaff("post", "/staff/survey-slots", batch);

    const response = await requestAsStaff("post", "/staff/survey-slots", { ...batch, endDate: "2027-01-20" });

    expect(response.body).toEqual({ createdCount: 2, skippedCount: 4 });
  });

  it.each([
    [{ endDate: "2027-01-12" }, "invalid_date_range"],
    [{ endDate: "2028-01-12" }, "invalid_date_range"],
    [{ startDate: "not a date" }, "invalid_value"],
    [{ startDate: "2027-01-01", endDate: "2027-01-10" }, "no_future_slot"],
    [{ locationId: "00000000-0000-4000-8000-000000000000" }, "unknown_location"],
  ])("refuses %j with %s", async (values, code) => {
    const response = await requestAsStaff("post", "/staff/survey-slots", await buildBatch(values));

    expect(response.body.errors[0].code).toBe(code);
  });
});

describe("a booked slot", () => {
  async function createBookedSlot() {
    const slot = await createSurveySlot(server);
    const driver = await createDriver(server);
    return { slot, driver, claim: await createClaim(server, { userId: driver.id, surveySlotId: slot.id }) };
  }

  it("lists its bookings with their priority mark", async () => {
    const { slot, claim } = await createBookedSlot();

    const response = await requestAsStaff("get", `/staff/survey-slots?date=2027-01-14&locationId=${slot.locationId}`);

    expect(response.body.items).toMatchObject([{ booked: 1, bookings: [{ claimId: claim.id, viaApp: true }] }]);
  });

  it("counts in its day's total", async () => {
    await createBookedSlot();

    const response = await requestAsStaff("get", "/staff/survey-days?date=2027-01-11");

    expect(response.body[3]).toEqual({ date: "2027-01-14", capacity: 3, booked: 1 });
  });

  it("returns its claims to submitted when it is cancelled", async () => {
    const { slot, claim } = await createBookedSlot();

    await requestAsStaff("put", `/staff/survey-slots/${slot.id}/cancellation`);

    const [storedClaim] = await server.db.select().from(claims).where(eq(claims.id, claim.id));
    expect(storedClaim).toMatchObject({ status: "submitted", surveySlotId: null });
    expect(await getBookedCount(server, slot.id)).toBe(0);
  });

  it("alerts its drivers when it is cancelled", async () => {
    const { slot, driver } = await createBookedSlot();

    await requestAsStaff("put", `/staff/survey-slots/${slot.id}/cancellation`);

    const pushes = await server.db.select().from(notifications).where(eq(notifications.userId, driver.id));
    expect(pushes.filter(({ isSilent }) => !isSilent)).toMatchObject([{ body: expect.stringContaining("cancel") }]);
  });
});

describe("cancellation", () => {
  it("is refused for a slot that has started", async () => {
    const slot = await createSurveySlot(server, { daysAhead: 0 });

    expect((await requestAsStaff("put", `/staff/survey-slots/${slot.id}/cancellation`)).body.code).toBe("slot_started");
  });

  it("can be undone", async () => {
    const slot = await createSurveySlot(server, { isCancelled: true });

    await requestAsStaff("delete", `/staff/survey-slots/${slot.id}/cancellation`);

    expect((await getAvailability()).slots).toMatchObject([{ id: slot.id }]);
  });
});
