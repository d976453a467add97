import type { Server } from "node:http";
import { WebSocketServer, type RawData, type WebSocket } from "ws";
import { z } from "zod";
import type { Dependencies } from "../../dependencies";
import { hashToken } from "../../domain/secrets";
import { findTokenUserId } from "../auth/accessTokens";
import { ALL_USERS } from "./channel";
import { feedCursorSchema, readNotificationFeed } from "./feed";
import { listenForWakeSignals } from "./listener";

const SOCKET_PATH = "/notifications/socket";
const AUTHENTICATION_TIMEOUT_MS = 15_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_CODES = { serverError: 1011, malformed: 4400, unauthenticated: 4401, timeout: 4408 };

// The token comes in the first message, because proxies log URLs.
const subscriptionSchema = z.object({ accessToken: z.string(), cursor: feedCursorSchema.optional() });

interface Subscriber {
  socket: WebSocket;
  tokenHash: string;
  cursor: string | undefined;
  /** Deliveries to one socket run in sequence, so that its cursor only advances. */
  lastDelivery: Promise<void>;
}

function parseSubscription(data: RawData): z.infer<typeof subscriptionSchema> | null {
  try {
    return subscriptionSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** Pings every socket, and drops those that did not answer the previous ping. */
function startHeartbeat(socketServer: WebSocketServer): NodeJS.Timeout {
  const unansweredSockets = new WeakSet<WebSocket>();
  socketServer.on("connection", (socket) => socket.on("pong", () => unansweredSockets.delete(socket)));
  return setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unansweredSockets.has(socket)) socket.terminate();
      unansweredSockets.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/** Delivers notifications over this instance's WebSockets. Each message is a `NotificationBatch`. */
export async function startNotificationHub(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<{ stop(): Promise<void> }> {
  const { db, clock } = dependencies;
  const socketServer = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: 1024 });
  const subscribersByUserId = new Map<string, Set<Subscriber>>();
  const findUserId = (tokenHash: string) => findTokenUserId({ db, now: clock.getTime() }, tokenHash);

  async function sendBatch(subscriber: Subscriber): Promise<void> {
    const userId = await findUserId(subscriber.tokenHash);
    if (!userId) return subscriber.socket.close(CLOSE_CODES.unauthenticated);
    const batch = await readNotificationFeed(db, userId, subscriber.cursor);
    subscriber.cursor = batch.cursor;
    subscriber.socket.send(JSON.stringify(batch));
  }

  function queueDelivery(subscriber: Subscriber): Promise<void> {
    subscriber.lastDelivery = subscriber.lastDelivery
      .then(() => sendBatch(subscriber))
      // The client reconnects with its cursor and receives what it missed.
      .catch(() => subscriber.socket.close(CLOSE_CODES.serverError));
    return subscriber.lastDelivery;
  }

  async function deliverToUser(userId: string): Promise<void> {
    await Promise.all([...(subscribersByUserId.get(userId) ?? [])].map(queueDelivery));
  }

  // One user at a time, so that a broadcast leaves the connection pool free for requests.
  async function deliverToAllUsers(): Promise<void> {
    for (const userId of [...subscribersByUserId.keys()]) await deliverToUser(userId);
  }

  async function addSubscriber(socket: WebSocket, data: RawData): Promise<void> {
    const subscription = parseSubscription(data);
    if (!subscription) return socket.close(CLOSE_CODES.malformed);
    const tokenHash = hashToken(subscription.accessToken);
    const userId = await findUserId(tokenHash);
    if (!userId) return socket.close(CLOSE_CODES.unauthenticated);
    if (socket.readyState !== socket.OPEN) return;

    const subscriber = { socket, tokenHash, cursor: subscription.cursor, lastDelivery: Promise.resolve() };
    const subscribers = subscribersByUserId.get(userId) ?? new Set();
    subscribersByUserId.set(userId, subscribers.add(subscriber));
    socket.once("close", () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) subscribersByUserId.delete(userId);
    });
    await queueDelivery(subscriber);
  }

  socketServer.on("connection", (socket) => {
    const timer = setTimeout(() => socket.close(CLOSE_CODES.timeout), AUTHENTICATION_TIMEOUT_MS);
    socket.on("error", () => socket.terminate());
    socket.once("close", () => clearTimeout(timer));
    socket.once("message", (data) => {
      clearTimeout(timer);
      addSubscriber(socket, data).catch(() => socket.close(CLOSE_CODES.serverError));
    });
  });

  httpServer.on("upgrade", (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => socketServer.emit("connection", socket));
  });

  const heartbeatTimer = startHeartbeat(socketServer);
  const listener = await listenForWakeSignals(dependencies, (userId) => {
    void (userId === ALL_USERS ? deliverToAllUsers() : deliverToUser(userId));
  });

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await listener.stop();
    },
  };
}
