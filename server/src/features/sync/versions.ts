import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database";

/**
 * Builds a statement that reserves versions for each `(user_id, change_count)` row of `changeCounts`, and returns
 * `(user_id, version)` with the last one. Its row lock lasts until commit, so version order equals commit order and a
 * cursor never skips a write. The user's row is locked first, as deletions and notifications do, to keep one lock order.
 */
export function buildVersionReservation(changeCounts: SQL): SQL {
  return sql`
    insert into sync_versions (user_id, version)
    select users.id, counts.change_count
    from (${changeCounts}) as counts (user_id, change_count) join users on users.id = counts.user_id
    order by users.id
    for no key update of users
    on conflict (user_id) do update set version = sync_versions.version + excluded.version
    returning user_id, version`;
}

/** Call this in a transaction, before it reads or writes the user's records. Returns the first reserved version. */
export async function reserveVersions(db: Database, userId: string, changeCount: number): Promise<number> {
  const { rows } = await db.execute<{ version: string }>(
    buildVersionReservation(sql`select ${userId}::uuid, ${changeCount}::bigint`),
  );
  return Number(rows[0]?.version ?? changeCount) - changeCount + 1;
}
