import { test } from "../support/screenshotTest";

test("Reminders", async ({ app, page }) => {
  await app.open();
  await page.getByText("Coming up").scrollIntoViewIfNeeded();
  await page
    .getByLabel(/^Insurance policy/)
    .first()
    .scrollIntoViewIfNeeded();
  await app.capture("reminders-home");
  await app.press("Reminders");
  await app.capture("reminders");
  await app.press(/^Vehicle tax.*Avanza/);
  await app.capture("reminder-detail");
  await app.press("Renewed");
  await app.capture("reminder-renewed");
  await app.press("Done");
  await app.press(/^Plate replacement/);
  await app.press(/^20\d\d$/);
  await app.capture("reminder-form-plates");

  await app.open();
  await app.press(/^Parking permit/);
  await app.capture("reminder-overdue");

  await app.open();
  await app.press(/^Insurance policy/);
  await app.press("Renewed");
  await app.press("Check again");
  await app.capture("reminder-renew-policy");

  await app.open();
  await app.press("Reminders");
  await app.press(/^Driving license/);
  await app.press("Renewed");
  await app.capture("reminder-renew-license");
});

test("Reminders without content", async ({ app, page, server }) => {
  await app.open(await server.call("createPolicyholder"));
  await app.press("Reminders");
  await page.getByText("Never miss a renewal", { exact: true }).waitFor();
  await app.capture("reminders-empty");
  await page.context().setOffline(true);
  await app.capture("reminders-offline");
  await app.press("Add reminder");
  await app.press("Other");
  await app.press("Save");
  await app.capture("reminder-form-invalid");
  await page.context().setOffline(false);

  for (const [failure, name] of [
    ["hang", "reminders-loading"],
    ["error", "reminders-error"],
  ] as const) {
    await app.breakRequests("/sync", failure);
    await app.open(await server.call("createDriver"));
    await app.press("Reminders");
    await app.capture(name);
  }
});
