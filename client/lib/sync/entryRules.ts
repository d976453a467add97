import type { Entry, PendingRevision, Refusal, Revision, SyncState } from "./types";

export type PushOutcome = { status: "accepted" | "superseded" | "refused"; refusal?: Refusal };

/** The stamp follows every known one, so a local edit wins over the state that it replaces whatever the clock says. */
export function applyLocalChange<Item>(entry: Entry<Item>, record: Item | null, serverTime: number): Entry<Item> {
  const previous = Math.max(entry.synced?.updatedAt ?? 0, entry.pending?.updatedAt ?? 0);
  return { ...entry, pending: { updatedAt: Math.max(serverTime, previous + 1), record } };
}

/** Left in the future, a stamp would be clamped anew on each repeat, and could overtake a later edit elsewhere. */
export function clampPendingStamp<Item>(entry: Entry<Item>, serverTime: number): Entry<Item> {
  const limit = Math.max(serverTime, (entry.synced?.updatedAt ?? 0) + 1);
  if (!entry.pending || entry.pending.updatedAt <= limit) return entry;
  return { ...entry, pending: { ...entry.pending, updatedAt: limit } };
}

/** Settles only the revision that was sent. An edit made during the request stays pending. */
export function applyPushOutcome<Item>(entry: Entry<Item>, sent: Revision<Item>, outcome: PushOutcome): Entry<Item> {
  const isCurrent = entry.pending === sent;
  if (outcome.refusal) return isCurrent ? { ...entry, pending: { ...sent, refusal: outcome.refusal } } : entry;
  return {
    synced: outcome.status === "accepted" ? sent : (entry.synced ?? sent),
    pending: isCurrent ? undefined : entry.pending,
  };
}

export function getSyncState({ pending }: Entry<unknown>): SyncState {
  if (!pending) return "synced";
  return pending.refusal ? "refused" : "pending";
}

/** The record that lists show. One whose vehicle is gone appears only among the refused records. */
export function getVisibleRecord<Item>({ synced, pending }: Entry<Item>): Item | null {
  if (pending?.refusal?.code === "vehicle_not_found") return null;
  const isRefusedDeletion = pending?.refusal && !pending.record;
  const revision: PendingRevision<Item> | undefined = pending && !isRefusedDeletion ? pending : synced;
  return revision?.record ?? null;
}
