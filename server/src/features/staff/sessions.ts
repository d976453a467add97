import { parse as parseCookies } from "cookie";
import { addHours } from "date-fns";
import { and, eq, gt, isNull, lte } from "drizzle-orm";
import type { Request } from "express";
import { generateToken, hashToken } from "../../domain/secrets";
import { ApiError } from "../../http/errors";
import type { Context } from "../../http/route";
import { staffAccounts, staffSessions } from "./tables";

export const STAFF_COOKIE_NAME = "kemudi_staff";
export const STAFF_SESSION_HOURS = 12;

type SessionContext = Pick<Context, "db" | "now">;

function getSessionTokenHash(request: Request): string {
  return hashToken(parseCookies(request.headers.cookie ?? "")[STAFF_COOKIE_NAME] ?? "");
}

/** Returns the value of the session cookie. */
export async function createStaffSession({ db, now }: SessionContext, staffId: string): Promise<string> {
  const token = generateToken();
  await db.delete(staffSessions).where(and(eq(staffSessions.staffId, staffId), lte(staffSessions.expiresAt, now)));
  await db
    .insert(staffSessions)
    .values({ tokenHash: hashToken(token), staffId, expiresAt: addHours(now, STAFF_SESSION_HOURS) });
  return token;
}

export async function deleteStaffSession({ db }: SessionContext, request: Request): Promise<void> {
  await db.delete(staffSessions).where(eq(staffSessions.tokenHash, getSessionTokenHash(request)));
}

export async function authenticateStaff({ db, now }: SessionContext, request: Request): Promise<{ staffId: string }> {
  // SameSite=Strict still sends the cookie from a sibling subdomain.
  if (request.method !== "GET" && request.headers["sec-fetch-site"] === "same-site") {
    throw new ApiError(403, "cross_origin_request", "Staff writes must come from the console's origin");
  }
  const [session] = await db
    .select({ staffId: staffSessions.staffId })
    .from(staffSessions)
    .innerJoin(staffAccounts, eq(staffAccounts.id, staffSessions.staffId))
    .where(
      and(
        eq(staffSessions.tokenHash, getSessionTokenHash(request)),
        gt(staffSessions.expiresAt, now),
        isNull(staffAccounts.disabledAt),
      ),
    );
  if (!session) throw new ApiError(401, "unauthenticated", "Staff session is missing, expired or revoked");
  return session;
}
