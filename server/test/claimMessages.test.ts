import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { users } from "../src/features/account/tables";
import { notifications } from "../src/features/notifications/tables";
import { createClaimMessage, createClaimScenario, createDriver } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

async function arrangeThread() {
  const { driver, staff, claim } = await createClaimScenario(server);
  return {
    claim,
    path: `/claims/${claim.id}`,
    driverClient: server.requestAs(driver),
    staffClient: server.requestAs(staff),
    fromDriver: { claimId: claim.id, userId: driver.id },
    fromStaff: { claimId: claim.id, staffId: staff.id },
  };
}

describe("thread", () => {
  it("lists both sides newest first, across pages", async () => {
    const { path, driverClient, staffClient } = await arrangeThread();
    await staffClient.post(`/staff${path}/messages`).send({ id: randomUUID(), body: "Is Tuesday fine?" });
    await driverClient.post(`${path}/messages`).send({ id: randomUUID(), body: "Yes" });

    const firstPage = (await driverClient.get(`${path}/messages?limit=1`)).body;
    const secondPage = (await driverClient.get(`${path}/messages?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { body: "Yes", staffName: null },
      { body: "Is Tuesday fine?", staffName: "Rina Hartono" },
    ]);
  });

  it("alerts the driver to a staff message only", async () => {
    const { claim, fromDriver, fromStaff } = await arrangeThread();

    await createClaimMessage(server, { ...fromDriver, body: "Any news?" });
    await createClaimMessage(server, { ...fromStaff, body: "Tomorrow" });

    const pushes = await server.db.select().from(notifications).where(eq(notifications.targetId, claim.id));
    expect(pushes.filter(({ isSilent }) => !isSilent)).toMatchObject([{ body: "New message: Tomorrow" }]);
  });

  it("stores a repeated message once", async () => {
    const { path, driverClient } = await arrangeThread();
    const message = { id: randomUUID(), body: "Any news?" };

    await driverClient.post(`${path}/messages`).send(message).expect(204);
    await driverClient.post(`${path}/messages`).send(message).expect(204);

    expect((await driverClient.get(`${path}/messages`)).body.items).toHaveLength(1);
  });

  it("refuses a used ID with another body", async () => {
    const { path, driverClient, fromDriver } = await arrangeThread();
    const id = await createClaimMessage(server, fromDriver);

    const response = await driverClient.post(`${path}/messages`).send({ id, body: "Other text" });

    expect(response.body).toMatchObject({ status: 409, code: "id_conflict" });
  });

  it("is closed to another driver", async () => {
    const { path, fromStaff } = await arrangeThread();
    const lastMessageId = await createClaimMessage(server, fromStaff);
    const otherClient = server.requestAs(await createDriver(server));

    const responses = await Promise.all([
      otherClient.get(`${path}/messages`),
      otherClient.post(`${path}/messages`).send({ id: randomUUID(), body: "Hello" }),
      otherClient.put(`${path}/read-mark`).send({ lastMessageId }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it("outlives the account", async () => {
    const { path, staffClient, fromDriver } = await arrangeThread();
    await createClaimMessage(server, fromDriver);

    await server.db.delete(users).where(eq(users.id, fromDriver.userId));

    expect((await staffClient.get(`/staff${path}/messages`)).body.items).toHaveLength(1);
  });

  it("takes no message for a deleted account", async () => {
    const { path, staffClient, fromDriver } = await arrangeThread();
    await server.db.delete(users).where(eq(users.id, fromDriver.userId));

    const response = await staffClient.post(`/staff${path}/messages`).send({ id: randomUUID(), body: "Hello" });

    expect(response.body).toMatchObject({ status: 409, code: "account_deleted" });
  });
});

describe("unread marks", () => {
  it("count the other side's messages", async () => {
    const { path, driverClient, staffClient, fromDriver, fromStaff } = await arrangeThread();

    for (const author of [fromStaff, fromStaff, fromDriver]) await createClaimMessage(server, author);

    expect((await driverClient.get("/claims")).body.items[0].unreadMessageCount).toBe(2);
    expect((await staffClient.get(`/staff${path}`)).body.unreadMessageCount).toBe(1);
  });

  it("clear only for the side that read", async () => {
    const { path, driverClient, staffClient, fromDriver, fromStaff } = await arrangeThread();
    await createClaimMessage(server, fromStaff);
    const lastMessageId = await createClaimMessage(server, fromDriver);

    await staffClient.put(`/staff${path}/read-mark`).send({ lastMessageId });

    expect((await staffClient.get(`/staff${path}`)).body.unreadMessageCount).toBe(0);
    expect((await driverClient.get(path)).body.unreadMessageCount).toBe(1);
  });

  it("stay on a message that arrived after the last one shown", async () => {
    const { path, driverClient, fromStaff } = await arrangeThread();
    const lastMessageId = await createClaimMessage(server, fromStaff);
    await createClaimMessage(server, fromStaff);

    await driverClient.put(`${path}/read-mark`).send({ lastMessageId });

    expect((await driverClient.get(path)).body.unreadMessageCount).toBe(1);
  });
});
