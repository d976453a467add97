import { test } from "../support/screenshotTest";

test("Inbox, News and Events, and the console's content", async ({ app, page, server, staffConsole }) => {
  await server.call("createContentItem", {
    title: "Changes to the opening hours of every branch and service center in Greater Jakarta during the holidays",
  });
  await app.open();
  await app.press(/^Inbox, /);
  await page.getByText("Welcome to Kemudi").waitFor();
  await app.capture("inbox");
  await app.press(/Free rainy season check/);
  await app.capture("inbox-message");
  await app.press("Delete message");
  await app.capture("inbox-delete");

  await app.open();
  await app.press("News");
  await page.getByText("Five checks before a long trip").waitFor();
  await app.capture("news");
  await app.press("Events");
  await page.getByText("Highland Touring Day").waitFor();
  await app.capture("events");
  await app.press(/^Nusantara Motor Week/);
  await app.capture("event");
  await page.context().setOffline(true);
  await app.capture("event-offline");
  await page.context().setOffline(false);

  await staffConsole.open("/content");
  await page.getByText("Nusantara Motor Week").waitFor();
  await staffConsole.capture("content");
  await page.getByText("Nusantara Motor Week").click();
  await staffConsole.capture("content-editor");
});

test("Inbox and News without content", async ({ app, server }) => {
  await server.call("deleteContentItems");
  await app.open();
  await app.press("Inbox");
  await app.capture("inbox-empty");
  await app.press("Read the news");
  await app.capture("news-empty");
  await app.breakRequests("/events", "hang");
  await app.press("Events");
  await app.capture("events-loading");
  await app.breakRequests("/inbox", "error");
  await app.open();
  await app.press("Inbox");
  await app.capture("inbox-error");
  await app.breakRequests("/inbox", "hang");
  await app.open();
  await app.press("Inbox");
  await app.capture("inbox-loading");
  await app.breakRequests("/news", "error");
  await app.open();
  await app.press("News");
  await app.capture("news-error");
});
