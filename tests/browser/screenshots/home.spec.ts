import { test } from "../support/screenshotTest";

test("Home and More", async ({ app, page }) => {
  await app.open();
  await page.getByText("Toyota Avanza").waitFor();
  await app.capture("home");
  await app.press(/Switch vehicle/);
  await app.capture("home-vehicle-sheet");
  await app.press("Close");
  await app.press("Call assistance");
  await app.capture("home-call-fallback");
  await app.press("Close");
  await app.press("More");
  await app.capture("more");
});

test("Home without content", async ({ app, page, server }) => {
  await app.open(await server.call("createDriver"));
  await page.getByText("Add your car").waitFor();
  await app.capture("home-empty");
  await page.context().setOffline(true);
  await app.capture("home-offline");
  await page.context().setOffline(false);
  await app.breakRequests("/", "hang");
  await app.open(await server.call("createDriver"));
  await app.capture("home-loading");
  await app.breakRequests("/", "error");
  await app.open(await server.call("createDriver"));
  await app.capture("home-error");
});
