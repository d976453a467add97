import { describe, expect, it } from "vitest";
import { eraseExpiredPositionsJob } from "../src/features/groups/sharing";
import { createDriver, createFriendGroup, getMembership, sharePosition } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const HOUR_MS = 3_600_000;
const POSITION = { lat: -6.5971, lng: 106.806 };
const ERASED_COLUMNS = { shareUntil: null, lastLat: null, lastLng: null, lastAt: null };

async function createPair() {
  const [sharer, friend] = await Promise.all([createDriver(server), createDriver(server)]);
  const { id: groupId } = await createFriendGroup(server, [sharer.id, friend.id]);
  return {
    sharer,
    friend,
    groupId,
    client: server.requestAs(sharer),
    getVisiblePosition: async () => (await server.requestAs(friend).get(`/groups/${groupId}`)).body.members[0].position,
  };
}

describe("starting", () => {
  it("shows the member's position to the group", async () => {
    const { client, groupId, getVisiblePosition } = await createPair();

    await client.put(`/groups/${groupId}/sharing`).send({ hours: 1 }).expect(200);
    await client.put(`/groups/${groupId}/position`).send(POSITION).expect(204);

    expect(await getVisiblePosition()).toMatchObject(POSITION);
  });

  it.each([1, 4, 12])("ends after %i hours", async (hours) => {
    const { client, groupId } = await createPair();

    const { body } = await client.put(`/groups/${groupId}/sharing`).send({ hours });

    expect((Date.parse(body.shareUntil) - server.clock.getTime().getTime()) / HOUR_MS).toBeCloseTo(hours, 1);
  });

  it("refuses another duration", async () => {
    const { client, groupId } = await createPair();

    expect((await client.put(`/groups/${groupId}/sharing`).send({ hours: 24 })).status).toBe(422);
  });
});

describe("visibility", () => {
  it("shows a non-member no position", async () => {
    const { sharer, groupId } = await createPair();
    await sharePosition(server, groupId, sharer);

    const response = await server.requestAs(await createDriver(server)).get(`/groups/${groupId}`);

    expect(response.body).toMatchObject({ status: 404, code: "not_found" });
  });

  it("keeps a position out of the member's other groups", async () => {
    const { sharer, friend, getVisiblePosition } = await createPair();
    const otherGroup = await createFriendGroup(server, [sharer.id, friend.id]);

    await sharePosition(server, otherGroup.id, sharer);

    expect(await getVisiblePosition()).toBeNull();
  });

  it("refuses a position from a non-member", async () => {
    const { groupId } = await createPair();
    const client = server.requestAs(await createDriver(server));

    expect((await client.put(`/groups/${groupId}/position`).send(POSITION)).status).toBe(404);
  });
});

describe("expiry", () => {
  it("hides the position before the job erases it", async () => {
    const { sharer, groupId, getVisiblePosition } = await createPair();
    await sharePosition(server, groupId, sharer);

    server.clock.advanceTime(HOUR_MS);

    expect(await getVisiblePosition()).toBeNull();
  });

  it("erases the position from the database", async () => {
    const { sharer, groupId } = await createPair();
    await sharePosition(server, groupId, sharer);
    server.clock.advanceTime(HOUR_MS);

    await eraseExpiredPositionsJob.run(server);

    expect(await getMembership(server, groupId, sharer.id)).toMatchObject(ERASED_COLUMNS);
  });

  it("leaves a current position", async () => {
    const { sharer, groupId, getVisiblePosition } = await createPair();
    await sharePosition(server, groupId, sharer);

    await eraseExpiredPositionsJob.run(server);

    expect(await getVisiblePosition()).not.toBeNull();
  });

  it("refuses a late position", async () => {
    const { sharer, client, groupId } = await createPair();
    await sharePosition(server, groupId, sharer);
    server.clock.advanceTime(HOUR_MS);

    const response = await client.put(`/groups/${groupId}/position`).send(POSITION);

    expect(response.body).toMatchObject({ status: 409, code: "sharing_not_active" });
  });
});

describe("stopping", () => {
  it("erases the position, and a late one does not restart sharing", async () => {
    const { sharer, client, groupId } = await createPair();
    const shareUntil = (await sharePosition(server, groupId, sharer)).toISOString();

    await client.delete(`/groups/${groupId}/sharing`).query({ shareUntil }).expect(204);
    await client.put(`/groups/${groupId}/position`).send(POSITION).expect(409);

    expect(await getMembership(server, groupId, sharer.id)).toMatchObject(ERASED_COLUMNS);
  });

  it("follows from signing out", async () => {
    const { sharer, client, groupId, getVisiblePosition } = await createPair();
    await sharePosition(server, groupId, sharer);

    await client.delete("/auth/session").expect(204);

    expect(await getVisiblePosition()).toBeNull();
    await eraseExpiredPositionsJob.run(server);
    expect(await getMembership(server, groupId, sharer.id)).toMatchObject(ERASED_COLUMNS);
  });

  it("does not end a later session", async () => {
    const { sharer, client, groupId, getVisiblePosition } = await createPair();
    const shareUntil = (await sharePosition(server, groupId, sharer)).toISOString();
    server.clock.advanceTime(60_000);
    await sharePosition(server, groupId, sharer);

    await client.delete(`/groups/${groupId}/sharing`).query({ shareUntil }).expect(204);

    expect(await getVisiblePosition()).not.toBeNull();
  });
});
