import { randomUUID } from "node:crypto";
import { addHours, subHours } from "date-fns";
import { afterEach, describe, expect, it } from "vitest";
import { contentItems } from "../src/features/content/tables";
import { createContentItem, createDriver, createEventItem } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const driverClient = server.requestAs(await createDriver(server));

afterEach(() => server.db.delete(contentItems));

/** Follows every cursor, two items at a time. */
async function listAllTitles(path: string) {
  const titles: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await driverClient.get(path).query({ limit: 2, cursor }).expect(200);
    titles.push(...body.items.map(({ title }: { title: string }) => title));
    cursor = body.nextCursor;
  } while (cursor);
  return titles;
}

async function getUnreadCount(client = driverClient) {
  return (await client.get("/inbox/unread-count").expect(200)).body.unreadCount;
}

describe.each([
  { kind: "message", listPath: "/inbox", detailPath: "/inbox" },
  { kind: "news", listPath: "/news", detailPath: "/articles" },
] as const)("$listPath", ({ kind, listPath, detailPath }) => {
  it("pages from the newest to the oldest", async () => {
    for (const age of [2, 1, 3]) {
      await createContentItem(server, { kind, title: `${age} h`, publishedAt: subHours(server.clock.getTime(), age) });
    }

    expect(await listAllTitles(listPath)).toEqual(["1 h", "2 h", "3 h"]);
  });

  it.each([
    ["a draft", { publishedAt: null }],
    ["a scheduled item", { publishedAt: addHours(new Date(), 1) }],
    ["an expired item", { expiresAt: new Date() }],
  ])("hides %s", async (_title, values) => {
    const { id } = await createContentItem(server, { kind, ...values });

    expect(await listAllTitles(listPath)).toEqual([]);
    await driverClient.get(`${detailPath}/${id}`).expect(404);
  });

  it("omits other kinds", async () => {
    await createEventItem(server);

    expect(await listAllTitles(listPath)).toEqual([]);
  });
});

describe("inbox state", () => {
  it("counts only published messages as unread", async () => {
    await createContentItem(server);
    await createContentItem(server, { publishedAt: null });
    await createContentItem(server, { kind: "news" });

    expect(await getUnreadCount()).toBe(1);
  });

  it("marks a message as read", async () => {
    const { id } = await createContentItem(server);

    await driverClient.put(`/inbox/${id}/read`).expect(204);

    expect((await driverClient.get(`/inbox/${id}`)).body.isRead).toBe(true);
    expect(await getUnreadCount()).toBe(0);
  });

  it("deletes a message from one user's view only", async () => {
    const { id } = await createContentItem(server);

    await driverClient.delete(`/inbox/${id}`).expect(204);

    expect(await listAllTitles("/inbox")).toEqual([]);
    expect(await getUnreadCount(server.requestAs(await createDriver(server)))).toBe(1);
  });

  it("keeps a message deleted when a late read arrives", async () => {
    const { id } = await createContentItem(server);
    await driverClient.delete(`/inbox/${id}`);

    await driverClient.put(`/inbox/${id}/read`).expect(204);

    expect(await listAllTitles("/inbox")).toEqual([]);
  });

  it("responds with 404 to a read of an unknown message", async () => {
    await driverClient.put(`/inbox/${randomUUID()}/read`).expect(404);
  });
});

describe("/events", () => {
  it("pages through upcoming events, soonest first, then past events, latest first", async () => {
    server.clock.setTime(`${new Date().toISOString().slice(0, 10)}T12:00:00+07:00`);
    for (const daysAhead of [-9, 5, -1, 0, 30, -4]) await createEventItem(server, { daysAhead, title: `${daysAhead}` });

    expect(await listAllTitles("/events")).toEqual(["0", "5", "30", "-1", "-4", "-9"]);
  });

  it("returns the date, city and venue", async () => {
    const { id, eventDate } = await createEventItem(server);

    const response = await driverClient.get(`/articles/${id}`);

    expect(response.body).toMatchObject({ eventDate, city: "Jakarta", venue: "JIExpo Kemayoran" });
  });
});
