import { buildClaimReport, createClaimDraft, listDraftProblems, listOpenPrompts, type ClaimDraft } from "./claimDraft";

const now = new Date("2027-01-02T10:00:00+07:00");

const completeDraft: ClaimDraft = {
  ...createClaimDraft("claim-1", now),
  policyId: "policy-1",
  type: "collision",
  incidentDate: "2027-01-02",
  incidentTime: "09:30",
  position: { lat: -6.26, lng: 106.81, accuracyMeters: null },
  description: "Hit from behind.",
  photos: [{ id: "photo-1", fileName: "photo-1.jpg", prompt: "plate", uploadState: "pending" }],
};

const listAllProblems = (draft: ClaimDraft) =>
  Object.values(listDraftProblems(draft, { now, isKnownUncovered: false })).flat();

describe("listDraftProblems", () => {
  it("needs neither a survey nor finished uploads", () => {
    expect(listAllProblems(completeDraft)).toEqual([]);
  });

  it.each<[Partial<ClaimDraft>, string]>([
    [{ incidentTime: "10:01" }, "timeInFuture"],
    [{ description: "  " }, "descriptionMissing"],
    [{ position: undefined }, "positionMissing"],
    [{ photos: [] }, "photoMissing"],
  ])("reports %j as %s", (values, expected) => {
    expect(listAllProblems({ ...completeDraft, ...values })).toEqual([expected]);
  });
});

describe("listOpenPrompts", () => {
  it("suggests the photos of a collision that are still missing", () => {
    expect(listOpenPrompts(completeDraft)).toEqual(["whole_car", "close_up", "scene"]);
  });

  it("suggests the parking spot and registration for a theft", () => {
    expect(listOpenPrompts({ ...completeDraft, type: "theft" })).toEqual(["parking_spot", "registration"]);
  });

  it("suggests nothing at 10 photos", () => {
    expect(listOpenPrompts({ ...completeDraft, photos: Array(10).fill(completeDraft.photos[0]) })).toEqual([]);
  });
});

describe("buildClaimReport", () => {
  it("sends the incident time with its zone's offset", () => {
    expect(buildClaimReport({ ...completeDraft, timeZone: "WIT" }).incidentAt).toBe("2027-01-02T09:30:00+09:00");
  });

  it("omits blank optional text", () => {
    expect(buildClaimReport({ ...completeDraft, landmark: " " }).landmark).toBeUndefined();
  });
});
