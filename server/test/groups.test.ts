import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { leaveAllGroups } from "../src/features/groups/membership";
import { friendGroups, memberships } from "../src/features/groups/tables";
import { createDriver, createFriendGroup } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const DAY_MS = 86_400_000;

type Driver = Awaited<ReturnType<typeof createDriver>>;

const createDrivers = (length: number) => Promise.all(Array.from({ length }, () => createDriver(server)));
const joinGroup = (driver: Driver, code: string) => server.requestAs(driver).post("/groups/join").send({ code });
const getGroup = (driver: Driver, id: string) => server.requestAs(driver).get(`/groups/${id}`);
const countMembers = (groupId: string) => server.db.$count(memberships, eq(memberships.groupId, groupId));

async function createGroupOfThree() {
  const [owner, member, newestMember] = await createDrivers(3);
  return { owner, member, group: await createFriendGroup(server, [owner.id, member.id, newestMember.id]) };
}

describe("creating a group", () => {
  it("makes the creator its owner, with sharing off", async () => {
    const response = await server
      .requestAs(await createDriver(server))
      .post("/groups")
      .send({ name: "Mudik" });

    expect(response.body).toMatchObject({
      name: "Mudik",
      members: [{ isOwner: true, isSelf: true, shareUntil: null, position: null }],
    });
  });

  it("issues a 6-character code without look-alike characters", async () => {
    const response = await server
      .requestAs(await createDriver(server))
      .post("/groups")
      .send({ name: "Mudik" });

    expect(response.body.inviteCode).toMatch(/^[^0OQ1IL2Z5S8BUV]{6}$/);
  });

  it("refuses a 21st group", async () => {
    const driver = await createDriver(server);
    await Promise.all(Array.from({ length: 20 }, () => createFriendGroup(server, [driver.id])));

    const response = await server.requestAs(driver).post("/groups").send({ name: "Mudik" });

    expect(response.body.code).toBe("too_many_groups");
  });

  it("lists only the caller's groups, with their member counts", async () => {
    const { member, group } = await createGroupOfThree();
    await createGroupOfThree();

    const response = await server.requestAs(member).get("/groups");

    expect(response.body).toEqual([{ id: group.id, name: group.name, memberCount: 3, shareUntil: null }]);
  });
});

describe("joining a group", () => {
  it("accepts the code in lower case with a space", async () => {
    const { group } = await createGroupOfThree();
    const code = group.inviteCode.toLowerCase().replace(/^.../, "$& ");

    expect((await joinGroup(await createDriver(server), code)).body.members).toHaveLength(4);
  });

  it("changes nothing for a member", async () => {
    const { group, member } = await createGroupOfThree();

    expect((await joinGroup(member, group.inviteCode)).body.members).toHaveLength(3);
  });

  it.each([
    [6.9, 200],
    [7, 422],
  ])("after %d days answers %i", async (dayCount, status) => {
    const { group } = await createGroupOfThree();
    server.clock.advanceTime(dayCount * DAY_MS);

    expect((await joinGroup(await createDriver(server), group.inviteCode)).status).toBe(status);
  });

  it("stops 30 parallel joins at 20 members", async () => {
    const [owner, ...drivers] = await createDrivers(31);
    const group = await createFriendGroup(server, [owner.id]);

    const responses = await Promise.all(drivers.map((driver) => joinGroup(driver, group.inviteCode)));

    expect(await countMembers(group.id)).toBe(20);
    expect(responses.filter(({ body }) => body.code === "group_full")).toHaveLength(11);
  });

  it("refuses even a valid code after 10 attempts", async () => {
    const { group } = await createGroupOfThree();
    const driver = await createDriver(server);
    for (let attempt = 0; attempt < 10; attempt++) await joinGroup(driver, "000000").expect(422);

    expect((await joinGroup(driver, group.inviteCode)).body).toMatchObject({ status: 429, code: "rate_limited" });
  });
});

describe("the owner", () => {
  it("replaces the code", async () => {
    const { owner, group } = await createGroupOfThree();

    await server.requestAs(owner).post(`/groups/${group.id}/invite-code`).expect(204);

    const driver = await createDriver(server);
    expect((await joinGroup(driver, group.inviteCode)).body.code).toBe("invalid_invite_code");
    expect((await joinGroup(driver, (await getGroup(owner, group.id)).body.inviteCode)).status).toBe(200);
  });

  it("removes a member, who cannot return with the old code", async () => {
    const { owner, member, group } = await createGroupOfThree();

    await server.requestAs(owner).delete(`/groups/${group.id}/members/${member.id}`).expect(204);

    expect((await getGroup(member, group.id)).status).toBe(404);
    expect((await joinGroup(member, group.inviteCode)).status).toBe(422);
  });

  it("is the only member who can replace the code", async () => {
    const { member, group } = await createGroupOfThree();

    expect((await server.requestAs(member).post(`/groups/${group.id}/invite-code`)).status).toBe(403);
  });

  it("is the only member who can remove another", async () => {
    const { owner, member, group } = await createGroupOfThree();

    expect((await server.requestAs(member).delete(`/groups/${group.id}/members/${owner.id}`)).status).toBe(403);
  });
});

describe("leaving a group", () => {
  it("passes ownership to the member who joined first", async () => {
    const { owner, member, group } = await createGroupOfThree();

    await server.requestAs(owner).delete(`/groups/${group.id}/membership`).expect(204);

    expect((await getGroup(member, group.id)).body.members).toMatchObject([
      { userId: member.id, isOwner: true },
      { isOwner: false },
    ]);
  });

  it("deletes the group when all members leave at once", async () => {
    const drivers = await createDrivers(5);
    const userIds = drivers.map(({ id }) => id);
    const group = await createFriendGroup(server, userIds);

    await Promise.all(drivers.map((driver) => server.requestAs(driver).delete(`/groups/${group.id}/membership`)));

    expect(await server.db.$count(friendGroups, eq(friendGroups.id, group.id))).toBe(0);
  });

  it("leaves no owned group before an account is deleted", async () => {
    const { owner } = await createGroupOfThree();
    await createFriendGroup(server, [owner.id]);

    await leaveAllGroups(server, owner.id);

    expect(await server.db.$count(friendGroups, eq(friendGroups.ownerId, owner.id))).toBe(0);
  });
});
