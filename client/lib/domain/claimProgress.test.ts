import type { Schemas } from "@/lib/api/types";
import { buildClaimTimeline, getFilledSegmentCount, selectHomeClaim } from "./claimProgress";

type ClaimStatus = Schemas["ClaimStatus"];

function describeTimeline(statuses: ClaimStatus[]) {
  const events = statuses.map((status, id) => ({ id, status, kind: "status_changed" as const, at: "", note: null }));
  return buildClaimTimeline(events, statuses[statuses.length - 1]).map(({ state, name }) => `${state} ${name}`);
}

describe("getFilledSegmentCount", () => {
  it("fills half a segment for a step that is under way", () => {
    expect(getFilledSegmentCount("in_repair")).toBe(3.5);
  });

  it("tolerates an unknown status", () => {
    expect(getFilledSegmentCount("reopened" as ClaimStatus)).toBeNull();
  });
});

describe("buildClaimTimeline", () => {
  it("marks the latest event as current and adds the remaining steps", () => {
    expect(describeTimeline(["surveyed", "approved"])).toEqual([
      "done surveyed",
      "current approved",
      "upcoming in_repair",
      "upcoming repair_done",
    ]);
  });

  it("ends at a rejection", () => {
    expect(describeTimeline(["submitted", "rejected"])).toEqual(["done submitted", "rejected rejected"]);
  });

  it("has no current or upcoming step once the claim is closed", () => {
    expect(describeTimeline(["approved", "closed"])).toEqual(["done approved", "done closed"]);
  });

  it("lists the survey again after it was cancelled", () => {
    expect(describeTimeline(["submitted", "survey_scheduled", "submitted"])).toContain("upcoming survey_scheduled");
  });
});

describe("selectHomeClaim", () => {
  const closed = { status: "closed", nextActor: "none", unreadMessageCount: 0 } as const;
  const inRepair = { status: "in_repair", nextActor: "workshop", unreadMessageCount: 0 } as const;

  it("prefers a claim that waits for the driver to a newer one", () => {
    const submitted = { status: "submitted", nextActor: "driver", unreadMessageCount: 0 } as const;

    expect(selectHomeClaim([inRepair, submitted])).toBe(submitted);
  });

  it("selects a closed claim that has an unread message", () => {
    const withMessage = { ...closed, unreadMessageCount: 1 };

    expect(selectHomeClaim([inRepair, withMessage])).toBe(withMessage);
  });

  it("selects nothing when every claim is closed", () => {
    expect(selectHomeClaim([closed])).toBeUndefined();
  });
});
