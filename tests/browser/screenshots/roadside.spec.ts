import { test } from "../support/screenshotTest";

test("a roadside request from the form to its end", async ({ app, page, server }) => {
  const driver = await server.call("signInDriver", "ayu@kemudi.test");
  await app.open(driver);
  await app.press("Roadside");
  await app.press("Flat tire");
  await app.capture("roadside-form");
  await page.context().setOffline(true);
  await app.capture("roadside-offline");
  await page.context().setOffline(false);
  await app.fill("Note for the unit", "Jl. Kemang Raya, by the bridge");
  const response = page.waitForResponse((candidate) => candidate.status() === 201);
  await app.press("Send request");
  const { id } = await (await response).json();
  await app.capture("roadside-pending");
  await app.press("Cancel request");
  await app.capture("roadside-cancel");
  await app.press("Keep waiting");
  await server.call("sendRoadsideCommand", id, { action: "assign", unitName: "Unit Selatan 04", etaMinutes: 12 });
  await server.call("sendRoadsideCommand", id, { action: "depart" });
  await page.getByText("12 min", { exact: true }).waitFor();
  await page.getByRole("alert").waitFor({ state: "detached" });
  await app.capture("roadside-en-route");
  await app.press("Back");
  await app.capture("roadside-home-card");
  await app.press("Roadside");
  await app.capture("roadside-already-open");
  await app.press("Follow request");
  await server.call("sendRoadsideCommand", id, {
    action: "cancel",
    reason: "The toll operator's own truck is coming.",
  });
  await page.getByText("Request cancelled", { exact: true }).waitFor();
  await app.capture("roadside-cancelled");
});

test("roadside history and the other states", async ({ app, page, server }) => {
  await app.open("budi@kemudi.test");
  await app.press(/^Help is on the way/);
  await app.capture("roadside-stale");
  await app.open();
  await app.press("More");
  await app.press(/^Roadside assistance/);
  await app.capture("roadside-history");
  await app.press(/^Flat tire/);
  await app.capture("roadside-done");
  await app.press("Back");
  await page.context().setGeolocation({ latitude: -6.2615, longitude: 106.8152, accuracy: 850 });
  await app.press("Request help");
  await app.press("Battery");
  await page.getByText(/position is rough/).waitFor();
  await app.press("Send request");
  await app.capture("roadside-poor-fix");
  await app.breakRequests("/roadside-requests", "error");
  await app.press("Yes, send request");
  await page.getByRole("alert").waitFor();
  await page.getByRole("alert").waitFor({ state: "detached" });
  await app.capture("roadside-unconfirmed");
  await page.unrouteAll();

  await app.open(await server.call("createDriver"));
  await app.press("More");
  await app.press(/^Roadside assistance/);
  await app.capture("roadside-history-empty");
  await app.press("Request help");
  await app.capture("roadside-no-policy");

  const driverWithoutVehicle = await server.call("createDriver");
  await server.call("createPolicy", { userId: driverWithoutVehicle.id });
  await app.open(driverWithoutVehicle);
  await app.press("Roadside");
  await app.capture("roadside-no-vehicle");
});

test("roadside while loading and after an error", async ({ app, page }) => {
  async function openHistory() {
    await app.open();
    await app.press("More");
    await app.press(/^Roadside assistance/);
  }

  await app.breakRequests("/roadside-requests/", "hang");
  await openHistory();
  await app.press(/^Flat tire/);
  await app.capture("roadside-detail-loading");
  await app.breakRequests("/roadside-requests", "hang");
  await openHistory();
  await app.capture("roadside-history-loading");
  await app.breakRequests("/roadside-requests", "error");
  await openHistory();
  await page.getByText("This didn't load").waitFor();
  await app.capture("roadside-history-error");
});

test("the roadside queue", async ({ staffConsole, page }) => {
  await staffConsole.open("/roadside");
  await page.getByText("Towing").waitFor();
  await staffConsole.capture("roadside");
  await page.getByText("Towing").click();
  await staffConsole.capture("roadside-drawer");
  await page.keyboard.press("Escape");
  await page.getByText("Flat tire").click();
  await staffConsole.capture("roadside-assign");
  await staffConsole.open("/roadside?search=nobody");
  await staffConsole.capture("roadside-empty");
});
