import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { KeyValueStorage } from "@/lib/adapters/types";
import type { Language } from "@/lib/i18n";

/** They belong to the phone, not to an account. */
export interface Preferences {
  language: Language | "system";
  theme: "system" | "light" | "dark";
  isReminderAlertEnabled: boolean;
}

export async function createPreferenceStore(storage: KeyValueStorage): Promise<StoreApi<Preferences>> {
  const store = createStore<Preferences>()(
    persist((): Preferences => ({ language: "system", theme: "system", isReminderAlertEnabled: true }), {
      name: "preferences",
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
