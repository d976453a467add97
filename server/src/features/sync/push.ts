import { eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import type { Context } from "../../http/route";
import { vehicles } from "../vehicles/tables";
import { clampUpdatedAt, decideChange, refuseChange, type Decision, type StoredState } from "./changeRules";
import { attachReceipts, detachUnusedReceipts } from "./receipts";
import type { Change, ChangeResult } from "./schemas";
import { loadStoredStates, removeStoredStates, setStoredVersions } from "./storage";
import { expenses, RECORD_KINDS, reminders, tombstones, type RecordKind } from "./tables";
import { reserveVersions } from "./versions";

interface PlannedChange {
  stamp: { userId: string; id: string; updatedAt: number; version: number };
  stored: StoredState | undefined;
  decision: Decision;
}

function getNewReceiptId({ decision }: PlannedChange): string | null {
  return decision.action === "saveExpense" ? decision.fields.receiptPhotoId : null;
}

function isAccepted({ decision }: PlannedChange): boolean {
  return decision.action !== "keep" && decision.action !== "refuse";
}

function listIds(plan: PlannedChange[]): string[] {
  return plan.map(({ stamp }) => stamp.id);
}

async function refuseMissingReceipts(db: Database, userId: string, plan: PlannedChange[]): Promise<PlannedChange[]> {
  const missingIds = await attachReceipts(
    db,
    userId,
    plan.flatMap((planned) => getNewReceiptId(planned) ?? []),
  );
  return plan.map((planned) =>
    missingIds.some((id) => id === getNewReceiptId(planned))
      ? { ...planned, decision: refuseChange("photo_missing") }
      : planned,
  );
}

async function insertStates(db: Database, kind: RecordKind, accepted: PlannedChange[]): Promise<void> {
  const expenseRows: (typeof expenses.$inferInsert)[] = [];
  const reminderRows: (typeof reminders.$inferInsert)[] = [];
  const tombstoneRows: (typeof tombstones.$inferInsert)[] = [];
  for (const { stamp, decision } of accepted) {
    if (decision.action === "saveExpense") expenseRows.push({ ...decision.fields, ...stamp });
    else if (decision.action === "saveReminder") reminderRows.push({ ...decision.fields, ...stamp });
    else tombstoneRows.push({ kind, ...stamp });
  }
  if (expenseRows.length > 0) await db.insert(expenses).values(expenseRows);
  if (reminderRows.length > 0) await db.insert(reminders).values(reminderRows);
  if (tombstoneRows.length > 0) await db.insert(tombstones).values(tombstoneRows);
}

async function applyPlan(
  { db, now }: Pick<Context, "db" | "now">,
  owner: { userId: string; kind: RecordKind },
  plan: PlannedChange[],
): Promise<void> {
  const accepted = plan.filter(isAccepted);
  const replaced = accepted.filter(({ stored }) => stored);
  await removeStoredStates(db, { ...owner, ids: listIds(replaced) });
  await insertStates(db, owner.kind, accepted);
  await detachUnusedReceipts(
    { db, now },
    replaced.flatMap(({ stored }) => stored?.receiptPhotoId ?? []),
  );

  // The sender's cursor may have passed the state that won, so that state gets a new version too.
  const superseded = plan.filter(({ decision }) => decision.action === "keep");
  await setStoredVersions(
    db,
    { ...owner, ids: listIds(superseded) },
    superseded.map(({ stamp }) => stamp.version),
  );
}

function describeResult(kind: RecordKind, { stamp: { id }, decision }: PlannedChange): ChangeResult {
  if (decision.action === "refuse") return { kind, id, status: "refused", refusal: decision.refusal };
  return { kind, id, status: decision.action === "keep" ? "superseded" : "accepted" };
}

/** Call this in a transaction. Returns one result per change. */
export async function pushChanges(
  { db, now }: Pick<Context, "db" | "now">,
  { userId, changes }: { userId: string; changes: Change[] },
): Promise<ChangeResult[]> {
  let nextVersion = await reserveVersions(db, userId, changes.length);
  const ownVehicles = await db.select({ id: vehicles.id }).from(vehicles).where(eq(vehicles.userId, userId));
  const ownVehicleIds = new Set(ownVehicles.map(({ id }) => id));
  const results: ChangeResult[] = [];

  for (const kind of RECORD_KINDS) {
    const changesOfKind = changes.filter((change) => change.kind === kind);
    if (changesOfKind.length === 0) continue;
    const storedStates = await loadStoredStates(db, { userId, kind, ids: changesOfKind.map(({ id }) => id) });
    const plan = await refuseMissingReceipts(
      db,
      userId,
      changesOfKind.map((change) => {
        const stored = storedStates.get(change.id);
        const updatedAt = clampUpdatedAt(change.updatedAt, stored, now);
        const stamp = { userId, id: change.id, updatedAt, version: nextVersion++ };
        return { stamp, stored, decision: decideChange({ change, stored, ownVehicleIds, now }) };
      }),
    );
    await applyPlan({ db, now }, { userId, kind }, plan);
    results.push(...plan.map((planned) => describeResult(kind, planned)));
  }
  return results;
}
