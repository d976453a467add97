import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database";
import { revokeAccessTokens } from "../auth/accessTokens";
import type { RequestContext } from "../auth/attemptLimits";
import { verifyCode } from "../auth/codes";
import { oneTimeCodes } from "../auth/tables";
import { claims } from "../claims/tables";
import { leaveAllGroups, lockGroupsOfMember } from "../groups/membership";
import { releasePhotos } from "../photos/service";
import { photos } from "../photos/tables";
import { lockRegistry } from "../policies/registry";
import { closeRequestsForAccountDeletion } from "../roadside/lifecycle";
import { confirmPassword, getUser } from "./service";
import { users } from "./tables";

/** Other transactions lock policies, claims and groups before the user's row. The same order prevents a deadlock. */
async function lockSharedRecords(db: Database, userId: string): Promise<void> {
  await lockRegistry(db);
  await db
    .select({ id: claims.id })
    .from(claims)
    .where(eq(claims.userId, userId))
    .orderBy(claims.id)
    .for("no key update");
  await lockGroupsOfMember(db, userId);
}

/** Foreign keys delete the user's other records, free their policies and detach their claims. */
export async function deleteUser(
  context: RequestContext & { userId: string },
  confirmation: { password: string } | { code: string },
): Promise<void> {
  const { userId } = context;
  const { email } = await getUser(context.db, userId);
  if ("password" in confirmation) await confirmPassword(context, email, confirmation.password);
  else await verifyCode(context, "account_deletion", { email, code: confirmation.code });

  await context.db.transaction(async (db) => {
    const transactionContext = { ...context, db };
    await db.delete(oneTimeCodes).where(eq(oneTimeCodes.email, email));
    await lockSharedRecords(db, userId);
    await closeRequestsForAccountDeletion(transactionContext, userId);
    await leaveAllGroups(transactionContext, userId);
    await releasePhotos(
      transactionContext,
      sql`${photos.userId} = ${userId} and (${photos.purpose} is null or ${photos.purpose} = 'receipt')`,
    );
    await revokeAccessTokens(db, userId);
    await db.delete(users).where(eq(users.id, userId));
  });
}
