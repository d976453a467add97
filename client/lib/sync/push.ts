import { applyPushOutcome, clampPendingStamp, getSyncState } from "./entryRules";
import type { LocalStore } from "./localStore";
import type { EntryUpdate } from "./recordTable";
import type { RecordByKind, RecordKind, SyncApi } from "./types";

const PUSH_BATCH_SIZE = 500;

interface PushOptions {
  store: LocalStore;
  api: SyncApi;
  getServerTime(): number;
  /** Whether the record must wait for a later sync. */
  isDeferred(record: RecordByKind[RecordKind] | null): boolean;
}

export function listPendingIds(store: LocalStore, kind: RecordKind): string[] {
  return [...store.getView(kind).unsyncedEntries]
    .filter(([, entry]) => getSyncState(entry) === "pending")
    .map(([id]) => id);
}

async function pushBatch<Kind extends RecordKind>(options: PushOptions, kind: Kind, ids: string[]): Promise<void> {
  const { store, api, getServerTime, isDeferred } = options;
  await store.updateEntries(
    kind,
    ids.map((id) => [id, (entry) => clampPendingStamp(entry, getServerTime())]),
  );
  const { unsyncedEntries } = store.getView(kind);
  const changes = ids.flatMap((id) => {
    const pending = unsyncedEntries.get(id)?.pending;
    if (!pending || isDeferred(pending.record)) return [];
    const record: RecordByKind[RecordKind] | null = pending.record;
    return { kind, id, updatedAt: pending.updatedAt, fields: record && { ...record } };
  });
  if (changes.length === 0) return;

  const { data, response } = await api.POST("/sync", { body: { changes } });
  if (!data) throw new Error(`Push failed: status=${response.status}`);
  await store.updateEntries(
    kind,
    data.results.flatMap((result): EntryUpdate<RecordByKind[Kind]>[] => {
      const sent = unsyncedEntries.get(result.id)?.pending;
      return sent ? [[result.id, (entry) => applyPushOutcome(entry, sent, result)]] : [];
    }),
  );
}

export async function pushChanges(options: PushOptions, kind: RecordKind): Promise<void> {
  const ids = listPendingIds(options.store, kind);
  for (let start = 0; start < ids.length; start += PUSH_BATCH_SIZE) {
    await pushBatch(options, kind, ids.slice(start, start + PUSH_BATCH_SIZE));
  }
}
