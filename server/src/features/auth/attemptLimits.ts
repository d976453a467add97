import type { Request } from "express";
import type { Context } from "../../http/route";
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../rateLimits/service";

export type RequestContext = Context & { request: Request };

interface AttemptLimits {
  perEmail: RateLimit;
  /** Far higher than `perEmail`, because a mobile carrier puts many users behind one IP address. */
  perIp: RateLimit;
}

export const CODE_REQUESTS: AttemptLimits = {
  perEmail: { name: "code_request_email", maxAttempts: 8, windowSeconds: 3600 },
  perIp: { name: "code_request_ip", maxAttempts: 300, windowSeconds: 900 },
};

export const CODE_FAILURES: AttemptLimits = {
  perEmail: { name: "code_failure_email", maxAttempts: 10, windowSeconds: 3600 },
  perIp: { name: "code_failure_ip", maxAttempts: 300, windowSeconds: 900 },
};

export const PASSWORD_FAILURES: AttemptLimits = {
  perEmail: { name: "password_failure_email", maxAttempts: 10, windowSeconds: 900 },
  perIp: { name: "password_failure_ip", maxAttempts: 300, windowSeconds: 900 },
};

export async function countAttempt(context: RequestContext, limits: AttemptLimits, email: string): Promise<void> {
  await consumeRateLimit(context, limits.perIp, context.request.ip ?? "");
  await consumeRateLimit(context, limits.perEmail, email);
}

/** A failure limit counts each attempt first and refunds a success, so that parallel guesses cannot pass it. */
export async function refundAttempt(context: RequestContext, limits: AttemptLimits, email: string): Promise<void> {
  await refundRateLimit(context, limits.perIp, context.request.ip ?? "");
  await refundRateLimit(context, limits.perEmail, email);
}
