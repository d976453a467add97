import { randomUUID } from "node:crypto";
import { addHours, hoursToMilliseconds, subHours } from "date-fns";
import { and, eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { announceMessagesJob } from "../src/features/content/announcements";
import { inboxStates } from "../src/features/content/tables";
import { notifications } from "../src/features/notifications/tables";
import { deleteExpiredPhotosJob } from "../src/features/photos/service";
import { createDriver, createPhoto, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staffClient = server.requestAs(await createStaff(server));
const driverClient = server.requestAs(await createDriver(server));

const INPUT = {
  title: "Free flood check",
  body: "Visit any service center.",
  imageId: null,
  publication: "now",
  scheduledAt: null,
  expiresAt: null,
  event: null,
};

async function postContent(values: object = {}) {
  return (await staffClient.post("/staff/content").send({ ...INPUT, id: randomUUID(), kind: "message", ...values }))
    .body;
}

async function putContent(item: { id: string; version: number }, values: object = {}) {
  return (await staffClient.put(`/staff/content/${item.id}`).send({ ...INPUT, version: item.version, ...values })).body;
}

function listNotifications(targetId: string, { isSilent = false } = {}) {
  return server.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.targetId, targetId), eq(notifications.isSilent, isSilent)));
}

describe("announcements", () => {
  it("publishes to every user with one notification row and no row per user", async () => {
    await createDriver(server);

    const { id } = await postContent();

    expect(await listNotifications(id)).toMatchObject([{ userId: null, kind: "inbox", title: INPUT.title }]);
    expect(await server.db.$count(inboxStates)).toBe(0);
  });

  it.each([
    ["a draft", { publication: "draft" }],
    ["news", { kind: "news" }],
    ["a message before its time", { publication: "scheduled", scheduledAt: addHours(new Date(), 5) }],
  ])("does not announce %s", async (_title, values) => {
    const { id } = await postContent(values);

    await announceMessagesJob.run(server);

    expect(await listNotifications(id)).toEqual([]);
  });

  it("announces a scheduled message once, at its time", async () => {
    const { id } = await postContent({ publication: "scheduled", scheduledAt: addHours(server.clock.getTime(), 1) });
    server.clock.advanceTime(hoursToMilliseconds(1));

    await Promise.all([announceMessagesJob.run(server), announceMessagesJob.run(server)]);

    expect(await listNotifications(id)).toHaveLength(1);
  });

  it("refreshes inboxes with no second alert after an edit", async () => {
    const item = await postContent();

    await putContent(item, { title: "Corrected" });

    expect(await listNotifications(item.id)).toHaveLength(1);
    expect(await listNotifications(item.id, { isSilent: true })).toHaveLength(1);
  });

  it("publishes once when the request is repeated", async () => {
    const { id } = await postContent();

    expect(await postContent({ id })).toMatchObject({ id, status: "published" });
    expect(await listNotifications(id)).toHaveLength(1);
  });
});

describe("editing", () => {
  it("keeps the publishing time of a published item", async () => {
    const item = await postContent();
    server.clock.advanceTime(hoursToMilliseconds(1));

    expect(await putContent(item)).toMatchObject({ publishedAt: item.publishedAt });
  });

  it("withdraws an item that is saved as a draft", async () => {
    const item = await postContent();

    await putContent(item, { publication: "draft" });

    await driverClient.get(`/inbox/${item.id}`).expect(404);
  });

  it("refuses an edit of an outdated version", async () => {
    const item = await postContent();
    await putContent(item, { title: "First edit" });

    expect(await putContent(item, { title: "Second edit" })).toMatchObject({ status: 409, code: "version_conflict" });
  });

  it("refuses a used ID with other text", async () => {
    const { id } = await postContent();

    expect(await postContent({ id, title: "Other" })).toMatchObject({ status: 409, code: "id_conflict" });
  });

  it.each([
    ["scheduledAt", { publication: "scheduled", scheduledAt: subHours(new Date(), 1) }],
    ["expiresAt", { expiresAt: subHours(new Date(), 1) }],
    ["event", { kind: "event" }],
  ])("rejects an invalid %s", async (field, values) => {
    expect(await postContent(values)).toMatchObject({ status: 422, errors: [{ field }] });
  });

  it("deletes a message that drivers have read", async () => {
    const { id } = await postContent();
    await driverClient.put(`/inbox/${id}/read`);

    await staffClient.delete(`/staff/content/${id}`).expect(204);

    await driverClient.get(`/inbox/${id}`).expect(404);
  });

  it("filters the list by title and status", async () => {
    const draft = await postContent({ title: "Mudik 100% aman", publication: "draft" });
    await postContent({ title: "Mudik 100% aman" });

    const response = await staffClient.get("/staff/content").query({ search: "100%", status: "draft" });

    expect(response.body.items).toMatchObject([{ id: draft.id }]);
  });
});

describe("images", () => {
  it("serves an item's image to drivers", async () => {
    const { imageId } = await postContent({ imageId: await createPhoto(server, null) });

    await driverClient.get(`/photos/${imageId}`).expect(200);
  });

  it("refuses a driver's upload as an image", async () => {
    const imageId = await createPhoto(server, (await createDriver(server)).id);

    expect(await postContent({ imageId })).toMatchObject({ status: 422, code: "photo_missing" });
  });

  it("deletes a removed image", async () => {
    const item = await postContent({ imageId: await createPhoto(server, null) });

    await putContent(item, { imageId: null });
    await deleteExpiredPhotosJob.run(server);

    await driverClient.get(`/photos/${item.imageId}`).expect(404);
  });
});
