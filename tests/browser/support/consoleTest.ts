import AxeBuilder from "@axe-core/playwright";
import { test as base, type Page } from "@playwright/test";
import { startRemoteServer, type RemoteServer } from "../../support/remoteServer";

export { expect } from "@playwright/test";

let staffCount = 0;

export async function signInToConsole(page: Page, server: RemoteServer) {
  const staff = await server.call("createStaff", { email: `rina${++staffCount}@kemudi.test` });
  await page.context().addCookies([{ name: "kemudi_staff", value: staff.sessionToken, url: server.url }]);
  return staff;
}

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(" ")}`);
}

/** Each test has its own server and empty database. The `staff` fixture signs the page in. */
export const test = base.extend<{ server: RemoteServer; staff: { name: string; headers: object } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startRemoteServer();
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  staff: async ({ page, server }, provide) => provide(await signInToConsole(page, server)),
});
