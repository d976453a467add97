import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { KeyValueStorage } from "@/lib/adapters/types";

interface ActiveVehicleState {
  /** The driver's choice until the server confirms it, so that switching works offline. */
  chosenVehicleId: string | null;
}

export type ActiveVehicleStore = StoreApi<ActiveVehicleState>;

export function createActiveVehicleStore(storage: KeyValueStorage): ActiveVehicleStore {
  return createStore<ActiveVehicleState>()(
    persist((): ActiveVehicleState => ({ chosenVehicleId: null }), {
      name: "activeVehicle",
      storage: createJSONStorage(() => storage),
    }),
  );
}
