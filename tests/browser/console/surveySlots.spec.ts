import type { RemoteServer } from "../../support/remoteServer";
import { expect, signInToConsole, test } from "../support/consoleTest";

test.beforeEach(({ page, server }) => signInToConsole(page, server));

/** Returns the console address of the day that has the booking. */
async function createBooking(server: RemoteServer) {
  const slot = await server.call("createSurveySlot");
  const driver = await server.call("createDriver");
  await server.call("createClaim", { userId: driver.id, surveySlotId: slot.id });
  return `/console/survey-slots?date=${slot.start.slice(0, 10)}`;
}

test("staff create slots for a date range", async ({ page, server }) => {
  await server.call("createInsurerLocation");
  await page.goto("/console/survey-slots");

  await page.getByRole("button", { name: "Create slots" }).click();
  const drawer = page.getByRole("dialog");
  await drawer.getByLabel("Location").selectOption({ label: "Branch Kemang (WIB)" });
  await drawer.getByLabel("Sat").check();
  await drawer.getByLabel("Sun").check();
  await drawer.getByLabel("Start times").fill("9.00, 13:30");
  await drawer.getByRole("button", { name: "Create slots" }).click();

  await expect(page.getByText("Created 28 slots.")).toBeVisible();
  await expect(page.getByRole("row", { name: /09:00 WIB Branch Kemang.*3 free/ })).toBeVisible();
});

test("a day lists its bookings with their Priority mark", async ({ page, server }) => {
  await page.goto(await createBooking(server));

  await expect(page.getByRole("row", { name: /10:00 WIB.*B 1234 KMD Ayu Lestari Priority 2 free/ })).toBeVisible();
});

test("cancelling a slot releases its bookings", async ({ page, server }) => {
  await page.goto(await createBooking(server));
  await page.getByRole("button", { name: "10:00 WIB" }).click();

  await page.getByRole("button", { name: "Cancel slot" }).click();
  await page.getByRole("alert").getByRole("button", { name: "Cancel slot" }).click();

  await expect(page.getByText("Nobody is booked into this slot.")).toBeVisible();
  await expect(page.getByRole("dialog").getByText("Cancelled", { exact: true })).toBeVisible();
});
