import { PUSH_CURSOR_KEY } from "@/lib/adapters/socketPushGateway";
import type { Adapters } from "@/lib/adapters/types";
import { createApiClient, readData } from "@/lib/api/client";
import { loadSession } from "@/lib/stores/session";

export type MissedNotificationAdapters = Pick<
  Adapters,
  "settings" | "fetch" | "storage" | "secureStorage" | "notifications"
>;

/** Fetches what arrived while the socket was closed. The background task calls this. */
export async function showMissedNotifications(adapters: MissedNotificationAdapters): Promise<void> {
  const session = await loadSession(adapters);
  if (!session) return;
  // The app ends a revoked session at its next launch.
  const api = createApiClient(adapters, { accessToken: session.accessToken, onUnauthenticated: () => undefined });
  const cursor = (await adapters.storage.getItem(PUSH_CURSOR_KEY)) ?? undefined;
  const batch = await readData(api.GET("/notifications", { params: { query: { cursor } } }));
  for (const notification of batch.notifications) {
    if (!notification.isSilent) await adapters.notifications.show(notification);
  }
  await adapters.storage.setItem(PUSH_CURSOR_KEY, batch.cursor);
}
