import type { Page } from "@playwright/test";
import { expect, listSeriousViolations, test } from "../support/consoleTest";

const EXCEL_FILE = [
  "\uFEFFDaftar polis;;;;;;;;",
  "POLICY NUMBER;HOLDER;PLATE;START DATE;END DATE;COVERAGE;SUM INSURED;OWN RISK;EXTENSIONS",
  "KMD-0001;Gita Permata;b1500new;01/01/2027;31/12/2027;Comprehensive;150.000.000;300.000;Banjir",
  ";;;;;;;;",
  "KMD-0002;Hendra Wijaya;L 1721 WR;01/01/2027;31/02/2027;TLO;90.000.000;0;",
].join("\r\n");

async function previewExcelFile(page: Page) {
  await page.goto("/console/policies");
  await page.getByRole("button", { name: "Import CSV" }).click();
  await page
    .getByLabel("CSV file")
    .setInputFiles({ name: "polis.csv", mimeType: "text/csv", buffer: Buffer.from(EXCEL_FILE) });
}

test("a driver links a policy that staff imported", async ({ page, server, staff: _staff }) => {
  const driver = await server.call("createDriver");
  await previewExcelFile(page);

  await page.getByRole("button", { name: "Import 1 row" }).click();
  await page.getByText("Import finished: 1 row saved.").waitFor();

  const policy = await server.requestAs(driver, "POST", "/policy-links", {
    policyNumber: "KMD-0001",
    plate: "B 1500 NEW",
  });
  expect(policy.periods).toMatchObject([{ endDate: "2027-12-31", sumInsured: 150_000_000, extensions: ["flood"] }]);
});

test("the import preview names the row and column of an error", async ({ page, staff: _staff }) => {
  await previewExcelFile(page);

  await expect(page.getByRole("table", { name: "Rejected rows" }).getByRole("cell")).toHaveText([
    "5",
    "End date31/02/2027",
    "Write a date such as 31/12/2027.",
  ]);
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("staff add a policy and renew it", async ({ page, staff: _staff }) => {
  await page.goto("/console/policies?action=add");
  const form = page.getByRole("dialog");
  await form.getByLabel("Policy number").fill("kmd-2027-0100");
  await form.getByLabel("Plate").fill("b1234abc");
  await form.getByLabel("Holder").fill("Gita Permata");
  await form.getByLabel("Start date").fill("2027-01-01");
  await form.getByLabel("End date").fill("2027-12-31");
  await form.getByLabel("Sum insured").fill("150.000.000");
  await form.getByLabel("Own risk").fill("300.000");
  await form.getByRole("button", { name: "Save policy" }).click();

  await page.getByRole("button", { name: "Renew" }).click();
  await page.getByRole("button", { name: "Save period" }).click();

  await expect(page.getByRole("group", { name: "1 Jan 2028 – 31 Dec 2028" })).toContainText("Rp150,000,000");
  expect(await listSeriousViolations(page)).toEqual([]);
});

test("unlinking removes the policy from the driver's API", async ({ page, server, staff: _staff }) => {
  const driver = await server.call("createPolicyholder");
  await page.goto(`/console/policies?policy=${driver.policy.id}`);

  await page.getByRole("button", { name: "Unlink" }).click();
  await page.getByRole("alert").getByRole("button", { name: "Unlink" }).click();
  await page.getByText("Policy unlinked").waitFor();

  expect(await server.requestAs(driver, "GET", "/policies")).toEqual([]);
});

test("an edit that a colleague overtook shows a conflict", async ({ page, server, staff }) => {
  const original = await server.call("createPolicy");
  await page.goto(`/console/policies?policy=${original.id}`);
  await page.getByRole("button", { name: "Edit policy" }).click();
  await page.getByRole("dialog").getByLabel("Holder").fill("My holder");
  await server.requestAs(staff, "PUT", `/staff/policies/${original.id}`, { ...original, plate: "D 9 ZZ", original });

  await page.getByRole("button", { name: "Save policy" }).click();

  await expect(page.getByRole("alert")).toContainText("A colleague changed this policy");
});
