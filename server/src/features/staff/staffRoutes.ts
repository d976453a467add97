import { hoursToMilliseconds } from "date-fns";
import { and, eq, isNull } from "drizzle-orm";
import type { CookieOptions } from "express";
import { z } from "zod";
import type { Config } from "../../config";
import { getOnlyRow } from "../../db/database";
import { verifyPassword } from "../../domain/secrets";
import { ApiError } from "../../http/errors";
import { defineRoute } from "../../http/route";
import { emailSchema } from "../../http/schemas";
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../rateLimits/service";
import { createStaffSession, deleteStaffSession, STAFF_COOKIE_NAME, STAFF_SESSION_HOURS } from "./sessions";
import { staffAccounts } from "./tables";

const FAILURES_PER_EMAIL: RateLimit = { name: "staff_sign_in_email", maxAttempts: 10, windowSeconds: 900 };
const FAILURES_PER_IP: RateLimit = { name: "staff_sign_in_ip", maxAttempts: 50, windowSeconds: 900 };

const staffProfileSchema = z
  .object({ id: z.string(), email: z.string(), name: z.string() })
  .meta({ id: "StaffProfile" });

function getCookieOptions(config: Config): CookieOptions {
  return { httpOnly: true, sameSite: "strict", secure: config.PUBLIC_URL.startsWith("https:"), path: "/staff" };
}

const signInStaff = defineRoute({
  operationId: "signInStaff",
  method: "post",
  path: "/staff/session",
  access: "public",
  body: z.object({ email: emailSchema, password: z.string().min(1).max(200) }),
  result: staffProfileSchema,
  async handle(context) {
    const { db, config, body, request, response } = context;
    const ipAddress = request.ip ?? "";
    await consumeRateLimit(context, FAILURES_PER_IP, ipAddress);
    await consumeRateLimit(context, FAILURES_PER_EMAIL, body.email);
    const [account] = await db
      .select()
      .from(staffAccounts)
      .where(and(eq(staffAccounts.email, body.email), isNull(staffAccounts.disabledAt)));
    const isPasswordValid = await verifyPassword(body.password, account?.passwordHash);
    if (!account || !isPasswordValid) throw new ApiError(400, "invalid_credentials", "E-mail or password is wrong");

    await refundRateLimit(context, FAILURES_PER_IP, ipAddress);
    await refundRateLimit(context, FAILURES_PER_EMAIL, body.email);
    response.cookie(STAFF_COOKIE_NAME, await createStaffSession(context, account.id), {
      ...getCookieOptions(config),
      maxAge: hoursToMilliseconds(STAFF_SESSION_HOURS),
    });
    return account;
  },
});

const getStaffProfile = defineRoute({
  operationId: "getStaffProfile",
  method: "get",
  path: "/staff/session",
  access: "staff",
  result: staffProfileSchema,
  handle: async ({ db, staffId }) =>
    getOnlyRow(await db.select().from(staffAccounts).where(eq(staffAccounts.id, staffId))),
});

const signOutStaff = defineRoute({
  operationId: "signOutStaff",
  method: "delete",
  path: "/staff/session",
  access: "staff",
  async handle(context) {
    await deleteStaffSession(context, context.request);
    context.response.clearCookie(STAFF_COOKIE_NAME, getCookieOptions(context.config));
  },
});

export const staffSessionRoutes = [signInStaff, getStaffProfile, signOutStaff];
