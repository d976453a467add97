import type { ApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { createClaimDraft, type ClaimDraft, type DraftPhoto } from "@/lib/domain/claimDraft";
import { createClaimDraftStore } from "@/lib/stores/claimDrafts";
import { createClaimOutbox } from "./claimOutbox";

const buildPhoto = (id: string, uploadState: DraftPhoto["uploadState"]): DraftPhoto => ({
  id,
  fileName: `${id}.jpg`,
  prompt: "other",
  uploadState,
});

const queuedDraft: ClaimDraft = {
  ...createClaimDraft("claim-1", new Date("2027-01-02T10:00:00+07:00")),
  state: "queued",
  policyId: "policy-1",
  type: "collision",
  incidentDate: "2027-01-02",
  incidentTime: "09:30",
  position: { lat: -6.26, lng: 106.81, accuracyMeters: null },
  description: "Hit from behind.",
  photos: [buildPhoto("first", "uploaded"), buildPhoto("second", "pending")],
};

function setUpOutbox() {
  const photos = { uploadPhoto: jest.fn().mockResolvedValue(undefined), deletePhoto: jest.fn() };
  const postReport = jest.fn().mockResolvedValue({ data: { id: queuedDraft.id, survey: null } });
  const store = createClaimDraftStore(
    { getItem: async () => JSON.stringify([queuedDraft]), setItem: async () => undefined },
    photos,
  );
  const outbox = createClaimOutbox({ store, photos, api: { POST: postReport } as unknown as ApiClient });

  async function runOutbox(durationMs = 0) {
    await store.getState().loadDrafts();
    const stop = outbox.start({ onSent: jest.fn(), onRefused: jest.fn() });
    await jest.advanceTimersByTimeAsync(durationMs);
    stop();
    return store.getState().drafts;
  }

  const listUploadedIds = () => photos.uploadPhoto.mock.calls.map(([{ id }]) => id);
  return { photos, postReport, runOutbox, listUploadedIds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("continues from the photos already uploaded", async () => {
  const { runOutbox, listUploadedIds } = setUpOutbox();

  await runOutbox();

  expect(listUploadedIds()).toEqual(["second"]);
});

it("retries by itself after a timeout, with the same report", async () => {
  const { postReport, runOutbox } = setUpOutbox();
  postReport.mockRejectedValueOnce(new ApiError(0, "timeout"));

  expect(await runOutbox(1000)).toEqual([]);
  expect(postReport.mock.calls[1]).toEqual(postReport.mock.calls[0]);
});

it("uploads a photo again after it expired on the server", async () => {
  const { postReport, runOutbox, listUploadedIds } = setUpOutbox();
  postReport.mockRejectedValueOnce(
    new ApiError(422, "photo_missing", [{ field: "first", code: "photo_missing", message: "" }]),
  );

  await runOutbox(1000);

  expect(listUploadedIds()).toEqual(["second", "first"]);
});

it("keeps the report and its files while the server cannot store photos", async () => {
  const { photos, runOutbox } = setUpOutbox();
  photos.uploadPhoto.mockRejectedValue(new ApiError(503, "photo_storage_unavailable"));

  expect(await runOutbox(5000)).toEqual([queuedDraft]);
  expect(photos.deletePhoto).not.toHaveBeenCalled();
});

it("keeps the report locked after a 403 that did not come from the server", async () => {
  const { postReport, runOutbox } = setUpOutbox();
  postReport.mockRejectedValue(new ApiError(403, "internal_error"));

  expect(await runOutbox()).toMatchObject([{ state: "posted" }]);
});

it("reopens the draft at its photos when a file is gone", async () => {
  const { photos, runOutbox } = setUpOutbox();
  photos.uploadPhoto.mockRejectedValue(new ApiError(410, "photo_file_missing"));

  expect(await runOutbox()).toMatchObject([{ state: "editing", step: "photos", refusalCode: "photo_refused" }]);
});

it("reopens the draft at its policy when the policy was unlinked", async () => {
  const { postReport, runOutbox } = setUpOutbox();
  postReport.mockRejectedValue(new ApiError(404, "not_found"));

  expect(await runOutbox()).toMatchObject([{ state: "editing", step: "policy", refusalCode: "policy_unlinked" }]);
});
