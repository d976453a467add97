import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { MAX_FILE_BYTES } from "@/lib/import/parseExpenseCsv";
import type { FakePhone } from "./support/FakePhone";
import { createPhone, launchApp, pressControl, setUpServer } from "./support/harness";

const server = setUpServer();

const FUEL_LOG = [
  "tanggal;liter;odometer;biaya",
  "03.04.2024;30,50;9.135;305.000",
  "17.04.2024;40;9.535;400.000",
  "Total;;;705.000",
].join("\r\n");

async function openTransferScreen(phone: FakePhone, label: RegExp) {
  await launchApp(phone);
  await pressControl("Expenses");
  await pressControl("Import and export");
  await pressControl(label);
}

async function chooseFile(phone: FakePhone, text: string, sizeBytes = text.length) {
  phone.nextDocument = { name: "bensin.csv", sizeBytes, readText: async () => text };
  await pressControl("Choose a file");
}

async function openImport() {
  const driver = await server.call("createPolicyholder");
  const phone = createPhone(server, driver);
  await openTransferScreen(phone, /^Import from another app/);
  return { driver, phone };
}

function waitForServerExpenses(driver: { id: string }, expected: object[]) {
  return waitFor(async () => expect(await server.call("listExpenses", driver.id)).toMatchObject(expected));
}

it("previews a file before anything is written", async () => {
  const { driver, phone } = await openImport();

  await chooseFile(phone, FUEL_LOG);

  expect(await screen.findByText("3 Apr 2024 – 17 Apr 2024")).toBeOnTheScreen();
  for (const label of ["Rows found: 3", "Total: Rp705,000", "Average: 10.0 km/l", "Duplicates: 0"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(await screen.findByText("Line 4")).toBeOnTheScreen();
  expect(await server.call("listExpenses", driver.id)).toEqual([]);
});

it("imports offline in the confirmed currency, and syncs later", async () => {
  const { driver, phone } = await openImport();
  phone.setOnline(false);
  await chooseFile(phone, FUEL_LOG);

  await pressControl(/^Currency of the amounts/);
  await pressControl("MYR");
  await pressControl("Import 2 expenses");
  await screen.findByText("2 expenses imported");
  phone.setOnline(true);

  await waitForServerExpenses(driver, Array(2).fill({ vehicleId: driver.vehicle.id, currency: "MYR" }));
});

it("asks for the day and month order", async () => {
  const { driver, phone } = await openImport();
  await chooseFile(phone, "tanggal,biaya\n03/04/2024,50000");
  expect(await screen.findByLabelText("Import")).toBeDisabled();

  await pressControl("4 Mar 2024");
  await pressControl("Import 1 expense");

  await waitForServerExpenses(driver, [{ date: "2024-03-04" }]);
});

it("shows progress while a long import is saved", async () => {
  const phone = createPhone(server, await server.call("createPolicyholder"));
  const { multiSet } = phone.storage;
  let batchCount = 0;
  phone.storage.multiSet = (pairs) =>
    pairs.some(([, value]) => value.includes("importId")) && ++batchCount > 1 ? new Promise(() => {}) : multiSet(pairs);
  await openTransferScreen(phone, /^Import from another app/);
  const rows = Array.from({ length: 1500 }, (_, index) => `2024-04-23,${index + 1}`);
  await chooseFile(phone, ["tanggal,biaya", ...rows].join("\n"));

  fireEvent.press(await screen.findByLabelText("Import 1,500 expenses"));

  expect(await screen.findByText(/^1,000 of 1,500 saved/)).toBeOnTheScreen();
});

it("undoes an import after a restart", async () => {
  const { driver, phone } = await openImport();
  await chooseFile(phone, FUEL_LOG);
  await pressControl("Import 2 expenses");
  await waitForServerExpenses(driver, [{}, {}]);
  await openTransferScreen(phone, /^Import from another app/);

  await pressControl("Undo");
  await pressControl("Remove them");

  await waitForServerExpenses(driver, []);
});

it("refuses a file over the size limit", async () => {
  const { phone } = await openImport();

  await chooseFile(phone, FUEL_LOG, MAX_FILE_BYTES + 1);

  expect(await screen.findByText(/over the limit of 10 MB and 50,000 rows/)).toBeOnTheScreen();
});

it("finds nothing new in its own export", async () => {
  const driver = await server.call("createPolicyholder");
  await server.call("createExpenseHistory", { userId: driver.id, vehicleId: driver.vehicle.id }, 3);
  const phone = createPhone(server, driver);
  await openTransferScreen(phone, /^Export to CSV/);
  await pressControl("Share file");
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  await openTransferScreen(phone, /^Import from another app/);

  await chooseFile(phone, phone.sharedFiles[0].text);

  expect(await screen.findByText("Nothing new to add")).toBeOnTheScreen();
  expect(screen.getByLabelText("Duplicates: 3")).toBeOnTheScreen();
});
