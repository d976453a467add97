import { getRemainingMinutes, isFixPoor, isRequestStale } from "./roadsideProgress";

const request = { etaAt: "2027-01-10T10:25:00Z", staleAt: "2027-01-10T10:10:00Z" };
const getInstant = (time: string): Date => new Date(`2027-01-10T${time}Z`);

it.each([
  ["10:00:00", 25],
  ["10:13:30", 12],
  ["10:24:59", 1],
  ["10:40:00", 0],
])("at %s, the ETA is %i minutes away", (time, expected) => {
  expect(getRemainingMinutes(request, getInstant(time))).toBe(expected);
});

it("has no countdown without an ETA", () => {
  expect(getRemainingMinutes({ ...request, etaAt: null }, getInstant("10:00:00"))).toBeNull();
});

it.each([
  ["10:10:00", false],
  ["10:10:01", true],
])("at %s, isRequestStale is %s", (time, expected) => {
  expect(isRequestStale(request, getInstant(time))).toBe(expected);
});

it.each([
  [100, false],
  [101, true],
  [null, false],
])("with an accuracy of %s m, isFixPoor is %s", (accuracyMeters, expected) => {
  expect(isFixPoor({ accuracyMeters })).toBe(expected);
});
