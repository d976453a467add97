import { createContext, use, useMemo, useSyncExternalStore } from "react";
import type { Expense } from "@/lib/domain/expense";
import { calculateOdometerKm } from "@/lib/domain/odometer";
import type { Reminder } from "@/lib/domain/reminder";
import { getSyncState } from "@/lib/sync/entryRules";
import type { ProgressListener, SyncEngine, SyncSnapshot } from "@/lib/sync/syncEngine";
import { RECORD_KINDS, type RecordByKind, type RecordKind, type RefusedRecord, type SyncState } from "@/lib/sync/types";
import { useIsOnline } from "./useIsOnline";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext);
  if (!engine) throw new Error("useSyncEngine requires a SyncProvider");
  return engine;
}

/** `select` must return a primitive or a part of the snapshot, not a new object. */
export function useSyncSnapshot<Selection>(select: (snapshot: SyncSnapshot) => Selection): Selection {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => select(engine.getSnapshot()));
}

/** In no particular order. Empty until `useSyncStatus().isLoaded`. */
export function useExpenses(): Expense[] {
  return useSyncSnapshot(({ expense }) => expense.records);
}

/** In no particular order. Empty until `useSyncStatus().isLoaded`. */
export function useReminders(): Reminder[] {
  return useSyncSnapshot(({ reminder }) => reminder.records);
}

export function useVehicleExpenses(vehicleId: string | undefined): Expense[] {
  const expenses = useExpenses();
  return useMemo(() => expenses.filter((expense) => expense.vehicleId === vehicleId), [expenses, vehicleId]);
}

/** The reading in the vehicle form, raised by the vehicle's latest expense. */
export function useVehicleOdometer(vehicle: { id: string; odometerKm: number }): number {
  const expenses = useVehicleExpenses(vehicle.id);
  return useMemo(() => calculateOdometerKm(vehicle.odometerKm, expenses), [vehicle.odometerKm, expenses]);
}

export function useSyncState(kind: RecordKind, id: string): SyncState {
  return useSyncSnapshot((snapshot) => getSyncState(snapshot[kind].unsyncedEntries.get(id) ?? {}));
}

/** Counts the changes that exist only on this phone, refused ones included. */
export function useUnsyncedCount(): number {
  return useSyncSnapshot(({ expense, reminder }) => expense.unsyncedEntries.size + reminder.unsyncedEntries.size);
}

export function useRefusedRecords(): RefusedRecord[] {
  const expense = useSyncSnapshot((snapshot) => snapshot.expense);
  const reminder = useSyncSnapshot((snapshot) => snapshot.reminder);
  return useMemo(
    () =>
      RECORD_KINDS.flatMap((kind) =>
        [...{ expense, reminder }[kind].unsyncedEntries.values()].flatMap(({ pending, synced }) => {
          const record = pending?.record ?? synced?.record;
          return pending?.refusal && record ? ({ kind, record, refusal: pending.refusal } as RefusedRecord) : [];
        }),
      ),
    [expense, reminder],
  );
}

export interface SyncStatus {
  /** Whether the phone's storage has been read. */
  isLoaded: boolean;
  /** Whether an empty list means that the account has no records. Until then, pass this status to `QueryPlaceholder`. */
  hasPulled: boolean;
  error: Error | null;
  isPaused: boolean;
  refetch(): Promise<boolean>;
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  return {
    isLoaded: useSyncSnapshot(({ isLoaded }) => isLoaded),
    hasPulled: useSyncSnapshot(({ hasPulled }) => hasPulled),
    error: useSyncSnapshot(({ error }) => error),
    isPaused: !isOnline,
    refetch: useSyncEngine().syncRecords,
  };
}

/** Each action resolves once the change is in the phone's storage, and rejects if it could not be stored. */
export interface RecordActions<Item> {
  /** Saving a deleted record restores it. */
  saveRecords(records: Item[], onProgress?: ProgressListener): Promise<void>;
  deleteRecords(ids: string[], onProgress?: ProgressListener): Promise<void>;
}

export function useRecordActions<Kind extends RecordKind>(kind: Kind): RecordActions<RecordByKind[Kind]> {
  const engine = useSyncEngine();
  return useMemo(() => {
    const startSync = (): void => void engine.syncRecords();
    return {
      saveRecords: (records, onProgress) => engine.saveRecords(kind, records, onProgress).finally(startSync),
      deleteRecords: (ids, onProgress) => engine.deleteRecords(kind, ids, onProgress).finally(startSync),
    };
  }, [engine, kind]);
}
