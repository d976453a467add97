import path from "node:path";
import { test } from "../support/screenshotTest";

const RECEIPT_PATH = path.join(__dirname, "../../../assets/icon.png");

test("Expenses and the form", async ({ app, page }) => {
  await app.open();
  await app.press("Expenses");
  await page.getByText("Entries").waitFor();
  await app.capture("expenses");
  await app.press(/Choose a month/);
  await app.capture("expenses-months");
  await app.press("Close");
  await app.press("Import and export");
  await app.capture("expenses-menu");
  await app.press("Close");

  await app.press("Add expense");
  await app.capture("expense-form");
  await app.fill("Liters", "3.2.1");
  await app.press("Save");
  await app.capture("expense-form-errors");
  await app.fill("Amount", "417.950");
  await app.fill("Liters", "32,15");
  await app.fill("Odometer", "4861");
  await app.capture("expense-form-filled");
  const fileChooser = page.waitForEvent("filechooser");
  await app.press("Choose from gallery");
  await (await fileChooser).setFiles(RECEIPT_PATH);
  await page.getByLabel("Currency: IDR").scrollIntoViewIfNeeded();
  await page.getByLabel("Remove receipt").waitFor();
  await app.capture("expense-form-receipt");

  await page.context().setOffline(true);
  await app.press("Save");
  await app.capture("expense-form-odometer-warning");
  await app.press("Save anyway");
  await page.getByText("Expense saved").waitFor({ state: "hidden" });
  await page.getByText("Waiting to sync").scrollIntoViewIfNeeded();
  await app.capture("expenses-offline");
  await app.press(/^Oil change|^Fuel · 32.3/);
  await app.capture("expense-form-edit");
});

test("Expenses without content, and refused records", async ({ app, page, server }) => {
  const driver = await server.call("createDriver");
  await app.open(driver);
  await app.press("Expenses");
  await app.capture("expenses-no-vehicle");

  const vehicle = await server.call("createVehicle", { userId: driver.id });
  await server.call("createVehicle", { userId: driver.id, make: "Toyota", model: "Kijang Innova Zenix Hybrid" });
  await app.open(driver);
  await app.press("Expenses");
  await page.getByText("No expenses yet").waitFor();
  await app.capture("expenses-empty");

  await page.context().setOffline(true);
  for (const amount of ["420000", "150000"]) {
    await app.press(/^Add (expense|a fill-up)$/);
    await app.fill("Amount", amount);
    await app.press("Save");
  }
  await server.requestAs(driver, "DELETE", `/vehicles/${vehicle.id}`);
  await page.context().setOffline(false);
  await page.getByText("Expense saved").waitFor({ state: "hidden" });
  await app.capture("expenses-refused");
  await app.press("Review");
  await app.capture("refused-records");
  await app.press(/^Move all/);
  await app.press(/^Toyota Kijang/);
  await app.capture("refused-records-empty");

  for (const failure of ["hang", "error"] as const) {
    await app.breakRequests("/sync", failure);
    await app.open(driver);
    await app.press("Expenses");
    await app.capture(failure === "hang" ? "expenses-loading" : "expenses-error");
  }
});
