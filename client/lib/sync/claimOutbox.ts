import { readData, type ApiClient } from "@/lib/api/client";
import { ApiError, hasErrorCode, isRetryableError } from "@/lib/api/errors";
import { buildClaimReport, getRefusalStep, type ClaimDraft, type DraftPhoto } from "@/lib/domain/claimDraft";
import type { AccountPhotos } from "@/lib/session/accountPhotos";
import type { ClaimDraftStore, SentClaim } from "@/lib/stores/claimDrafts";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface ClaimOutboxListener {
  onSent(sentClaim: SentClaim): void;
  onRefused(draftId: string): void;
}

export interface ClaimOutbox {
  /** Sends until the returned function is called. It runs while the phone is online. */
  start(listener: ClaimOutboxListener): () => void;
  /** Uploads pending photos and sends queued reports, without waiting for the next retry. */
  flush(): Promise<void>;
}

interface ClaimOutboxDependencies {
  store: ClaimDraftStore;
  api: ApiClient;
  photos: Pick<AccountPhotos, "uploadPhoto">;
}

/** A response that is not our server's, such as a Wi-Fi sign-in page, says nothing about the report. */
function isRefusal(error: unknown): error is ApiError {
  return !isRetryableError(error) && !hasErrorCode(error, "internal_error");
}

/** Makes one request at a time, so that a weak connection finishes each photo before it starts the next. */
export function createClaimOutbox({ store, api, photos }: ClaimOutboxDependencies): ClaimOutbox {
  const { updateDraft, updatePhotos, removeDraft } = store.getState();
  let listener: ClaimOutboxListener | undefined;
  let isFlushing = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setUploadState(draftId: string, photoIds: string[], uploadState: DraftPhoto["uploadState"]): Promise<void> {
    return updatePhotos(draftId, (draftPhotos) =>
      draftPhotos.map((photo) => (photoIds.includes(photo.id) ? { ...photo, uploadState } : photo)),
    );
  }

  async function uploadPhoto(draftId: string, photo: DraftPhoto): Promise<void> {
    const reportProgress = (fraction: number): void =>
      store.setState({ activeUpload: { photoId: photo.id, fraction } });
    reportProgress(0);
    try {
      await photos.uploadPhoto(photo, reportProgress);
      await setUploadState(draftId, [photo.id], "uploaded");
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await setUploadState(draftId, [photo.id], "refused");
    } finally {
      store.setState({ activeUpload: null });
    }
  }

  async function reopenDraft(draftId: string, refusalCode: string, changes?: Partial<ClaimDraft>): Promise<void> {
    await updateDraft(draftId, { ...changes, state: "editing", step: getRefusalStep(refusalCode), refusalCode });
    listener?.onRefused(draftId);
  }

  async function postReport(draft: ClaimDraft): Promise<void> {
    await updateDraft(draft.id, { state: "posted" });
    try {
      const receipt = await readData(api.POST("/claims", { body: buildClaimReport(draft) }));
      const sentClaim = { receipt, isSlotLost: draft.survey !== undefined && receipt.survey === null };
      store.setState(({ sentClaims }) => ({ sentClaims: { ...sentClaims, [draft.id]: sentClaim } }));
      await removeDraft(draft.id);
      listener?.onSent(sentClaim);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code === "not_found") return reopenDraft(draft.id, "policy_unlinked", { policyId: undefined });
      if (error.code !== "photo_missing") return reopenDraft(draft.id, error.code);
      // Unattached uploads expire on the server. The retry uploads them again.
      await setUploadState(
        draft.id,
        error.fieldErrors.map(({ field }) => field),
        "pending",
      );
      throw error;
    }
  }

  /** Submitted reports come before the photos of drafts. */
  function findNextTask(): (() => Promise<void>) | undefined {
    const { drafts } = store.getState();
    const isPending = ({ uploadState }: DraftPhoto): boolean => uploadState === "pending";
    const draft =
      drafts.find(({ state }) => state !== "editing") ?? drafts.find((candidate) => candidate.photos.some(isPending));
    if (!draft) return undefined;

    const pendingPhoto = draft.photos.find(isPending);
    if (pendingPhoto) return () => uploadPhoto(draft.id, pendingPhoto);
    if (draft.photos.some(({ uploadState }) => uploadState === "refused"))
      return () => reopenDraft(draft.id, "photo_refused");
    return () => postReport(draft);
  }

  async function flush(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      for (let runTask = findNextTask(); runTask && listener; runTask = findNextTask()) {
        await runTask();
        store.setState({ sendErrorCode: null });
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch (error) {
      store.setState({ sendErrorCode: error instanceof ApiError ? error.code : "internal_error" });
      if (listener) retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isFlushing = false;
    }
  }

  function start(newListener: ClaimOutboxListener): () => void {
    listener = newListener;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    store.setState({ sendErrorCode: null });
    void flush();
    return () => {
      listener = undefined;
      clearTimeout(retryTimer);
    };
  }

  return { start, flush };
}
