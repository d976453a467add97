import { createHash } from "node:crypto";
import { lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/errors";
import type { Job } from "../../jobs/job";
import { rateLimits } from "./tables";

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

type PoolDependency = Pick<Dependencies, "pool">;

function createLimiter({ pool }: PoolDependency, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

// Hashing bounds the key's length and keeps addresses out of the table.
const hashSubject = (subject: string): string => createHash("sha256").update(subject).digest("base64url");

/**
 * Counts one attempt by `subject`, such as an e-mail address, IP address or user ID, and throws a 429 past the limit.
 * It takes its own connection, so call it outside a transaction.
 */
export async function consumeRateLimit(dependencies: PoolDependency, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(hashSubject(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retrySeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(429, "rate_limited", `Rate limit exceeded: name=${limit.name} retrySeconds=${retrySeconds}`);
  }
}

/** Takes back one attempt, for limits that count only failures. */
export async function refundRateLimit(dependencies: PoolDependency, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(dependencies, limit).reward(hashSubject(subject));
}

export const deleteExpiredRateLimitsJob: Job<void> = {
  name: "delete_expired_rate_limits",
  schedule: "7 * * * *",
  async run({ db }) {
    // rate-limiter-flexible reads the system time, not the injected clock.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
