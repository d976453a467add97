import { getIncidentTimeZone, getZonedDateTime } from "./incidentTime";

it.each([
  [420, "WIB"],
  [480, "WITA"],
  [540, "WIT"],
  [0, "WIB"],
  [330, "WIB"],
])("maps a phone offset of %i minutes to %s", (utcOffsetMinutes, expected) => {
  expect(getIncidentTimeZone(utcOffsetMinutes)).toBe(expected);
});

it("counts 00:30 WIT on 1 January as 1 January", () => {
  expect(getZonedDateTime(new Date("2026-12-31T15:30:00Z"), "WIT")).toEqual({ date: "2027-01-01", time: "00:30" });
});
