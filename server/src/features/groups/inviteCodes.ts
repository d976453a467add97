import { randomInt } from "node:crypto";
import { addHours } from "date-fns";
import { eq } from "drizzle-orm";
import type { Context } from "../../http/route";
import { friendGroups, type FriendGroup } from "./tables";

// Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
const CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY";
const CODE_LENGTH = 6;
const CODE_LIFETIME_HOURS = 7 * 24;

/** Accepts any letter case, spaces and hyphens. Returns null if the length is wrong. */
export function normalizeInviteCode(text: string): string | null {
  const code = text.toUpperCase().replace(/[\s-]/g, "");
  return code.length === CODE_LENGTH ? code : null;
}

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

export async function generateInvite({
  db,
  now,
}: Pick<Context, "db" | "now">): Promise<Pick<FriendGroup, "inviteCode" | "inviteExpiresAt">> {
  let inviteCode = generateCode();
  while (await db.$count(friendGroups, eq(friendGroups.inviteCode, inviteCode))) inviteCode = generateCode();
  return { inviteCode, inviteExpiresAt: addHours(now, CODE_LIFETIME_HOURS) };
}
