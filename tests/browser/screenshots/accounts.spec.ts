import { test } from "../support/screenshotTest";

test("Sign in and sign-up", async ({ app, page }) => {
  await app.open(null);
  await app.capture("sign-in");
  await app.fill("E-mail", "ayu@kemudi.test");
  await app.fill("Password", "wrong password");
  await app.press("Sign in");
  await page.getByText(/password is wrong/).waitFor();
  await app.capture("sign-in-error");

  for (const [controlLabel, name] of [
    ["Sign in with a code", "code-sign-in"],
    ["Forgot password?", "password-reset"],
    ["Create account", "sign-up"],
  ]) {
    await app.press(controlLabel);
    await app.capture(`${name}-email`);
    await app.press("Send code");
    await page.getByText("Check your e-mail").waitFor();
    await app.capture(name);
    await app.press("Back");
    await app.press("Back");
  }

  await app.open({ id: "unknown", accessToken: "revoked" });
  await page.getByText(/^Sign in again/).waitFor();
  await page.context().setOffline(true);
  await app.capture("sign-in-expired-offline");
});

test("Vehicles", async ({ app, page, server }) => {
  async function openVehicles(driver?: Parameters<typeof app.open>[0]) {
    await app.open(driver);
    await app.press("More");
    await app.press(/^Vehicles/);
  }

  await openVehicles();
  await app.capture("vehicles");
  await app.press("Edit Toyota Avanza");
  await app.capture("vehicle-edit");
  await app.press("Delete vehicle");
  await app.capture("vehicle-delete");

  await openVehicles(await server.call("createDriver"));
  await page.getByText("No vehicles yet").waitFor();
  await app.capture("vehicles-empty");
  await app.press("Add vehicle");
  await app.press("Toyota");
  await app.capture("vehicle-add");
  await app.press("Save");
  await app.capture("vehicle-add-errors");

  await app.breakRequests("/vehicles", "hang");
  await openVehicles();
  await app.capture("vehicles-loading");
  await app.breakRequests("/vehicles", "error");
  await openVehicles();
  await app.capture("vehicles-error");
});

test("Settings", async ({ app, page }) => {
  await app.open();
  await app.press("More");
  await app.press(/^Settings/);
  await app.capture("settings");
  await app.press(/^Profile/);
  await app.capture("settings-profile");
  await app.press("Back");
  await app.press(/^Change password/);
  await app.capture("settings-password");
  await app.press("Back");
  await app.press(/^Send feedback/);
  await app.capture("settings-feedback");
  await app.fill("Subject", "Toll roads");
  await app.fill("Message", "Please add a category for tolls.");
  await app.press("Send");
  await page.getByText("Thank you").waitFor();
  await app.capture("settings-feedback-sent");
  await app.press("Done");
  await page.getByLabel(/^Delete account/).scrollIntoViewIfNeeded();
  await app.capture("settings-end");
  await app.press("Sign out");
  await app.capture("settings-sign-out");
  await app.press("Cancel");
  await app.press(/^Delete account/);
  await app.capture("settings-delete");
  await app.press("Continue");
  await app.capture("settings-delete-password");
  await app.press("Use an e-mailed code");
  await app.fill("6-digit code", "482913");
  await app.capture("settings-delete-code");
});

test("Signing out with unsynced records", async ({ app, page }) => {
  await app.open();
  await page.getByText("Toyota Avanza").waitFor();
  await page.context().setOffline(true);
  await app.press("Add fuel");
  await app.fill("Amount", "150000");
  await app.press("Save");
  await app.press("More");
  await app.press(/^Settings/);
  await app.capture("settings-offline");
  await app.press("Sign out");
  await app.capture("settings-sign-out-unsynced");
});

test("Feedback in the console", async ({ staffConsole, page }) => {
  await staffConsole.open("/feedback");
  await page.getByText("Derek datang cepat").waitFor();
  await staffConsole.capture("feedback");
  await page.getByText("Saturday surveys in Bandung").click();
  await staffConsole.capture("feedback-drawer");
  await staffConsole.open("/feedback?search=unmatched");
  await staffConsole.capture("feedback-empty");
});
