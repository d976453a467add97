import type { Schemas } from "@/lib/api/types";
import { findCoveringPeriod, listCoverageWarnings } from "./claimCoverage";
import type { IncidentType } from "./claimDraft";

const period: Schemas["PolicyPeriod"] = {
  id: "period-1",
  startDate: "2026-01-01",
  endDate: "2026-12-31",
  coverage: "comprehensive",
  sumInsured: 200_000_000,
  deductible: 300_000,
  extensions: [],
};

it.each([
  ["2025-12-31", false],
  ["2026-01-01", true],
  ["2026-12-31", true],
  ["2027-01-01", false],
])("finds a period for %s: %s", (date, expected) => {
  expect(findCoveringPeriod([period], date) !== undefined).toBe(expected);
});

it.each<[IncidentType, Partial<typeof period>, string[]]>([
  ["collision", {}, []],
  ["flood", {}, ["noFloodExtension"]],
  ["flood", { extensions: ["flood"] }, []],
  ["collision", { coverage: "total_loss_only" }, ["totalLossOnly"]],
  ["theft", { coverage: "total_loss_only" }, []],
])("warns about %s under %j with %j", (type, terms, expected) => {
  expect(listCoverageWarnings({ ...period, ...terms }, type)).toEqual(expected);
});
