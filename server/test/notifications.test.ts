import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import type { NotificationBatch } from "../src/features/notifications/feed";
import { notifyAllUsers, notifyUser } from "../src/features/notifications/service";
import { notifications, type NotificationKind } from "../src/features/notifications/tables";
import { createDriver, listEmailsTo } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const POLL_OPTIONS = { timeout: 20_000 };

type Driver = Awaited<ReturnType<typeof createDriver>>;

function sendNotification({ id }: Driver, kind: NotificationKind = "claim", title = "Claim approved") {
  const text = { en: { title, body: "Repair is next." }, id: { title: "Klaim disetujui", body: "Lanjut perbaikan." } };
  return server.db.transaction((db) =>
    notifyUser({ ...server.getContext(), db }, { userId: id, kind, targetId: randomUUID(), text }),
  );
}

function sendBroadcast() {
  const broadcast = { kind: "inbox", targetId: randomUUID(), title: "Flood alert", body: "", isSilent: false } as const;
  return server.db.transaction((db) => notifyAllUsers({ ...server.getContext(), db }, broadcast));
}

async function readFeed(driver: Driver, cursor?: string): Promise<NotificationBatch> {
  return (await server.requestAs(driver).get("/notifications").query({ cursor })).body;
}

/** Resolves when the server has answered the subscription with a batch or a close. */
async function openSocket(subscription: { accessToken: string; cursor?: string }) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/notifications/socket`);
  onTestFinished(() => socket.terminate());
  const received: NotificationBatch["notifications"] = [];
  socket.on("message", (data) => received.push(...JSON.parse(data.toString()).notifications));
  const closeCode = once(socket, "close").then(([code]) => code);
  await once(socket, "open");
  socket.send(JSON.stringify({ accessToken: subscription.accessToken, cursor: subscription.cursor }));
  await Promise.race([once(socket, "message"), closeCode]);

  async function waitForTitles(titleCount: number) {
    await vi.waitUntil(() => received.length >= titleCount, POLL_OPTIONS);
    return received.map(({ title }) => title);
  }
  return { waitForTitles, closeCode };
}

describe("socket delivery", () => {
  it("delivers a notification in the user's language", async () => {
    const driver = await createDriver(server, { language: "id" });
    const { waitForTitles } = await openSocket(driver);

    await sendNotification(driver);

    expect(await waitForTitles(1)).toEqual(["Klaim disetujui"]);
  });

  it("does not deliver another user's notification", async () => {
    const driver = await createDriver(server);
    const { waitForTitles } = await openSocket(driver);

    await sendNotification(await createDriver(server), "claim", "For another user");
    await sendNotification(driver, "claim", "For this user");

    expect(await waitForTitles(1)).toEqual(["For this user"]);
  });

  it("delivers what was missed since the cursor, oldest first", async () => {
    const driver = await createDriver(server);
    await sendNotification(driver, "claim", "Already seen");
    const { cursor } = await readFeed(driver);
    await sendNotification(driver, "claim", "First");
    await sendNotification(driver, "claim", "Second");

    const { waitForTitles } = await openSocket({ ...driver, cursor });

    expect(await waitForTitles(2)).toEqual(["First", "Second"]);
  });

  it("delivers a broadcast to every user from one row", async () => {
    const sockets = [await openSocket(await createDriver(server)), await openSocket(await createDriver(server))];
    const previousRowCount = await server.db.$count(notifications);

    await sendBroadcast();

    for (const { waitForTitles } of sockets) expect(await waitForTitles(1)).toEqual(["Flood alert"]);
    expect(await server.db.$count(notifications)).toBe(previousRowCount + 1);
  });
});

describe("socket authentication", () => {
  const password = "correct horse battery";

  it("closes a socket with an unknown token", async () => {
    expect(await (await openSocket({ accessToken: "unknown" })).closeCode).toBe(4401);
  });

  it("closes the socket on sign-out", async () => {
    const driver = await createDriver(server);
    const { closeCode } = await openSocket(driver);

    await server.requestAs(driver).delete("/auth/session");

    expect(await closeCode).toBe(4401);
  });

  it("closes another phone's socket on a password change", async () => {
    const driver = await createDriver(server, { password });
    const otherSession = await server.requestAs().post("/auth/sign-in").send({ email: driver.email, password });
    const { closeCode } = await openSocket(otherSession.body);

    await server.requestAs(driver).put("/me/password").send({ password, newPassword: "a newer passphrase" });

    expect(await closeCode).toBe(4401);
  });

  it("closes the socket on account deletion", async () => {
    const driver = await createDriver(server, { password });
    const { closeCode } = await openSocket(driver);

    await server.requestAs(driver).post("/me/deletion").send({ password });

    expect(await closeCode).toBe(4401);
  });
});

describe("feed", () => {
  it("returns each notification once", async () => {
    const driver = await createDriver(server);
    const { cursor } = await readFeed(driver);
    await sendNotification(driver);

    const firstBatch = await readFeed(driver, cursor);
    const secondBatch = await readFeed(driver, firstBatch.cursor);

    expect([firstBatch.notifications.length, secondBatch.notifications.length]).toEqual([1, 0]);
  });
});

describe("notification toggles", () => {
  const TOGGLES = [
    { kind: "claim", toggle: "isClaimAlertEnabled" },
    { kind: "roadside", toggle: "isRoadsideAlertEnabled" },
    { kind: "quote", toggle: "isQuoteAlertEnabled" },
    { kind: "inbox", toggle: "isInboxAlertEnabled" },
  ] as const;

  async function createDriverWithout(toggle: string) {
    const driver = await createDriver(server);
    await server
      .requestAs(driver)
      .patch("/me")
      .send({ [toggle]: false });
    return { driver, cursor: (await readFeed(driver)).cursor };
  }

  it.each(TOGGLES)("$toggle silences only $kind notifications", async ({ kind, toggle }) => {
    const { driver, cursor } = await createDriverWithout(toggle);

    for (const entry of TOGGLES) await sendNotification(driver, entry.kind);

    const { notifications: received } = await readFeed(driver, cursor);
    expect(received.filter(({ isSilent }) => isSilent)).toMatchObject([{ kind }]);
  });

  it("silences a broadcast for a user who turned inbox alerts off", async () => {
    const { driver, cursor } = await createDriverWithout("isInboxAlertEnabled");

    await sendBroadcast();

    expect((await readFeed(driver, cursor)).notifications).toMatchObject([{ isSilent: true }]);
  });

  it("e-mails a claim alert", async () => {
    const driver = await createDriver(server);

    await sendNotification(driver);

    expect(await listEmailsTo(server, driver.email)).toMatchObject([{ subject: "Claim approved" }]);
  });

  it("sends no e-mail to a user who turned claim alerts off", async () => {
    const { driver } = await createDriverWithout("isClaimAlertEnabled");

    await sendNotification(driver);

    expect(await listEmailsTo(server, driver.email)).toEqual([]);
  });
});
