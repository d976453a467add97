import { addHours } from "date-fns";
import { and, eq, gt, isNotNull, isNull, lte, or } from "drizzle-orm";
import type { Database } from "../../db/database";
import { ApiError, createNotFoundError } from "../../http/errors";
import type { Context } from "../../http/route";
import type { Job } from "../../jobs/job";
import { buildMembershipCondition, type MembershipKey } from "./membership";
import { memberships } from "./tables";

type SharingContext = Pick<Context, "db" | "now"> & { tokenHash: string };

const NO_POSITION = { lastLat: null, lastLng: null, lastAt: null };
const NOT_SHARING = { ...NO_POSITION, shareUntil: null, sharingTokenHash: null };

/** The erase job runs once a minute, so a read can meet a session that has ended. */
export function getActiveShareUntil(
  { shareUntil, sharingTokenHash }: { shareUntil: Date | null; sharingTokenHash: string | null },
  now: Date,
): Date | null {
  return sharingTokenHash && shareUntil && shareUntil > now ? shareUntil : null;
}

async function assertMembership(db: Database, key: MembershipKey): Promise<void> {
  if (!(await db.$count(memberships, buildMembershipCondition(key)))) throw createNotFoundError("Group", key.groupId);
}

/** Returns the time at which sharing ends. */
export async function startSharing(
  { db, now, tokenHash }: SharingContext,
  key: MembershipKey,
  hours: number,
): Promise<Date> {
  await assertMembership(db, key);
  const shareUntil = addHours(now, hours);
  await db
    .update(memberships)
    .set({ ...NO_POSITION, shareUntil, sharingTokenHash: tokenHash })
    .where(buildMembershipCondition(key));
  return shareUntil;
}

/** `shareUntil` identifies the session, so that a stop that was queued offline cannot end a later one. */
export async function stopSharing(db: Database, key: MembershipKey, shareUntil: Date): Promise<void> {
  await assertMembership(db, key);
  await db
    .update(memberships)
    .set(NOT_SHARING)
    .where(and(buildMembershipCondition(key), eq(memberships.shareUntil, shareUntil)));
}

export async function savePosition(
  { db, now, tokenHash }: SharingContext,
  key: MembershipKey,
  { lat, lng }: { lat: number; lng: number },
): Promise<void> {
  const [membership] = await db
    .update(memberships)
    .set({ lastLat: lat, lastLng: lng, lastAt: now })
    .where(
      and(buildMembershipCondition(key), gt(memberships.shareUntil, now), eq(memberships.sharingTokenHash, tokenHash)),
    )
    .returning({ userId: memberships.userId });
  if (membership) return;
  await assertMembership(db, key);
  throw new ApiError(409, "sharing_not_active", `Location sharing is off: groupId=${key.groupId}`);
}

export const eraseExpiredPositionsJob: Job<void> = {
  name: "erase_expired_positions",
  schedule: "* * * * *",
  async run({ db, clock }) {
    const { shareUntil, sharingTokenHash } = memberships;
    const hasEnded = or(lte(shareUntil, clock.getTime()), isNull(sharingTokenHash));
    await db
      .update(memberships)
      .set(NOT_SHARING)
      .where(and(isNotNull(shareUntil), hasEnded));
  },
};
