import type { Page } from "@playwright/test";
import type { RemoteServer } from "../../support/remoteServer";
import { expect, signInToConsole, test } from "../support/consoleTest";

async function openPendingRequest(page: Page, server: RemoteServer) {
  const driver = await server.call("createPolicyholder");
  const { id } = await server.call("createRoadsideRequest", driver);
  await page.goto("/console/roadside");
  await page.getByRole("button", { name: /Flat tire/ }).press("Enter");
  return {
    drawer: page.getByRole("dialog"),
    getDriverView: async () => (await page.request.get(`/roadside-requests/${id}`, { headers: driver.headers })).json(),
  };
}

async function submitUnit(page: Page, unitName: string, submitLabel: string) {
  await page.getByLabel("Unit", { exact: true }).fill(unitName);
  await page.getByLabel("ETA in minutes").fill("25");
  await page.getByRole("button", { name: submitLabel }).click();
  await expect(page.getByText(`${unitName} · ETA 25 min`)).toBeVisible();
}

test("a dispatcher takes a request from new to done", async ({ page, server, staff }) => {
  const { drawer, getDriverView } = await openPendingRequest(page, server);

  await submitUnit(page, "Unit Selatan 04", "Assign unit");
  await drawer.getByRole("button", { name: "Reassign" }).click();
  await submitUnit(page, "Derek Timur 01", "Reassign");
  await drawer.getByRole("button", { name: "Mark on the way" }).click();
  await drawer.getByRole("button", { name: "Update ETA" }).click();
  await drawer.getByLabel("ETA in minutes").fill("10");
  await drawer.getByLabel("ETA in minutes").press("Enter");
  await drawer.getByRole("button", { name: "Mark on site" }).click();
  await drawer.getByRole("button", { name: "Mark done" }).click();

  await expect(drawer.getByRole("listitem").filter({ hasText: staff.name })).toHaveCount(6);
  expect(await getDriverView()).toMatchObject({ state: "done", unitName: "Derek Timur 01" });
});

test("a cancellation reaches the driver with its reason as typed", async ({ page, server, staff }) => {
  const reason = `<script>alert("Road closed")</script>`;
  const { drawer, getDriverView } = await openPendingRequest(page, server);

  await drawer.getByRole("button", { name: "Cancel request" }).click();
  await drawer.getByLabel("Reason").fill(reason);
  await drawer.getByRole("button", { name: "Cancel request" }).click();

  await expect(drawer.getByRole("listitem").filter({ hasText: staff.name })).toContainText(reason);
  expect(await getDriverView()).toMatchObject({ state: "cancelled", cancelReason: reason });
});

test("the queue shows new and stale requests without a reload, oldest first", async ({ page, server }) => {
  await signInToConsole(page, server);
  await page.goto("/console/roadside");
  await expect(page.getByText("No driver is waiting")).toBeVisible();

  await server.call("createRoadsideRequest", await server.call("createPolicyholder"), { state: "en_route" });
  await server.call("advanceTime", 11 * 60_000);
  await server.call("createRoadsideRequest", await server.call("createPolicyholder", { plate: "D 9 ZZ" }));

  await expect(page.locator("tbody tr")).toHaveText([/On the way.*Needs update/, /New.*Not the policy’s plate/], {
    timeout: 20_000,
  });
});

test("an open request says so when its driver deletes their account", async ({ page, server, staff: _staff }) => {
  const password = "correct horse battery";
  const driver = await server.call("createDriver", { password });
  const policy = await server.call("createPolicy", { userId: driver.id });
  const vehicle = await server.call("createVehicle", { userId: driver.id });
  await server.call("createRoadsideRequest", { ...driver, policy, vehicle });
  await page.goto("/console/roadside?search=0812-3456-7890");
  await page.getByRole("button", { name: /Flat tire/ }).click();
  await page.getByLabel("ETA in minutes").waitFor();

  await server.requestAs(driver, "POST", "/me/deletion", { password });

  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("The driver deleted their account");
});
