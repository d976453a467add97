import { getSyncState, getVisibleRecord } from "./entryRules";
import type { Entry, SyncStorage } from "./types";

// Up to 256 buckets. Each stays far below Android's 2 MB per entry, and a save rewrites only one.
const BUCKET_PREFIX_LENGTH = 2;

type Bucket<Item> = Map<string, Entry<Item>>;
export type EntryUpdate<Item> = [id: string, updateEntry: (entry: Entry<Item>) => Entry<Item>];

export interface TableView<Item> {
  records: Item[];
  /** The entries with a pending or refused change, by ID, in bucket order. */
  unsyncedEntries: Map<string, Entry<Item>>;
}

/** One kind's entries, in memory and in storage. Callers must not overlap calls of `updateEntries`. */
export class RecordTable<Item extends { id: string }> {
  view: TableView<Item> = { records: [], unsyncedEntries: new Map() };
  private readonly buckets = new Map<string, Bucket<Item>>();

  constructor(
    private readonly storage: SyncStorage,
    private readonly keyPrefix: string,
    /** Fields with these values are left out of storage. */
    private readonly defaults: Record<string, unknown>,
  ) {}

  async load(storageKeys: readonly string[]): Promise<void> {
    const pairs = await this.storage.multiGet(storageKeys.filter((key) => key.startsWith(this.keyPrefix)));
    for (const [key, text] of pairs) {
      if (text === null) throw new Error(`Storage entry cannot be read: key=${key}`);
      this.buckets.set(key, this.parseBucket(text));
    }
    this.refreshView();
  }

  /** Memory changes only after storage did, so a failed write leaves both as they were. */
  async updateEntries(updates: EntryUpdate<Item>[]): Promise<void> {
    const changedBuckets = new Map<string, Bucket<Item>>();
    for (const [id, updateEntry] of updates) {
      const key = this.keyPrefix + id.slice(0, BUCKET_PREFIX_LENGTH);
      const entry = (changedBuckets.get(key) ?? this.buckets.get(key))?.get(id) ?? {};
      const updatedEntry = updateEntry(entry);
      if (updatedEntry === entry) continue;
      const bucket = changedBuckets.get(key) ?? new Map(this.buckets.get(key));
      if (updatedEntry.synced || updatedEntry.pending) bucket.set(id, updatedEntry);
      else bucket.delete(id);
      changedBuckets.set(key, bucket);
    }
    if (changedBuckets.size === 0) return;

    await this.storage.multiSet([...changedBuckets].map(([key, bucket]) => [key, this.serializeBucket(bucket)]));
    for (const [key, bucket] of changedBuckets) this.buckets.set(key, bucket);
    this.refreshView();
  }

  private refreshView(): void {
    const view: TableView<Item> = { records: [], unsyncedEntries: new Map() };
    for (const bucket of this.buckets.values()) {
      bucket.forEach((entry, id) => {
        const record = getVisibleRecord(entry);
        if (record) view.records.push(record);
        if (getSyncState(entry) !== "synced") view.unsyncedEntries.set(id, entry);
      });
    }
    this.view = view;
  }

  private serializeBucket(bucket: Bucket<Item>): string {
    return JSON.stringify([...bucket], (name, value: unknown) =>
      name === "id" || value === this.defaults[name] ? undefined : value,
    );
  }

  private parseBucket(text: string): Bucket<Item> {
    const bucket: Bucket<Item> = new Map(JSON.parse(text));
    bucket.forEach(({ synced, pending }, id) => {
      for (const revision of [synced, pending]) {
        if (revision?.record) revision.record = Object.assign({}, this.defaults, revision.record, { id });
      }
    });
    return bucket;
  }
}
