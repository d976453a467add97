import { expect, signInToConsole, test } from "../support/consoleTest";

test.beforeEach(({ page, server }) => signInToConsole(page, server));

test("a new branch appears in the driver's nearby places", async ({ page, server }) => {
  const driver = await server.call("createDriver");
  await page.goto("/console/locations");

  await page.getByRole("button", { name: "Add location" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Branch Dago");
  await page.getByLabel("Address", { exact: true }).fill("Jl. Ir. H. Juanda 10");
  await page.getByLabel("Latitude").fill("-6.9");
  await page.getByLabel("Longitude").fill("107.61");
  await page.getByRole("button", { name: "Save location" }).click();

  await expect(page.getByRole("row", { name: /Branch Dago/ })).toBeVisible();
  const places = await server.requestAs(driver, "GET", "/places?lat=-6.9&lng=107.6&category=branch");
  expect(places).toMatchObject([{ name: "Branch Dago", source: "insurer" }]);
});

test("an edit that a colleague overtook shows a conflict", async ({ page, server }) => {
  const location = await server.call("createInsurerLocation");
  await page.goto(`/console/locations?location=${location.id}`);
  await page.getByLabel("Name", { exact: true }).fill("My name");
  await server.requestAs(await server.call("createStaff"), "PUT", `/staff/locations/${location.id}`, location);

  await page.getByRole("button", { name: "Save location" }).click();

  await expect(page.getByRole("alert")).toContainText("A colleague changed this location");
});
