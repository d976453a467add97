import type { Page } from "@playwright/test";
import { expect, listSeriousViolations, signInToConsole, test } from "../support/consoleTest";

const MARKUP = `<script>alert("x")</script> & 'quotes'`;
const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
  "base64",
);

async function startNewItem(page: Page, title: string, body = "Details follow.") {
  await page.goto("/console/content");
  await page.getByRole("button", { name: "New item" }).click();
  await page.getByLabel("Title", { exact: true }).fill(title);
  await page.getByLabel("Body").fill(body);
}

test.beforeEach(({ page, server }) => signInToConsole(page, server));

test("a published message reaches the driver's inbox as typed, with its image", async ({ page, server }) => {
  const driver = await server.call("createDriver");
  await startNewItem(page, MARKUP, MARKUP);

  await page
    .getByLabel("Image (optional)")
    .setInputFiles({ name: "a.png", mimeType: "image/png", buffer: ONE_PIXEL_PNG });
  await page.getByAltText("Preview").waitFor();
  await page.getByLabel("Publishing").selectOption("Now");
  await page.getByRole("button", { name: "Publish", exact: true }).click();

  await expect(page.getByRole("row").filter({ hasText: MARKUP })).toContainText("Published");
  const inbox = await server.requestAs(driver, "GET", "/inbox");
  expect(inbox.items).toMatchObject([{ title: MARKUP, body: MARKUP, imageId: expect.any(String), isRead: false }]);
});

test("a scheduled event appears at its time in WIB", async ({ page, server }) => {
  const year = new Date().getFullYear() + 2;
  await startNewItem(page, "Motor Week");

  await page.getByRole("dialog").getByRole("button", { name: "Event" }).click();
  await page.getByLabel("Event date").fill(`${year}-03-20`);
  await page.getByLabel("City").fill("Jakarta");
  await page.getByLabel("Venue").fill("JIExpo");
  await page.getByLabel("Publishing").selectOption("At a set time");
  await page.getByLabel("Publish at (WIB)").fill(`${year}-03-01T09:00`);
  await page.getByRole("button", { name: "Schedule" }).click();

  await expect(page.getByRole("row", { name: /Motor Week/ })).toContainText("Scheduled");
  await server.call("setTime", `${year}-03-01T02:00:01Z`);
  const events = await server.requestAs(await server.call("createDriver"), "GET", "/events");
  expect(events.items).toMatchObject([
    { publishedAt: `${year}-03-01T02:00:00.000Z`, city: "Jakarta", venue: "JIExpo" },
  ]);
});

test("an edit that a colleague overtook shows a conflict and keeps the text", async ({ page, server }) => {
  const item = await server.call("createContentItem");
  await page.goto(`/console/content?item=${item.id}`);
  await page.getByLabel("Body").fill("My text");
  await server.requestAs(await server.call("createStaff"), "PUT", `/staff/content/${item.id}`, {
    ...item,
    publication: "now",
    scheduledAt: null,
    event: null,
  });

  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByRole("alert")).toContainText("A colleague changed this item.");
  await expect(page.getByLabel("Body")).toHaveValue("My text");
});

test("the editor has no serious accessibility violation", async ({ page, server }) => {
  const item = await server.call("createEventItem");

  await page.goto(`/console/content?item=${item.id}`);
  await page.getByLabel("Venue").waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});
