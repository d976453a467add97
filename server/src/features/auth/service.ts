import { eq } from "drizzle-orm";
import type { Database } from "../../db/database";
import { hashPassword } from "../../domain/secrets";
import { ApiError } from "../../http/errors";
import { users, type User } from "../account/tables";
import { issueAccessToken, revokeAccessTokens } from "./accessTokens";
import type { RequestContext } from "./attemptLimits";
import { consumeCode, createInvalidCodeError, verifyCode } from "./codes";
import { findUserByPassword } from "./passwords";

interface Session {
  accessToken: string;
  profile: User;
}

interface CodeCredentials {
  email: string;
  code: string;
}

function createInvalidCredentialsError(): ApiError {
  // Not a 401, which clients treat as the end of a session.
  return new ApiError(400, "invalid_credentials", "E-mail or password is wrong");
}

export async function signInByPassword(
  context: RequestContext,
  credentials: { email: string; password: string },
): Promise<Session> {
  const verifiedUser = await findUserByPassword(context, credentials);
  if (!verifiedUser) throw createInvalidCredentialsError();
  return context.db.transaction(async (db) => {
    // A password change that committed during the verification has already revoked tokens, and would miss this one.
    const [user] = await db.select().from(users).where(eq(users.id, verifiedUser.id)).for("share");
    if (user?.passwordHash !== verifiedUser.passwordHash) throw createInvalidCredentialsError();
    return { accessToken: await issueAccessToken({ db, now: context.now }, user.id), profile: user };
  });
}

/** Uses up the code and signs in the user that `resolveUser` returns, in one transaction. */
function exchangeCode(
  context: RequestContext,
  requestId: string,
  resolveUser: (db: Database) => Promise<User[]>,
): Promise<Session> {
  return context.db.transaction(async (db) => {
    await consumeCode(db, requestId);
    const [user] = await resolveUser(db);
    if (!user) throw createInvalidCodeError();
    return { accessToken: await issueAccessToken({ db, now: context.now }, user.id), profile: user };
  });
}

export async function signInByCode(context: RequestContext, credentials: CodeCredentials): Promise<Session> {
  const requestId = await verifyCode(context, "sign_in", credentials);
  return exchangeCode(context, requestId, (db) => db.select().from(users).where(eq(users.email, credentials.email)));
}

/** The password arrives with the code, so only the address's owner can set it. */
export async function registerUser(
  context: RequestContext,
  { code, password, ...profile }: CodeCredentials & Pick<User, "name" | "phone" | "language"> & { password: string },
): Promise<Session> {
  const requestId = await verifyCode(context, "sign_up", { email: profile.email, code });
  const passwordHash = await hashPassword(password);
  return exchangeCode(context, requestId, (db) =>
    db
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: context.now })
      .onConflictDoNothing()
      .returning(),
  );
}

/** Ends every earlier session. */
export async function resetPasswordByCode(
  context: RequestContext,
  input: CodeCredentials & { password: string },
): Promise<Session> {
  const requestId = await verifyCode(context, "password_reset", input);
  const passwordHash = await hashPassword(input.password);
  return exchangeCode(context, requestId, async (db) => {
    const updatedUsers = await db.update(users).set({ passwordHash }).where(eq(users.email, input.email)).returning();
    for (const { id } of updatedUsers) await revokeAccessTokens(db, id);
    return updatedUsers;
  });
}
