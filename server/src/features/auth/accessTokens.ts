import DataLoader from "dataloader";
import { differenceInHours, subDays } from "date-fns";
import { and, eq, lt, sql, type SQL } from "drizzle-orm";
import { definePreparedQuery, type Database } from "../../db/database";
import { generateToken, hashToken } from "../../domain/secrets";
import { ApiError } from "../../http/errors";
import type { Context } from "../../http/route";
import type { Job } from "../../jobs/job";
import { wakeSockets } from "../notifications/channel";
import { accessTokens } from "./tables";

const TOKEN_IDLE_DAYS = 90;
// Recording every use would turn each read into a write.
const LAST_USE_PRECISION_HOURS = 1;

type TokenContext = Pick<Context, "db" | "now">;

/** Requests that arrive in the same event loop turn share one round trip. Nothing is cached. */
const getTokenLoader = definePreparedQuery((db) => {
  const query = db
    .select()
    .from(accessTokens)
    .where(sql`${accessTokens.tokenHash} = any(${sql.placeholder("tokenHashes")})`)
    .prepare("find_access_tokens");
  return new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const tokens = await query.execute({ tokenHashes });
      return tokenHashes.map((tokenHash) => tokens.find((token) => token.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  );
});

export async function issueAccessToken({ db, now }: TokenContext, userId: string): Promise<string> {
  const accessToken = generateToken();
  await db.insert(accessTokens).values({ tokenHash: hashToken(accessToken), userId, lastUsedAt: now });
  return accessToken;
}

/** Returns the ID of the token's user, or null if the token is unknown or expired. */
export async function findTokenUserId({ db, now }: TokenContext, tokenHash: string): Promise<string | null> {
  const token = await getTokenLoader(db).load(tokenHash);
  if (!token) return null;
  const idleHours = differenceInHours(now, token.lastUsedAt);
  if (idleHours >= TOKEN_IDLE_DAYS * 24) return null;
  if (idleHours >= LAST_USE_PRECISION_HOURS) {
    await db.update(accessTokens).set({ lastUsedAt: now }).where(eq(accessTokens.tokenHash, tokenHash));
  }
  return token.userId;
}

export async function authenticateDriver(
  context: TokenContext,
  authorizationHeader = "",
): Promise<{ userId: string; tokenHash: string }> {
  const tokenHash = hashToken(authorizationHeader.replace(/^Bearer /i, ""));
  const userId = await findTokenUserId(context, tokenHash);
  if (!userId) throw new ApiError(401, "unauthenticated", "Bearer token is missing, expired or revoked");
  return { userId, tokenHash };
}

/** Revokes the user's tokens, or those that match `condition`, and closes their sockets. */
export async function revokeAccessTokens(db: Database, userId: string, condition?: SQL): Promise<void> {
  await db.delete(accessTokens).where(and(eq(accessTokens.userId, userId), condition));
  await wakeSockets(db, userId);
}

export const deleteExpiredTokensJob: Job<void> = {
  name: "delete_expired_tokens",
  schedule: "20 19 * * *",
  async run({ db, clock }) {
    await db.delete(accessTokens).where(lt(accessTokens.lastUsedAt, subDays(clock.getTime(), TOKEN_IDLE_DAYS)));
  },
};
