import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database";
import type { StoredState } from "./changeRules";
import { expenses, reminders, tombstones, type RecordKind } from "./tables";

export const RECORD_TABLES = { expense: expenses, reminder: reminders };

/** Some records of one user and kind. */
export interface RecordScope {
  userId: string;
  kind: RecordKind;
  ids: string[];
}

function matchRecords({ userId, kind, ids }: RecordScope): SQL | undefined {
  const table = RECORD_TABLES[kind];
  return and(eq(table.userId, userId), inArray(table.id, ids));
}

function matchTombstones({ userId, kind, ids }: RecordScope): SQL | undefined {
  return and(eq(tombstones.userId, userId), eq(tombstones.kind, kind), inArray(tombstones.id, ids));
}

export async function loadStoredStates(db: Database, scope: RecordScope): Promise<Map<string, StoredState>> {
  const states = new Map<string, StoredState>();
  for (const row of await db.select().from(tombstones).where(matchTombstones(scope))) states.set(row.id, row);
  if (scope.kind === "expense") {
    for (const row of await db.select().from(expenses).where(matchRecords(scope))) states.set(row.id, row);
  } else {
    for (const row of await db.select().from(reminders).where(matchRecords(scope))) {
      states.set(row.id, { updatedAt: row.updatedAt, reminder: row });
    }
  }
  return states;
}

/** Removes the records and their tombstones, so that new states can be inserted. */
export async function removeStoredStates(db: Database, scope: RecordScope): Promise<void> {
  if (scope.ids.length === 0) return;
  await db.delete(RECORD_TABLES[scope.kind]).where(matchRecords(scope));
  await db.delete(tombstones).where(matchTombstones(scope));
}

/** Gives each stored state the version at its index, so that the next pull returns it again. */
export async function setStoredVersions(db: Database, scope: RecordScope, versions: number[]): Promise<void> {
  if (scope.ids.length === 0) return;
  const version = sql`(${sql.param(versions)}::bigint[])[array_position(${sql.param(scope.ids)}::uuid[], id)]`;
  await db.update(RECORD_TABLES[scope.kind]).set({ version }).where(matchRecords(scope));
  await db.update(tombstones).set({ version }).where(matchTombstones(scope));
}
