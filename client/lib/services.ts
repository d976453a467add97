import type { i18n as I18n } from "i18next";
import type { StoreApi } from "zustand";
import type { Adapters } from "@/lib/adapters/types";
import { createApiClient, type ApiClient } from "@/lib/api/client";
import { createI18n } from "@/lib/i18n";
import { createPreferenceStore, type Preferences } from "@/lib/stores/preferences";
import { createSessionStore, type SessionState } from "@/lib/stores/session";
import { createToastStore, type ToastState } from "@/lib/stores/toast";

/** What lives as long as the app, whoever is signed in. */
export interface Services {
  adapters: Adapters;
  i18n: I18n;
  /** Sends no token. */
  publicApi: ApiClient;
  sessionStore: StoreApi<SessionState>;
  preferenceStore: StoreApi<Preferences>;
  toastStore: StoreApi<ToastState>;
}

export async function createServices(adapters: Adapters): Promise<Services> {
  const [i18n, sessionStore, preferenceStore] = await Promise.all([
    createI18n(),
    createSessionStore(adapters),
    createPreferenceStore(adapters.storage),
  ]);
  return {
    adapters,
    i18n,
    publicApi: createApiClient(adapters),
    sessionStore,
    preferenceStore,
    toastStore: createToastStore(),
  };
}
