import { eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import { users } from "./tables";

/** Serializes the user's transactions until `db` commits. Inserts that only refer to the user are not blocked. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}
