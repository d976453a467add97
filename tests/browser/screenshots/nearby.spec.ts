import { test } from "../support/screenshotTest";

test("Nearby with a position", async ({ app, page }) => {
  await app.open();
  await app.press("Nearby");
  await app.press("Hospital");
  await page.getByText("RSUP Fatmawati").waitFor();
  await app.capture("nearby");
  await app.press("List");
  await app.capture("nearby-list");
  await app.press(/^RS Medistra, /);
  await app.capture("nearby-seed-place");
  await app.press("Close");
  await app.press("Map");
  await app.press("Branch");
  await app.press(/^Branch Kemang, /);
  await app.capture("nearby-branch");
  await app.press("Close");
  await app.press("Find other places");
  await app.capture("nearby-keyword");
  await app.press("Restaurant");
  await app.capture("nearby-empty");
  await app.press("Gas station");
  await page.context().setOffline(true);
  await app.capture("nearby-offline");
  await app.press("Service center");
  await app.capture("nearby-offline-unsaved");
  await page.context().setOffline(false);
  await app.breakRequests("/places", "hang");
  await app.press("Police");
  await app.capture("nearby-loading");
  await app.breakRequests("/places", "error");
  await app.press("Supermarket");
  await app.capture("nearby-error");
});

test("Nearby without a position, and the console's locations", async ({ app, page, staffConsole }) => {
  await page.context().clearPermissions();
  await app.open();
  await app.press("Nearby");
  await page.getByText("Surabaya").waitFor();
  await app.capture("nearby-location-denied");
  await app.press("Jakarta, DKI Jakarta");
  await app.capture("nearby-city");
  await app.press(/Change city/);
  await app.fill("City", "solo");
  await page.getByText("Surakarta (Solo)").waitFor();
  await app.capture("nearby-city-search");

  await staffConsole.open("/locations");
  await page.getByText("Branch Kemang").waitFor();
  await staffConsole.capture("locations");
  await page.getByText("Branch Kemang").click();
  await staffConsole.capture("locations-editor");
});
