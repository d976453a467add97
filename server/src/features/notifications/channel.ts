import { sql } from "drizzle-orm";
import type { Database } from "../../db/database";

export const WAKE_CHANNEL = "wake_sockets";
export const ALL_USERS = "*";

/** On commit, makes every instance recheck the token and the notifications of the user's sockets. */
export async function wakeSockets(db: Database, userId: string): Promise<void> {
  await db.execute(sql`select pg_notify(${WAKE_CHANNEL}, ${userId})`);
}
