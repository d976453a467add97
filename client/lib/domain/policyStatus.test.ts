import type { Schemas } from "@/lib/api/types";
import { summarizePolicyStatus } from "./policyStatus";

function buildPolicy(...years: number[]) {
  const periods = years.map((year) => ({ startDate: `${year}-01-01`, endDate: `${year}-12-31` }));
  return { periods, currentPeriod: periods[0] } as Schemas["Policy"];
}

it.each([
  ["2026-12-31", "upcoming"],
  ["2027-01-01", "active"],
  ["2027-11-30", "active"],
  ["2027-12-01", "expiring"],
  ["2027-12-31", "expiring"],
  ["2028-01-01", "expired"],
])("on %s a policy for 2027 is %s", (today, status) => {
  expect(summarizePolicyStatus(buildPolicy(2027), today).status).toBe(status);
});

it("does not warn about a period that has been renewed", () => {
  expect(summarizePolicyStatus(buildPolicy(2027, 2028), "2027-12-31").status).toBe("active");
});

it("warns when the next period leaves a gap", () => {
  expect(summarizePolicyStatus(buildPolicy(2027, 2029), "2027-12-31").status).toBe("expiring");
});

it("moves to a renewal that began after the policy was cached", () => {
  expect(summarizePolicyStatus(buildPolicy(2027, 2028), "2028-01-01").period.startDate).toBe("2028-01-01");
});
