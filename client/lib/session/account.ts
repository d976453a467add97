import type { StoreApi } from "zustand";
import type { Adapters, KeyValueStorage } from "@/lib/adapters/types";
import { createApiClient, type ApiClient } from "@/lib/api/client";
import { createActiveVehicleStore, type ActiveVehicleStore } from "@/lib/stores/activeVehicle";
import type { Session, SessionState } from "@/lib/stores/session";
import { createAccountPhotos, type AccountPhotos } from "./accountPhotos";
import { createAccountStorage } from "./accountStorage";

/** The services of the signed-in user. They live as long as the session. */
export interface Account {
  userId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  photos: AccountPhotos;
  activeVehicleStore: ActiveVehicleStore;
}

export function createAccount(adapters: Adapters, sessionStore: StoreApi<SessionState>, session: Session): Account {
  const { userId, accessToken } = session;
  const isCurrentSession = (): boolean => sessionStore.getState().session === session;
  const credentials = {
    accessToken,
    onUnauthenticated() {
      if (isCurrentSession()) void sessionStore.getState().endSession("expired");
    },
  };
  const storage = createAccountStorage(adapters.storage, userId, isCurrentSession);

  return {
    userId,
    api: createApiClient(adapters, credentials),
    storage,
    photos: createAccountPhotos(adapters, userId, credentials),
    activeVehicleStore: createActiveVehicleStore(storage),
  };
}
