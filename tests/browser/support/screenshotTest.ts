import { once } from "node:events";
import { createServer } from "node:http";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { test as base, type Page } from "@playwright/test";
import { startRemoteServer, type RemoteServer } from "../../support/remoteServer";
import { signInToConsole } from "./consoleTest";

export { expect } from "@playwright/test";

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 690 };
const SETTLE_DELAY_MS = 450;

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, "screenshots", `${fileName}.png`) });
}

async function saveBothSchemes(page: Page, fileName: string) {
  await saveScreenshot(page, `${fileName}.1-light`);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, `${fileName}.2-dark`);
  await page.emulateMedia({ colorScheme: "light" });
}

function setSystemLanguage(page: Page, languageTag: string) {
  return page.evaluate((tag) => {
    Object.defineProperty(navigator, "languages", { value: [tag], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
  }, languageTag);
}

async function servePreview() {
  const previewServer = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    const content = await readFile(path.join(PREVIEW_DIRECTORY, pathname === "/" ? "index.html" : pathname)).catch(
      () => null,
    );
    response.writeHead(content ? 200 : 404).end(content);
  }).listen(0, "127.0.0.1");
  await once(previewServer, "listening");
  return previewServer;
}

function createAppPreview(page: Page, server: RemoteServer, previewUrl: string) {
  return {
    /** Opens the app as a sample driver (by e-mail address), as a driver fixture, or signed out (null). */
    async open(driver: string | { id: string; accessToken: string } | null = "ayu@kemudi.test") {
      const account = typeof driver === "string" ? await server.call("signInDriver", driver) : driver;
      await page.setViewportSize(PHONE_VIEWPORT);
      await page.goto(`${previewUrl}/metadata.json`);
      await page.evaluate(
        (session) => {
          localStorage.clear();
          localStorage.setItem("installed", "true");
          if (session) localStorage.setItem("session", JSON.stringify(session));
        },
        account && { userId: account.id, accessToken: account.accessToken },
      );
      await page.goto(`${previewUrl}/?apiUrl=${server.url}`);
      await page.getByLabel("Call assistance").waitFor();
    },
    /** Presses the topmost visible control with this label. */
    press: (label: string | RegExp) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click(),
    fill: (label: string | RegExp, text: string) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    /** Saves the screen in light, in dark, and in Indonesian at 320 pt. */
    async capture(name: string) {
      await saveBothSchemes(page, `app/${name}`);
      await page.setViewportSize(SMALL_PHONE_VIEWPORT);
      await setSystemLanguage(page, "id-ID");
      await saveScreenshot(page, `app/${name}.3-id`);
      await setSystemLanguage(page, "en-US");
      await page.setViewportSize(PHONE_VIEWPORT);
    },
    /** Makes API requests to `apiPath` hang or fail, for the loading and error states. */
    breakRequests: (apiPath: string, failure: "hang" | "error") =>
      page.route(
        (url) => url.origin === server.url && url.pathname.startsWith(apiPath),
        (route) =>
          failure === "error" && route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } }),
      ),
  };
}

function createConsolePreview(page: Page, server: RemoteServer) {
  return {
    async open(consolePath: string) {
      await page.setViewportSize({ width: 1360, height: 900 });
      await signInToConsole(page, server);
      await page.goto(`${server.url}/console${consolePath}`);
    },
    capture: (name: string) => saveBothSchemes(page, `console/${name}`),
  };
}

/** Each test has its own server with the sample data, and a GPS position in Kemang. */
export const test = base.extend<{
  server: RemoteServer;
  app: ReturnType<typeof createAppPreview>;
  staffConsole: ReturnType<typeof createConsolePreview>;
}>({
  geolocation: { latitude: -6.2615, longitude: 106.8152, accuracy: 12 },
  // The array is wrapped, because Playwright reads a bare one as a fixture with options.
  permissions: [["geolocation"], { scope: "test" }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startRemoteServer();
    await server.call("loadSampleData");
    await provide(server);
    await server.stop();
  },
  app: async ({ page, server }, provide) => {
    const previewServer = await servePreview();
    page.on("pageerror", (error) => console.error(error));
    await provide(createAppPreview(page, server, `http://127.0.0.1:${previewServer.address().port}`));
    previewServer.close();
  },
  staffConsole: ({ page, server }, provide) => provide(createConsolePreview(page, server)),
});
