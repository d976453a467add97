import type { Page } from "@playwright/test";
import { test } from "../support/screenshotTest";

const FUEL_LOG = [
  "Date,Odometer,FuelConsumed,Cost,IsFillToFull,MissedFuelUp,Notes",
  "03/04/2024,9135,30.5,305000,True,False,",
  "10/04/2024,9520,32.1,321000,True,False,",
  "10/04/2024,9520,32.1,321000,True,False,",
  "02/05/2024,9935,33.4,334000,True,False,",
  "11/05/2024,10300,29.8,,True,False,",
].join("\n");

async function chooseFile(page: Page, buttonLabel: string, text: string) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByLabel(buttonLabel).click();
  await (await fileChooser).setFiles({ name: "avanza-2024.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test("Import", async ({ app, page }) => {
  await app.open();
  for (const label of ["Expenses", "Import and export", /^Import from another app/]) await app.press(label);
  await app.capture("import");
  await chooseFile(page, "Choose a file", "name,city\nAyu,Bogor");
  await app.capture("import-refused");
  await chooseFile(page, "Choose another file", FUEL_LOG);
  await app.capture("import-questions");
  for (const label of ["3 Apr 2024", "Kilometers", "Liters"]) await app.press(label);
  await app.capture("import-preview");
  await page.mouse.wheel(0, 2000);
  await app.capture("import-preview-skipped");
  await app.press("Import 3 expenses");
  await app.capture("import-done");
  await app.press("Undo import");
  await app.capture("import-undo");
  await app.press("Cancel");
  for (const label of ["View expenses", "Import and export", /^Import from another app/]) await app.press(label);
  await page.getByLabel("Undo", { exact: true }).scrollIntoViewIfNeeded();
  await app.capture("import-history");
});

test("Import of a long history", async ({ app, page, server }) => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `2024-04-23;30,5;${index * 400};305.000`);
  await app.open(await server.call("createPolicyholder"));
  for (const label of ["Expenses", /^Import from another app/]) await app.press(label);
  await chooseFile(page, "Choose a file", ["tanggal;liter;odometer;biaya", ...rows].join("\n"));
  await page.getByText("20,000 expenses to add").waitFor();
  await app.capture("import-preview-long");
});

test("Export", async ({ app, server }) => {
  for (const [name, driver] of [
    ["export", undefined],
    ["export-empty", await server.call("createPolicyholder")],
  ]) {
    await app.open(driver);
    for (const label of ["Expenses", "Import and export", /^Export to CSV/]) await app.press(label);
    await app.capture(name);
  }
});
