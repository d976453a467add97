import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import { users } from "./tables";

/** Serializes the user's transactions until `db` commits. Inserts that only refer to the user are not blocked. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}

/** Locks in ID order, so that two transactions that each notify several users cannot deadlock. */
export async function lockUsers(db: Database, userIds: string[]): Promise<void> {
  await db.execute(sql`
    select count(*) from (
      select from users where id = any(${sql.param(userIds)}::uuid[]) order by id for no key update
    ) as locked`);
}
