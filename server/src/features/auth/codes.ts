import { createHmac, randomInt, randomUUID } from "node:crypto";
import { subHours, subMinutes } from "date-fns";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Config } from "../../config";
import type { Database } from "../../db/database";
import { createFieldError, type ApiError } from "../../http/errors";
import { enqueueJob, type Job } from "../../jobs/job";
import { users, type Language } from "../account/tables";
import { CODE_FAILURES, CODE_REQUESTS, countAttempt, refundAttempt, type RequestContext } from "./attemptLimits";
import { buildCodeEmail, buildNoCodeEmail } from "./codeEmails";
import { oneTimeCodes, type CodePurpose } from "./tables";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
// After an SMTP outage of this length, nobody is waiting for the code.
const DELIVERY_TIMEOUT_MINUTES = 30;

function computeCodeHmac(config: Config, requestId: string, code: string): string {
  return createHmac("sha256", config.SECRET_KEY).update(`one_time_code:${requestId}:${code}`).digest("base64url");
}

/** One error for every cause, so that it reveals nothing about the address. */
export function createInvalidCodeError(): ApiError {
  return createFieldError("code", "invalid_code", "Code is wrong, expired, used or out of attempts");
}

/** Generates the code here, so that it is in no job payload. A retry sends a new code. */
export const sendCodeJob: Job<{ requestId: string }> = {
  name: "send_code",
  async run({ db, clock, config, mailer }, { requestId }) {
    const now = clock.getTime();
    const isRequest = eq(oneTimeCodes.requestId, requestId);
    const [row] = await db
      .select({ request: oneTimeCodes, accountLanguage: users.language })
      .from(oneTimeCodes)
      .leftJoin(users, eq(users.email, oneTimeCodes.email))
      .where(and(isRequest, gt(oneTimeCodes.requestedAt, subMinutes(now, DELIVERY_TIMEOUT_MINUTES))));
    if (!row) return;

    const { email, purpose } = row.request;
    const language = row.accountLanguage ?? row.request.language;
    const hasAccount = row.accountLanguage !== null;
    const qualifiesForCode = purpose === "sign_up" ? !hasAccount : hasAccount;
    if (!qualifiesForCode) return mailer.sendEmail({ to: email, ...buildNoCodeEmail(language, hasAccount) });

    const code = String(randomInt(1_000_000)).padStart(6, "0");
    await db
      .update(oneTimeCodes)
      .set({ codeHmac: computeCodeHmac(config, requestId, code), sentAt: now })
      .where(isRequest);
    await mailer.sendEmail({
      to: email,
      ...buildCodeEmail(language, { purpose, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    });
  },
};

/** Replaces any earlier code. It does the same work whether or not the address has an account. */
export async function requestCode(
  context: RequestContext,
  request: { email: string; purpose: CodePurpose; language: Language },
): Promise<void> {
  await countAttempt(context, CODE_REQUESTS, request.email);
  const requestId = randomUUID();
  const values = { ...request, requestId, codeHmac: null, attemptCount: 0, requestedAt: context.now, sentAt: null };
  await context.db.transaction(async (db) => {
    await db
      .insert(oneTimeCodes)
      .values(values)
      .onConflictDoUpdate({ target: [oneTimeCodes.email, oneTimeCodes.purpose], set: values });
    await enqueueJob(db, sendCodeJob, { requestId });
  });
}

/**
 * Counts one attempt and returns the ID of the code's request, to pass to `consumeCode`.
 * Call it outside a transaction, so that a failed attempt stays counted.
 */
export async function verifyCode(
  context: RequestContext,
  purpose: CodePurpose,
  { email, code }: { email: string; code: string },
): Promise<string> {
  await countAttempt(context, CODE_FAILURES, email);
  const [request] = await context.db
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(
        eq(oneTimeCodes.email, email),
        eq(oneTimeCodes.purpose, purpose),
        lt(oneTimeCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(oneTimeCodes.sentAt, subMinutes(context.now, CODE_LIFETIME_MINUTES)),
      ),
    )
    .returning();
  if (!request || request.codeHmac !== computeCodeHmac(context.config, request.requestId, code)) {
    throw createInvalidCodeError();
  }
  await refundAttempt(context, CODE_FAILURES, email);
  return request.requestId;
}

/** Call this in the transaction that the code authorizes. Of parallel uses, one succeeds. */
export async function consumeCode(db: Database, requestId: string): Promise<void> {
  const deleted = await db.delete(oneTimeCodes).where(eq(oneTimeCodes.requestId, requestId)).returning();
  if (deleted.length === 0) throw createInvalidCodeError();
}

export const deleteExpiredCodesJob: Job<void> = {
  name: "delete_expired_codes",
  schedule: "23 * * * *",
  async run({ db, clock }) {
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.requestedAt, subHours(clock.getTime(), 1)));
  },
};
