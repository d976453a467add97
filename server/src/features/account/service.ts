import { eq, ne } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database";
import { hashPassword } from "../../domain/secrets";
import { createFieldError } from "../../http/errors";
import { revokeAccessTokens } from "../auth/accessTokens";
import type { RequestContext } from "../auth/attemptLimits";
import { findUserByPassword } from "../auth/passwords";
import { accessTokens } from "../auth/tables";
import { users, type User } from "./tables";

export async function getUser(db: Database, userId: string): Promise<User> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
}

/** Shares the sign-in limits, so that a stolen token gives no extra guesses. */
export async function confirmPassword(context: RequestContext, email: string, password: string): Promise<void> {
  if (await findUserByPassword(context, { email, password })) return;
  throw createFieldError("password", "wrong_password", "Current password is wrong");
}

/** Ends every session except the one that makes the change. */
export async function replacePassword(
  context: RequestContext & { userId: string; tokenHash: string },
  { password, newPassword }: { password: string; newPassword: string },
): Promise<void> {
  const { id, email } = await getUser(context.db, context.userId);
  await confirmPassword(context, email, password);
  const passwordHash = await hashPassword(newPassword);
  await context.db.transaction(async (db) => {
    await db.update(users).set({ passwordHash }).where(eq(users.id, id));
    await revokeAccessTokens(db, id, ne(accessTokens.tokenHash, context.tokenHash));
  });
}
