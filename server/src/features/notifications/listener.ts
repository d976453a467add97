import pg from "pg";
import type { Dependencies } from "../../dependencies";
import { ALL_USERS, WAKE_CHANNEL } from "./channel";

const RECONNECT_DELAY_MS = 1000;

/** Calls `onWake` with a user ID or `ALL_USERS`. After a reconnect it wakes all users, since signals were missed. */
export async function listenForWakeSignals(
  { config, logger }: Dependencies,
  onWake: (userId: string) => void,
): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    client.on("notification", ({ payload }) => onWake(payload ?? ALL_USERS));
    client.on("error", (error) => logger.warn({ reason: error.message }, "LISTEN connection lost"));
    client.once("end", () => {
      if (!isStopped) reconnectTimer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${WAKE_CHANNEL}`);
      onWake(ALL_USERS);
    } catch {
      await client.end();
    }
  }

  await connect();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
