import type { Expense } from "../domain/expense";
import type { Reminder } from "../domain/reminder";
import { applyLocalChange } from "./entryRules";
import { LocalStore } from "./localStore";
import { pullChanges } from "./pull";
import { listPendingIds, pushChanges } from "./push";
import { deleteUnusedReceipts, uploadReceipts } from "./receipts";
import type { TableView } from "./recordTable";
import {
  RECORD_KINDS,
  type ReceiptFiles,
  type RecordByKind,
  type RecordKind,
  type SyncApi,
  type SyncStorage,
} from "./types";

const WRITE_BATCH_SIZE = 1000;

export interface SyncEngineOptions {
  /** Must belong to one user. */
  storage: SyncStorage;
  api: SyncApi;
  /** The phone's clock, in milliseconds since the epoch. It may be wrong. */
  getTime(): number;
  receiptFiles?: ReceiptFiles;
}

export interface SyncSnapshot {
  expense: TableView<Expense>;
  reminder: TableView<Reminder>;
  receiptFileNames: Record<string, string>;
  /** Whether storage has been read. */
  isLoaded: boolean;
  /** Whether this phone has ever received a page from the server. */
  hasPulled: boolean;
  /** Why the last attempt to read storage or to sync failed. */
  error: Error | null;
}

export type ProgressListener = (completedCount: number, totalCount: number) => void;

/** Keeps one user's expenses and reminders on the phone, and exchanges changes with the server. */
export class SyncEngine {
  private readonly store: LocalStore;
  private readonly listeners = new Set<() => void>();
  private snapshot: SyncSnapshot;
  private error: Error | null = null;
  private lastSync: Promise<unknown> = Promise.resolve();
  private queuedSync: Promise<boolean> | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    this.store = new LocalStore(options.storage, () => this.publishSnapshot());
    this.snapshot = this.buildSnapshot();
  }

  getSnapshot = (): SyncSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads storage. Call this once, at launch. */
  async load(): Promise<void> {
    await this.store.load();
    await deleteUnusedReceipts(this.store, this.options.receiptFiles);
  }

  /** Resolves once the records are in storage. Saving a deleted record restores it. */
  saveRecords<Kind extends RecordKind>(
    kind: Kind,
    records: RecordByKind[Kind][],
    onProgress?: ProgressListener,
  ): Promise<void> {
    return this.writeChanges(kind, new Map(records.map((record) => [record.id, record])), onProgress);
  }

  deleteRecords(kind: RecordKind, ids: string[], onProgress?: ProgressListener): Promise<void> {
    return this.writeChanges(kind, new Map(ids.map((id) => [id, null])), onProgress);
  }

  /** Drops local changes, which brings back the server's state of each record. */
  discardChanges(kind: RecordKind, ids: string[]): Promise<void> {
    return this.store.updateEntries(
      kind,
      ids.map((id) => [id, ({ synced }) => ({ synced })]),
    );
  }

  /** Call this after this phone has deleted the vehicle. Otherwise its unsynced records would return as refused. */
  async discardVehicleChanges(vehicleId: string): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const ids = [...this.store.getView(kind).unsyncedEntries]
        .filter(([, { pending }]) => pending?.record?.vehicleId === vehicleId)
        .map(([id]) => id);
      await this.discardChanges(kind, ids);
    }
  }

  /** Call this before saving the expense. The file uploads ahead of it, and is deleted at a later launch. */
  addReceiptFile(photoId: string, fileName: string): Promise<void> {
    return this.store.updateMetadata(({ receiptFileNames }) => ({
      receiptFileNames: { ...receiptFileNames, [photoId]: fileName },
    }));
  }

  /** Resolves with whether the sync succeeded. Calls made during a sync share one that follows it. */
  syncRecords = (): Promise<boolean> => {
    this.queuedSync ??= this.lastSync.then(async () => {
      this.queuedSync = null;
      this.error = await this.exchangeChanges().then(
        () => null,
        (error: Error) => error,
      );
      this.publishSnapshot();
      return this.error === null;
    });
    this.lastSync = this.queuedSync;
    return this.queuedSync;
  };

  private async exchangeChanges(): Promise<void> {
    const { store, getServerTime } = this;
    const { api, getTime, receiptFiles } = this.options;
    await store.load();
    // Pulling first corrects the clock before any stamp is sent.
    await pullChanges(store, api, getTime);
    if (RECORD_KINDS.every((kind) => listPendingIds(store, kind).length === 0)) return;

    const readyPhotoIds = await uploadReceipts(store, receiptFiles);
    const deferredIds: string[] = [];
    function isDeferred(record: Expense | Reminder | null): boolean {
      if (!record || !("receiptPhotoId" in record) || !record.receiptPhotoId) return false;
      if (readyPhotoIds.has(record.receiptPhotoId)) return false;
      deferredIds.push(record.id);
      return true;
    }
    for (const kind of RECORD_KINDS) await pushChanges({ store, api, getServerTime, isDeferred }, kind);
    await pullChanges(store, api, getTime);
    if (deferredIds.length > 0) throw new Error(`Receipts are not uploaded: expenseIds=${deferredIds.join(",")}`);
  }

  private async writeChanges<Kind extends RecordKind>(
    kind: Kind,
    recordById: Map<string, RecordByKind[Kind] | null>,
    onProgress?: ProgressListener,
  ): Promise<void> {
    // In ID order, each batch rewrites only a few storage buckets.
    const ids = [...recordById.keys()].sort();
    for (let start = 0; start < ids.length; start += WRITE_BATCH_SIZE) {
      const batch = ids.slice(start, start + WRITE_BATCH_SIZE);
      await this.store.updateEntries(
        kind,
        batch.map((id) => [id, (entry) => applyLocalChange(entry, recordById.get(id) ?? null, this.getServerTime())]),
      );
      onProgress?.(start + batch.length, ids.length);
    }
  }

  private getServerTime = (): number => Math.round(this.options.getTime() + this.store.metadata.clockOffsetMs);

  private buildSnapshot(): SyncSnapshot {
    const { store, error } = this;
    return {
      expense: store.getView("expense"),
      reminder: store.getView("reminder"),
      receiptFileNames: store.metadata.receiptFileNames,
      isLoaded: store.isLoaded,
      hasPulled: store.metadata.cursor !== null,
      error,
    };
  }

  private publishSnapshot(): void {
    this.snapshot = this.buildSnapshot();
    for (const listener of this.listeners) listener();
  }
}
