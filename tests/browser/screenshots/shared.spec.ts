import { test } from "../support/screenshotTest";

test("Date and time pickers", async ({ app, page }) => {
  await app.open();
  await page.getByText("Toyota Avanza").waitFor();
  for (const label of ["Claim", "It just happened", "I'm safe, start the report", "Continue"]) await app.press(label);

  await app.press(/^Date:/);
  await app.capture("date-picker");
  await app.press("Close");
  await app.press(/^Time/);
  await app.capture("time-picker");
});

test("Crash screen", async ({ app, page, server }) => {
  // Home throws when the vehicles are not a list.
  await page.route(
    (url) => url.origin === server.url && url.pathname === "/vehicles",
    (route) => route.fulfill({ json: {}, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await app.open();
  await page.getByLabel("Claim", { exact: true }).waitFor({ state: "hidden" });
  await app.capture("crash");
});
