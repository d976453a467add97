import { getSyncState } from "./entryRules";
import type { LocalStore } from "./localStore";
import type { ReceiptFiles } from "./types";

/** Uploads the receipts that pending expenses introduce. Returns the photo IDs that the server is ready for. */
export async function uploadReceipts(store: LocalStore, receiptFiles?: ReceiptFiles): Promise<Set<string>> {
  const readyPhotoIds = new Set<string>();
  for (const entry of store.getView("expense").unsyncedEntries.values()) {
    const photoId = entry.pending?.record?.receiptPhotoId;
    if (!photoId || getSyncState(entry) !== "pending") continue;
    const fileName = store.metadata.receiptFileNames[photoId];
    try {
      if (fileName && photoId !== entry.synced?.record?.receiptPhotoId) {
        await receiptFiles?.uploadReceipt(photoId, fileName);
      }
      readyPhotoIds.add(photoId);
    } catch {
      // This expense waits for the next sync. The others are not held back.
    }
  }
  return readyPhotoIds;
}

/** Call this at launch only. Until then, Undo can still need the file of a deleted expense. */
export async function deleteUnusedReceipts(store: LocalStore, receiptFiles?: ReceiptFiles): Promise<void> {
  const unsyncedEntries = [...store.getView("expense").unsyncedEntries.values()];
  const usedPhotoIds = new Set(unsyncedEntries.map(({ pending }) => pending?.record?.receiptPhotoId));
  for (const [photoId, fileName] of Object.entries(store.metadata.receiptFileNames)) {
    if (usedPhotoIds.has(photoId)) continue;
    receiptFiles?.deleteReceipt(photoId, fileName);
    await store.updateMetadata(({ receiptFileNames: { [photoId]: _deleted, ...receiptFileNames } }) => ({
      receiptFileNames,
    }));
  }
}
