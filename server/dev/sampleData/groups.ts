import { addMinutes, subDays, subMinutes } from "date-fns";
import { getOnlyRow } from "../../src/db/database";
import { hashToken } from "../../src/domain/secrets";
import { issueAccessToken } from "../../src/features/auth/accessTokens";
import { generateInvite } from "../../src/features/groups/inviteCodes";
import { savePosition, startSharing } from "../../src/features/groups/sharing";
import { friendGroups, memberships } from "../../src/features/groups/tables";
import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

// A convoy that leaves South Jakarta for the Jagorawi toll road.
const CONVOY_POSITIONS = [
  { lat: -6.2921, lng: 106.8329, ageMinutes: 1 },
  { lat: -6.2748, lng: 106.8213, ageMinutes: 2 },
  { lat: -6.3032, lng: 106.8554, ageMinutes: 14 },
];

export async function insertSampleGroups(context: Context, { ayu, otherDrivers }: SampleAccounts): Promise<void> {
  const { db, now } = context;
  const friendIds = otherDrivers.map(({ user }) => user.id);

  async function insertGroup(name: string, ageDays: number, userIds: string[]): Promise<string> {
    const createdAt = subDays(now, ageDays);
    const invite = await generateInvite({ db, now: createdAt });
    const ownerId = userIds[0] ?? ayu.id;
    const group = getOnlyRow(
      await db
        .insert(friendGroups)
        .values({ name, ownerId, createdAt, ...invite })
        .returning(),
    );
    await db
      .insert(memberships)
      .values(userIds.map((userId, index) => ({ userId, groupId: group.id, joinedAt: addMinutes(createdAt, index) })));
    return group.id;
  }

  const groupId = await insertGroup("Touring Puncak", 2, [ayu.id, ...friendIds]);
  for (const [index, userId] of friendIds.entries()) {
    const position = CONVOY_POSITIONS[index];
    if (!position) break;
    const tokenHash = hashToken(await issueAccessToken(context, userId));
    const sharingContext = { db, now: subMinutes(now, position.ageMinutes), tokenHash };
    await startSharing(sharingContext, { groupId, userId }, 12);
    await savePosition(sharingContext, { groupId, userId }, position);
  }
  await insertGroup("Mudik Jogja", 40, [...friendIds.slice(2), ayu.id]);
}
