import { eq } from "drizzle-orm";
import { verifyPassword } from "../../domain/secrets";
import { users, type User } from "../account/tables";
import { countAttempt, PASSWORD_FAILURES, refundAttempt, type RequestContext } from "./attemptLimits";

/** Counts one attempt. Returns null for an unknown address and for a wrong password, after the same work. */
export async function findUserByPassword(
  context: RequestContext,
  { email, password }: { email: string; password: string },
): Promise<User | null> {
  await countAttempt(context, PASSWORD_FAILURES, email);
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordValid) return null;
  await refundAttempt(context, PASSWORD_FAILURES, email);
  return user;
}
