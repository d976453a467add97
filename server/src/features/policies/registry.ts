import { isDeepStrictEqual } from "node:util";
import { and, eq, gte, lte, ne, sql } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database";
import { ApiError, createFieldError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import { publishPolicyChanges } from "./changes";
import type { PolicyPeriod } from "./periods";
import type { NewPolicy, PeriodEdit, PeriodInput, PolicyEdit } from "./schemas";
import { policies, policyPeriods } from "./tables";

export interface PeriodKey {
  id: string;
  periodId: string;
}

/** Serializes staff writes to the registry until commit, so that their number and overlap checks cannot race. */
export async function lockRegistry(db: Database): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('policy_registry'))`);
}

/** Runs `applyChange` on a locked policy, then tells the account that had it linked. */
async function changePolicy(
  context: Context,
  id: string,
  applyChange: (policy: typeof policies.$inferSelect) => Promise<unknown>,
): Promise<void> {
  await lockRegistry(context.db);
  const [policy] = await context.db.select().from(policies).where(eq(policies.id, id)).for("no key update");
  if (!policy) throw createNotFoundError("Policy", id);
  await applyChange(policy);
  await publishPolicyChanges(context, [policy]);
}

async function assertNumberIsFree(db: Database, policyNumber: string, ownId?: string): Promise<void> {
  const [policy] = await db.select().from(policies).where(eq(policies.policyNumber, policyNumber));
  if (policy && policy.id !== ownId) {
    throw createFieldError("policyNumber", "policy_number_taken", `Policy exists: policyNumber=${policyNumber}`);
  }
}

async function assertNoOverlap(db: Database, policyId: string, period: PeriodInput, ownId?: string): Promise<void> {
  const { startDate, endDate } = period;
  const overlapCount = await db.$count(
    policyPeriods,
    and(
      eq(policyPeriods.policyId, policyId),
      lte(policyPeriods.startDate, endDate),
      gte(policyPeriods.endDate, startDate),
      ownId ? ne(policyPeriods.id, ownId) : undefined,
    ),
  );
  if (overlapCount > 0) {
    throw createFieldError("startDate", "period_overlap", `Period overlaps another: ${startDate}..${endDate}`);
  }
}

function assertUnchanged(row: { id: string }, original: object): void {
  if (isDeepStrictEqual(row, { ...row, ...original })) return;
  throw new ApiError(409, "version_conflict", `Record differs from the edit's original values: id=${row.id}`);
}

async function getPeriod(db: Database, { id, periodId }: PeriodKey): Promise<PolicyPeriod> {
  const [period] = await db
    .select()
    .from(policyPeriods)
    .where(and(eq(policyPeriods.id, periodId), eq(policyPeriods.policyId, id)));
  if (!period) throw createNotFoundError("Policy period", periodId);
  return period;
}

export async function createPolicy({ db, now }: Context, values: NewPolicy): Promise<{ id: string }> {
  const { policyNumber, holderName, plate, ...period } = values;
  await lockRegistry(db);
  await assertNumberIsFree(db, policyNumber);
  const policy = getOnlyRow(
    await db.insert(policies).values({ policyNumber, holderName, plate, createdAt: now }).returning(),
  );
  await db.insert(policyPeriods).values({ ...period, policyId: policy.id });
  return policy;
}

export function updatePolicy(context: Context, id: string, { original, ...values }: PolicyEdit): Promise<void> {
  return changePolicy(context, id, async (policy) => {
    assertUnchanged(policy, original);
    await assertNumberIsFree(context.db, values.policyNumber, id);
    await context.db.update(policies).set(values).where(eq(policies.id, id));
  });
}

export function unlinkPolicy(context: Context, id: string): Promise<void> {
  return changePolicy(context, id, () => context.db.update(policies).set({ userId: null }).where(eq(policies.id, id)));
}

export function addPeriod(context: Context, policyId: string, period: PeriodInput): Promise<void> {
  return changePolicy(context, policyId, async () => {
    await assertNoOverlap(context.db, policyId, period);
    await context.db.insert(policyPeriods).values({ ...period, policyId });
  });
}

export function updatePeriod(context: Context, key: PeriodKey, { original, ...period }: PeriodEdit): Promise<void> {
  const { db } = context;
  return changePolicy(context, key.id, async () => {
    assertUnchanged(await getPeriod(db, key), original);
    await assertNoOverlap(db, key.id, period, key.periodId);
    await db.update(policyPeriods).set(period).where(eq(policyPeriods.id, key.periodId));
  });
}

export function deletePeriod(context: Context, key: PeriodKey): Promise<void> {
  const { db } = context;
  return changePolicy(context, key.id, async () => {
    await getPeriod(db, key);
    if ((await db.$count(policyPeriods, eq(policyPeriods.policyId, key.id))) === 1) {
      throw new ApiError(409, "only_period", `Cannot delete a policy's only period: periodId=${key.periodId}`);
    }
    await db.delete(policyPeriods).where(eq(policyPeriods.id, key.periodId));
  });
}
