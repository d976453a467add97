import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database";
import { createNotFoundError } from "../../http/errors";
import { claims, type ClaimRow } from "../claims/tables";

/** A driver route's context has `userId`, and a staff route's has `staffId`. */
export type Principal = { userId: string; staffId?: undefined } | { userId?: undefined; staffId: string };

/** A driver's access follows the claim's `userId`, never the policy, which can be relinked. */
export function buildAccessCondition({ userId }: Principal, claimId: string): SQL | undefined {
  return and(eq(claims.id, claimId), userId === undefined ? undefined : eq(claims.userId, userId));
}

export async function getClaim(context: { db: Database } & Principal, claimId: string): Promise<ClaimRow> {
  const [claim] = await context.db.select().from(claims).where(buildAccessCondition(context, claimId));
  if (!claim) throw createNotFoundError("Claim", claimId);
  return claim;
}

/** Serializes the writes to a claim, its documents and its messages until the transaction ends. */
export async function lockClaim(context: { db: Database } & Principal, claimId: string): Promise<ClaimRow> {
  const [claim] = await context.db
    .select()
    .from(claims)
    .where(buildAccessCondition(context, claimId))
    .for("no key update");
  if (!claim) throw createNotFoundError("Claim", claimId);
  return claim;
}
