import { createStore, type StoreApi } from "zustand";
import { PUSH_CURSOR_KEY } from "@/lib/adapters/socketPushGateway";
import type { Adapters } from "@/lib/adapters/types";
import { QUERY_CACHE_KEY } from "@/lib/api/queryClient";
import { deleteAccountPhotos } from "@/lib/session/accountPhotos";
import { createAccountStorage } from "@/lib/session/accountStorage";

export const SESSION_KEY = "session";
export const INSTALL_MARKER_KEY = "installed";

export interface Session {
  userId: string;
  accessToken: string;
}

export type SessionEndReason = "expired" | "signed_out" | "account_deleted";

export interface SessionState {
  session: Session | null;
  endReason: SessionEndReason | null;
  startSession(session: Session): Promise<void>;
  /** Unsynced records and drafts stay on the phone for the user's next sign-in, unless the account was deleted. */
  endSession(reason: SessionEndReason): Promise<void>;
}

export async function loadSession({
  storage,
  secureStorage,
}: Pick<Adapters, "storage" | "secureStorage">): Promise<Session | null> {
  // The iOS keychain survives a reinstall, and ordinary storage does not.
  if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await secureStorage.removeItem(SESSION_KEY);
    await storage.setItem(INSTALL_MARKER_KEY, "true");
  }
  return JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? "null");
}

async function clearDeviceData(adapters: Adapters, userId: string, reason: SessionEndReason): Promise<void> {
  const accountStorage = createAccountStorage(adapters.storage, userId);
  await adapters.secureStorage.removeItem(SESSION_KEY);
  if (reason === "signed_out") await accountStorage.removeItem(QUERY_CACHE_KEY);
  if (reason === "account_deleted") {
    await accountStorage.multiRemove(await accountStorage.getAllKeys());
    deleteAccountPhotos(adapters, userId);
  }
  await adapters.notifications.clearAll();
  await adapters.photoFiles.clearDownloadCache();
  await adapters.backgroundTasks.setNotificationFetchEnabled(false);
}

export async function createSessionStore(adapters: Adapters): Promise<StoreApi<SessionState>> {
  // An unreadable keychain leads to Sign in. A rejection would leave the app on its splash screen.
  const storedSession = await loadSession(adapters).catch(() => null);
  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    endReason: null,
    async startSession({ userId, accessToken }) {
      const session = { userId, accessToken };
      await adapters.storage.removeItem(PUSH_CURSOR_KEY);
      await adapters.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      set({ session, endReason: null });
    },
    async endSession(reason) {
      const { session } = get();
      if (!session) return;
      set({ session: null, endReason: reason });
      await clearDeviceData(adapters, session.userId, reason);
    },
  }));
}
