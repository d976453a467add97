import { AppState } from "react-native";
import type { Schemas } from "@/lib/api/types";
import type { KeyValueStorage, NetworkMonitor, PushGateway, PushNotification, Unsubscribe } from "./types";

/** The position in the notification feed. The socket and the background task share it. */
export const PUSH_CURSOR_KEY = "pushCursor";

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface SocketPushGatewayOptions {
  apiUrl: string;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  createSocket?(url: string): WebSocket;
}

/** Receives notifications over the server's WebSocket. After a reconnect the server sends what was missed. */
export function createSocketPushGateway({
  apiUrl,
  storage,
  network,
  createSocket = (url) => new WebSocket(url),
}: SocketPushGatewayOptions): PushGateway {
  const handlers = new Set<(notification: PushNotification) => void>();
  const receivedIds = new Set<string>();
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let subscriptions: Unsubscribe[] = [];

  function handleBatch({ notifications, cursor }: Schemas["NotificationBatch"]): void {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    for (const notification of notifications.filter(({ id }) => !receivedIds.has(id))) {
      receivedIds.add(notification.id);
      handlers.forEach((handler) => handler(notification));
    }
    void storage.setItem(PUSH_CURSOR_KEY, cursor);
  }

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
  }

  function connect(accessToken: string): void {
    disconnect();
    const newSocket = createSocket(`${apiUrl.replace(/^http/, "ws")}/notifications/socket`);
    socket = newSocket;
    newSocket.onopen = async () => {
      const cursor = (await storage.getItem(PUSH_CURSOR_KEY)) ?? undefined;
      if (socket === newSocket) newSocket.send(JSON.stringify({ accessToken, cursor }));
    };
    newSocket.onmessage = ({ data }) => socket === newSocket && handleBatch(JSON.parse(data));
    newSocket.onclose = ({ code }) => {
      if (socket !== newSocket || code === UNAUTHENTICATED_CLOSE_CODE) return;
      // The jitter spreads out the phones that reconnect after a server restart.
      reconnectTimer = setTimeout(() => connect(accessToken), reconnectDelayMs * (0.5 + Math.random()));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  function unregister(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    disconnect();
  }

  return {
    register(token) {
      unregister();
      // A socket can die without a close event while the app is suspended or the network changes.
      const appStateSubscription = AppState.addEventListener("change", (state) => state === "active" && connect(token));
      subscriptions = [
        () => appStateSubscription.remove(),
        network.subscribe((isOnline) => (isOnline ? connect(token) : disconnect())),
      ];
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister,
  };
}
