import { and, eq, gt, lte } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../../http/route";
import type { pullResultSchema } from "./schemas";
import { expenses, reminders, syncVersions, tombstones } from "./tables";

type SyncTable = typeof expenses | typeof reminders | typeof tombstones;

/** Returns the records whose version follows `cursor`, in pages of `limit`. */
export async function pullChanges(
  { db, now }: Pick<Context, "db" | "now">,
  { userId, cursor, limit }: { userId: string; cursor: number; limit: number },
): Promise<z.input<typeof pullResultSchema>> {
  // Every version up to this one is committed, so the three reads below need no shared snapshot.
  const [latest] = await db.select().from(syncVersions).where(eq(syncVersions.userId, userId));
  const latestVersion = latest?.version ?? 0;
  const emptyPage = { expenses: [], reminders: [], tombstones: [], cursor, hasMore: false, serverTime: now.getTime() };
  if (cursor === latestVersion) return emptyPage;

  // A cursor is ahead of the server only after a restore from a backup. The phone then starts over.
  const startVersion = cursor > latestVersion ? 0 : cursor;
  const isInRange = (table: SyncTable) =>
    and(eq(table.userId, userId), gt(table.version, startVersion), lte(table.version, latestVersion));
  const [expenseRows, reminderRows, tombstoneRows] = await Promise.all([
    db.select().from(expenses).where(isInRange(expenses)).orderBy(expenses.version).limit(limit),
    db.select().from(reminders).where(isInRange(reminders)).orderBy(reminders.version).limit(limit),
    db.select().from(tombstones).where(isInRange(tombstones)).orderBy(tombstones.version).limit(limit),
  ]);

  const versions = [...expenseRows, ...reminderRows, ...tombstoneRows].map(({ version }) => version);
  const endVersion = versions.sort((left, right) => left - right)[limit - 1] ?? latestVersion;
  const isInPage = ({ version }: { version: number }): boolean => version <= endVersion;
  return {
    ...emptyPage,
    expenses: expenseRows.filter(isInPage),
    reminders: reminderRows.filter(isInPage),
    tombstones: tombstoneRows.filter(isInPage),
    cursor: endVersion,
    hasMore: endVersion < latestVersion,
  };
}
