import { CONSOLE_PAGES, getRowButtons, openFirstDrawer, TABLET_VIEWPORT } from "../support/consolePages";
import { expect, test } from "../support/screenshotTest";

test("The console's sign-in page", async ({ staffConsole, page, server }) => {
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto(`${server.url}/console`);
  await page.getByLabel("Work e-mail").fill("rina@kemudi.test");
  await staffConsole.capture("sign-in");
  await page.getByLabel("Password").fill("wrong password");
  await page.getByLabel("Password").press("Enter");
  await page.getByRole("alert").waitFor();
  await staffConsole.capture("sign-in-error");
});

test("Every console page while loading, failed and without records", async ({ staffConsole, page }) => {
  for (const { name, path, apiPath } of CONSOLE_PAGES) {
    const isTableRequest = (url: URL) => url.pathname === apiPath;
    const emptyList = name === "locations" ? [] : { items: [], nextCursor: null };
    const states = [
      { state: "loading", response: null, marker: page.getByRole("status", { name: "Loading" }) },
      { state: "error", response: { status: 500 }, marker: page.getByRole("button", { name: "Retry" }) },
      { state: "no-records", response: { json: emptyList }, marker: page.locator(".empty-state") },
    ];
    for (const { state, response, marker } of states) {
      await page.route(isTableRequest, (route) => response && route.fulfill(response));
      await staffConsole.open(path);
      await expect(marker).toBeVisible();
      await staffConsole.capture(`${name}-${state}`);
      await page.unrouteAll();
    }
  }
});

test("A roadside request that no longer exists", async ({ staffConsole, page }) => {
  await staffConsole.open(`/roadside?request=${crypto.randomUUID()}`);
  await page.getByRole("dialog").getByRole("alert").waitFor();
  await staffConsole.capture("roadside-deleted");
});

test("Every console page at tablet width", async ({ staffConsole, page }) => {
  for (const { name, path } of CONSOLE_PAGES) {
    await staffConsole.open(path);
    await page.setViewportSize(TABLET_VIEWPORT);
    await getRowButtons(page).first().waitFor();
    await staffConsole.capture(`${name}-tablet`);
    await openFirstDrawer(page);
    await staffConsole.capture(`${name}-tablet-drawer`);
  }
});
