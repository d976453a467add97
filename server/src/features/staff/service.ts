import { eq } from "drizzle-orm";
import { getOnlyRow } from "../../db/database";
import { hashPassword } from "../../domain/secrets";
import type { Context } from "../../http/route";
import { staffAccounts, staffSessions } from "./tables";

type StaffContext = Pick<Context, "db" | "now">;

/** Creates the account, or re-enables an existing one with the new password. Returns its ID. */
export async function saveStaffAccount(
  { db, now }: StaffContext,
  { email, name, password }: { email: string; name: string; password: string },
): Promise<string> {
  const values = { name, passwordHash: await hashPassword(password), disabledAt: null };
  return db.transaction(async (transaction) => {
    const { id } = getOnlyRow(
      await transaction
        .insert(staffAccounts)
        .values({ ...values, email, createdAt: now })
        .onConflictDoUpdate({ target: staffAccounts.email, set: values })
        .returning(),
    );
    await transaction.delete(staffSessions).where(eq(staffSessions.staffId, id));
    return id;
  });
}

/** Returns false if no account has this address. The account stays, because history names it. */
export function disableStaffAccount({ db, now }: StaffContext, email: string): Promise<boolean> {
  return db.transaction(async (transaction) => {
    const [account] = await transaction
      .update(staffAccounts)
      .set({ disabledAt: now })
      .where(eq(staffAccounts.email, email))
      .returning();
    if (account) await transaction.delete(staffSessions).where(eq(staffSessions.staffId, account.id));
    return account !== undefined;
  });
}
