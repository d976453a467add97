import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage, LocalPhoto } from "@/lib/adapters/types";
import type { Schemas } from "@/lib/api/types";
import {
  isDraftBlank,
  MAX_CLAIM_PHOTO_COUNT,
  type ClaimDraft,
  type DraftPhoto,
  type PhotoPrompt,
} from "@/lib/domain/claimDraft";
import type { AccountPhotos } from "@/lib/session/accountPhotos";

const STORAGE_KEY = "claimDrafts";

export interface SentClaim {
  receipt: Schemas["ClaimReceipt"];
  /** The driver chose a slot that was gone when the report arrived. */
  isSlotLost: boolean;
}

export interface ClaimDraftState {
  /** Drafts cannot be added until the stored ones are read, because saving would overwrite them. */
  loadState: "loading" | "loaded" | "failed";
  hasSaveFailed: boolean;
  drafts: ClaimDraft[];
  // The next three describe this run of the app, and are not stored.
  activeUpload: { photoId: string; fraction: number } | null;
  /** The code of the error that stopped the last attempt to send. */
  sendErrorCode: string | null;
  sentClaims: Record<string, SentClaim>;

  loadDrafts(): Promise<void>;
  addDraft(draft: ClaimDraft): Promise<void>;
  updateDraft(draftId: string, changes: Partial<ClaimDraft>): Promise<void>;
  updatePhotos(draftId: string, getPhotos: (photos: DraftPhoto[]) => DraftPhoto[]): Promise<void>;
  addPhotos(draftId: string, localPhotos: LocalPhoto[], prompt: PhotoPrompt): Promise<void>;
  removePhoto(draftId: string, photo: DraftPhoto): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
}

export type ClaimDraftStore = StoreApi<ClaimDraftState>;

/** Each change applies at once, and its promise settles when storage has it. */
export function createClaimDraftStore(
  storage: Pick<KeyValueStorage, "getItem" | "setItem">,
  photos: Pick<AccountPhotos, "deletePhoto">,
): ClaimDraftStore {
  return createStore<ClaimDraftState>((set, get) => {
    const findDraft = (draftId: string): ClaimDraft | undefined => get().drafts.find(({ id }) => id === draftId);

    async function saveDrafts(drafts: ClaimDraft[]): Promise<void> {
      set({ drafts });
      const hasSaveFailed = await storage.setItem(STORAGE_KEY, JSON.stringify(drafts)).then(
        () => false,
        () => true,
      );
      if (hasSaveFailed !== get().hasSaveFailed) set({ hasSaveFailed });
    }

    function changeDraft(draftId: string, getChanges: (draft: ClaimDraft) => Partial<ClaimDraft>): Promise<void> {
      return saveDrafts(
        get().drafts.map((draft) => (draft.id === draftId ? { ...draft, ...getChanges(draft) } : draft)),
      );
    }

    return {
      loadState: "loading",
      hasSaveFailed: false,
      drafts: [],
      activeUpload: null,
      sendErrorCode: null,
      sentClaims: {},

      async loadDrafts() {
        try {
          const drafts: ClaimDraft[] = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "[]");
          set({ drafts, loadState: "loaded" });
        } catch {
          set({ loadState: "failed" });
        }
      },
      addDraft: (draft) => saveDrafts([...get().drafts.filter((other) => !isDraftBlank(other)), draft]),
      updateDraft: (draftId, changes) => changeDraft(draftId, () => changes),
      updatePhotos: (draftId, getPhotos) => changeDraft(draftId, (draft) => ({ photos: getPhotos(draft.photos) })),
      async addPhotos(draftId, localPhotos, prompt) {
        // The driver can submit or delete the draft while a large selection is still being resized.
        const draft = findDraft(draftId);
        const freeCount = draft && draft.state !== "posted" ? MAX_CLAIM_PHOTO_COUNT - draft.photos.length : 0;
        const addedPhotos = localPhotos
          .slice(0, freeCount)
          .map((photo): DraftPhoto => ({ ...photo, prompt, uploadState: "pending" }));
        for (const photo of localPhotos.slice(freeCount)) photos.deletePhoto(photo);
        await changeDraft(draftId, (current) => ({
          photos: [...current.photos, ...addedPhotos],
          pendingPhotoPrompt: undefined,
        }));
      },
      async removePhoto(draftId, photo) {
        await get().updatePhotos(draftId, (draftPhotos) => draftPhotos.filter(({ id }) => id !== photo.id));
        photos.deletePhoto(photo);
      },
      async removeDraft(draftId) {
        const draftPhotos = findDraft(draftId)?.photos ?? [];
        await saveDrafts(get().drafts.filter(({ id }) => id !== draftId));
        for (const photo of draftPhotos) photos.deletePhoto(photo);
      },
    };
  });
}
