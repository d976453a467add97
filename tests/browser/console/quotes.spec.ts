import type { RemoteServer } from "../../support/remoteServer";
import { expect, listSeriousViolations, test } from "../support/consoleTest";

async function createQuoteRequest(server: RemoteServer, values: object = {}) {
  const driver = await server.call("createPolicyholder");
  const quote = await server.call("createQuote", { userId: driver.id, vehicleId: driver.vehicle.id, ...values });
  return { driver, quote };
}

test("an offer made by keyboard reaches the driver's API", async ({ page, server, staff }) => {
  const { driver, quote } = await createQuoteRequest(server);
  await page.goto("/console/quotes");

  await page.getByRole("button", { name: driver.name }).press("Enter");
  await page.getByLabel("Yearly premium").fill("3.900.000");
  await page.getByLabel("Yearly premium").press("Enter");

  await expect(page.getByRole("listitem").filter({ hasText: "Offered Rp3,900,000" })).toContainText(staff.name);
  expect(await server.requestAs(driver, "GET", `/quotes/${quote.id}`)).toMatchObject({
    state: "offered",
    premiumOffer: 3_900_000,
  });
});

test("an offer outside the regulator's range shows a warning", async ({ page, server, staff: _staff }) => {
  const { quote } = await createQuoteRequest(server);
  await page.goto(`/console/quotes?quote=${quote.id}`);

  await page.getByLabel("Yearly premium").fill("3.000.000");

  await expect(page.getByText("below the regulator's range of Rp3,705,000 – Rp4,080,000")).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("a closing note appears as typed", async ({ page, server, staff: _staff }) => {
  const note = `<script>alert("closed")</script> 'quoted'`;
  const { quote } = await createQuoteRequest(server);
  await page.goto(`/console/quotes?quote=${quote.id}`);

  await page.getByRole("button", { name: "Close quote" }).click();
  await page.getByLabel("Note to the driver").fill(note);
  await page.getByRole("button", { name: "Close and tell the driver" }).click();

  await expect(page.getByRole("listitem").filter({ hasText: "Closed" })).toContainText(note);
});
