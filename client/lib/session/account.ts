import type { StoreApi } from "zustand";
import type { Adapters, KeyValueStorage } from "@/lib/adapters/types";
import { createApiClient, type ApiClient } from "@/lib/api/client";
import { createActiveVehicleStore, type ActiveVehicleStore } from "@/lib/stores/activeVehicle";
import type { Session, SessionState } from "@/lib/stores/session";
import { createAccountDeletion, type AccountDeletion } from "./accountDeletion";
import { createAccountPhotos, type AccountPhotos } from "./accountPhotos";
import { createAccountStorage } from "./accountStorage";

/** The services of the signed-in user. They live as long as the session. */
export interface Account {
  userId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  photos: AccountPhotos;
  deletion: AccountDeletion;
  activeVehicleStore: ActiveVehicleStore;
}

export function createAccount(adapters: Adapters, sessionStore: StoreApi<SessionState>, session: Session): Account {
  const { userId, accessToken } = session;
  const isCurrentSession = (): boolean => sessionStore.getState().session === session;
  const storage = createAccountStorage(adapters.storage, userId, isCurrentSession);
  const deletion = createAccountDeletion(storage);
  const credentials = {
    accessToken,
    async onUnauthenticated() {
      const reason = (await deletion.isUnconfirmed()) ? "account_deleted" : "expired";
      if (isCurrentSession()) await sessionStore.getState().endSession(reason);
    },
  };

  return {
    userId,
    api: createApiClient(adapters, credentials),
    storage,
    photos: createAccountPhotos(adapters, userId, credentials),
    deletion,
    activeVehicleStore: createActiveVehicleStore(storage),
  };
}
