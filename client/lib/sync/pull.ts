import type { LocalStore } from "./localStore";
import type { EntryUpdate } from "./recordTable";
import type { RecordKind, SyncApi, SyncPage } from "./types";

// About 400 kB, which arrives within the request timeout at 400 kbit/s.
const PULL_PAGE_SIZE = 1000;

function listUpdates<Item extends { id: string }>(
  page: SyncPage,
  kind: RecordKind,
  stampedRecords: (Item & { updatedAt: number })[],
): EntryUpdate<Omit<Item, "updatedAt">>[] {
  const revisions = [
    ...stampedRecords.map(({ updatedAt, ...record }) => ({ id: record.id, updatedAt, record })),
    ...page.tombstones.filter((tombstone) => tombstone.kind === kind).map((stamp) => ({ ...stamp, record: null })),
  ];
  return revisions.map(({ id, updatedAt, record }) => [id, (entry) => ({ ...entry, synced: { updatedAt, record } })]);
}

/** Stores every change after the cursor, and measures the phone's clock against the server's. */
export async function pullChanges(store: LocalStore, api: SyncApi, getTime: () => number): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const query = { cursor: store.metadata.cursor ?? 0, limit: PULL_PAGE_SIZE };
    const { data: page, response } = await api.GET("/sync", { params: { query } });
    if (!page) throw new Error(`Pull failed: status=${response.status}`);
    const clockOffsetMs = page.serverTime - getTime();

    await store.updateEntries("expense", listUpdates(page, "expense", page.expenses));
    await store.updateEntries("reminder", listUpdates(page, "reminder", page.reminders));
    // The cursor is stored last, so an interruption repeats the page and skips nothing.
    await store.updateMetadata(() => ({ cursor: page.cursor, clockOffsetMs }));
    hasMore = page.hasMore;
  }
}
