import { addHours, addMinutes, subDays, subMinutes } from "date-fns";
import { getOnlyRow } from "../../src/db/database";
import { generateInvite } from "../../src/features/groups/inviteCodes";
import { friendGroups, memberships } from "../../src/features/groups/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

// A convoy that leaves South Jakarta for the Jagorawi toll road.
const CONVOY_POSITIONS = [
  { lastLat: -6.2921, lastLng: 106.8329, ageMinutes: 1 },
  { lastLat: -6.2748, lastLng: 106.8213, ageMinutes: 2 },
  { lastLat: -6.3032, lastLng: 106.8554, ageMinutes: 14 },
];

export async function insertSampleGroups(context: Context, { ayu, otherDrivers }: SampleAccounts): Promise<void> {
  const { db, now } = context;
  const friendIds = otherDrivers.map(({ user }) => user.id);

  async function insertGroup(name: string, ageDays: number, members: { userId: string }[]): Promise<void> {
    const createdAt = subDays(now, ageDays);
    const invite = await generateInvite({ db, now: createdAt });
    const ownerId = members[0]?.userId ?? ayu.id;
    const group = getOnlyRow(
      await db
        .insert(friendGroups)
        .values({ name, ownerId, createdAt, ...invite })
        .returning(),
    );
    await db
      .insert(memberships)
      .values(
        members.map((member, index) => ({ ...member, groupId: group.id, joinedAt: addMinutes(createdAt, index) })),
      );
  }

  const convoyMembers = friendIds.map((userId, index) => {
    const position = CONVOY_POSITIONS[index];
    if (!position) return { userId };
    const { lastLat, lastLng, ageMinutes } = position;
    return { userId, lastLat, lastLng, lastAt: subMinutes(now, ageMinutes), shareUntil: addHours(now, 11) };
  });
  await insertGroup("Touring Puncak", 2, [{ userId: ayu.id }, ...convoyMembers]);
  await insertGroup(
    "Mudik Jogja",
    40,
    [...friendIds.slice(2), ayu.id].map((userId) => ({ userId })),
  );
}
