import { test as base, type Page } from "@playwright/test";
import { startRemoteServer, type RemoteServer } from "../../support/remoteServer";
import { CONSOLE_PAGES, getRowButtons, openFirstDrawer, TABLET_VIEWPORT, waitForDrawer } from "../support/consolePages";
import { expect, listSeriousViolations, signInToConsole } from "../support/consoleTest";

const MAX_TAB_COUNT = 40;

/** These tests change no record, so they share one server with the sample data. */
const test = base.extend<object, { sampleServer: RemoteServer }>({
  sampleServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startRemoteServer();
      await server.call("loadSampleData");
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
});

async function tabToFirstRow(page: Page) {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press("Tab");
    if (await page.locator(".row-button:focus").count()) return;
  }
}

function listHorizontalScrollers(page: Page) {
  return page
    .locator("html, .table-card, .drawer-body")
    .evaluateAll((elements) =>
      elements.filter((element) => element.scrollWidth > element.clientWidth).map((element) => element.className),
    );
}

for (const { name, path } of CONSOLE_PAGES) {
  test.describe(`the ${name} page`, () => {
    test.beforeEach(async ({ page, sampleServer }) => {
      await signInToConsole(page, sampleServer);
      await page.goto(`${sampleServer.url}/console${path}`);
      await getRowButtons(page).first().waitFor();
    });

    test("opens and closes a row by keyboard, and returns focus to it", async ({ page }) => {
      await tabToFirstRow(page);
      await page.keyboard.press("ArrowDown");
      await page.keyboard.press("Enter");
      await waitForDrawer(page);
      await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);

      await page.keyboard.press("Escape");

      await expect(page.getByRole("dialog")).toBeHidden();
      await expect(getRowButtons(page).nth(1)).toBeFocused();
    });

    test("does not scroll sideways at tablet width", async ({ page }) => {
      await page.setViewportSize(TABLET_VIEWPORT);
      await openFirstDrawer(page);

      expect(await listHorizontalScrollers(page)).toEqual([]);
    });

    for (const colorScheme of ["light", "dark"] as const) {
      test(`has no serious accessibility violation in the ${colorScheme} scheme`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        const tableViolations = await listSeriousViolations(page);
        await openFirstDrawer(page);

        expect([...tableViolations, ...(await listSeriousViolations(page))]).toEqual([]);
      });
    }
  });
}
