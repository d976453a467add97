import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { VEHICLES_QUERY_KEY } from "@/hooks/queries/vehicles";
import { useOnForeground } from "@/hooks/useOnForeground";
import { useAccount, useAdapters } from "@/hooks/useServices";
import { SyncEngineContext, useRefusedRecords } from "@/hooks/useSyncedRecords";
import { isRetryableError } from "@/lib/api/errors";
import type { Account } from "@/lib/session/account";
import { SyncEngine } from "@/lib/sync/syncEngine";
import { SelectedMonthProvider } from "./SelectedMonth";

const RETRY_DELAY_MS = 20_000;
/** The server changes records when a vehicle is deleted, or a policy is linked, renewed or unlinked. */
const RELATED_QUERY_KEY_ROOTS: unknown[] = ["vehicles", "policies"];

function createEngine({ api, storage, photos }: Account): SyncEngine {
  return new SyncEngine({
    api,
    storage,
    getTime: () => Date.now(),
    receiptFiles: {
      uploadReceipt: (id, fileName) =>
        photos.uploadPhoto({ id, fileName }).catch((error: unknown) => {
          if (isRetryableError(error)) throw error;
        }),
      deleteReceipt: (id, fileName) => photos.deletePhoto({ id, fileName }),
    },
  });
}

/** A refusal can be the first sign that another phone has deleted a vehicle. */
function VehicleListRefresher(): null {
  const queryClient = useQueryClient();
  const refusalCount = useRefusedRecords().filter(({ refusal }) => refusal.code === "vehicle_not_found").length;
  useEffect(() => {
    if (refusalCount > 0) void queryClient.invalidateQueries({ queryKey: VEHICLES_QUERY_KEY });
  }, [queryClient, refusalCount]);
  return null;
}

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const account = useAccount();
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const [engine] = useState(() => createEngine(account));
  const error = useSyncExternalStore(engine.subscribe, () => engine.getSnapshot().error);

  useOnForeground(engine.syncRecords);

  useEffect(() => {
    // After a failed read, the sync reads again and reports the error.
    void engine.load().then(engine.syncRecords, engine.syncRecords);
    const subscriptions = [
      onlineManager.subscribe((isOnline) => isOnline && engine.syncRecords()),
      pushGateway.onReceive(({ kind }) => kind === "policy" && engine.syncRecords()),
      queryClient.getQueryCache().subscribe((event) => {
        const isChanged = event.type === "updated" && ["success", "invalidate"].includes(event.action.type);
        if (isChanged && RELATED_QUERY_KEY_ROOTS.includes(event.query.queryKey[0])) void engine.syncRecords();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [engine, pushGateway, queryClient]);

  useEffect(() => {
    if (!error || !onlineManager.isOnline()) return;
    const timer = setTimeout(engine.syncRecords, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [engine, error]);

  return (
    <SyncEngineContext value={engine}>
      <VehicleListRefresher />
      <SelectedMonthProvider>{children}</SelectedMonthProvider>
    </SyncEngineContext>
  );
}
