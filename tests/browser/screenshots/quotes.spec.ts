import { test } from "../support/screenshotTest";

test("Quote request and offer", async ({ app, page }) => {
  await app.open();
  await app.press("Quote");
  await app.press("Send request");
  await app.capture("quote-request-invalid");
  await app.fill("City", "Jakarta Selatan");
  await app.fill("Sum insured", "150000000");
  await page.getByText("Rp3,705,000").waitFor();
  await app.capture("quote-request");
  await page.context().setOffline(true);
  await app.capture("quote-request-offline");
  await page.context().setOffline(false);
  await app.press("Send request");
  await page.getByText("Your request", { exact: true }).waitFor();
  await app.capture("quote-sent");
  await app.press("My quotes");
  await app.capture("quotes");
  await app.press(/Offer ready/);
  await app.capture("quote-offer");
  await app.press("Contact me");
  await app.capture("quote-contact-requested");
  await app.press("No thanks");
  await app.capture("quote-decline");
  await app.press("Decline offer");
  await app.capture("quote-declined");
});

test("Quotes without content", async ({ app, server }) => {
  const driver = await server.call("createDriver");
  await app.open(driver);
  await app.press("Quote");
  await app.capture("quote-request-no-vehicle");
  for (const [state, failure] of [["empty"], ["loading", "hang"], ["error", "error"]] as const) {
    if (failure) await app.breakRequests("/quotes", failure);
    await app.open(driver);
    await app.press("Quote");
    await app.press("My quotes");
    await app.capture(`quotes-${state}`);
  }
});

test("Quotes queue", async ({ staffConsole, page }) => {
  await staffConsole.open("/quotes");
  await staffConsole.capture("quotes");
  await page.getByRole("button", { name: "Citra Maharani" }).click();
  await page.getByLabel("Yearly premium").fill("6.500.000");
  await staffConsole.capture("quote");
  await staffConsole.open("/quotes?search=nobody");
  await staffConsole.capture("quotes-empty");
});
