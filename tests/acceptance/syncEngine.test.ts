import { randomUUID } from "node:crypto";
import type { ReceiptFiles } from "../../client/lib/sync/types";
import { buildExpense } from "../support/records";
import { startRemoteServer, type RemoteServer } from "../support/remoteServer";
import { SyncDevice } from "../support/syncDevice";

const YEAR_MS = 365 * 86_400_000;

let server: RemoteServer;
beforeAll(async () => {
  server = await startRemoteServer();
});
afterAll(() => server.stop());

/** Two phones of one driver, and an expense that neither has saved. */
async function createPhones(receiptFiles?: ReceiptFiles) {
  const driver = await server.call("createDriver");
  const vehicle = await server.call("createVehicle", { userId: driver.id });
  const connection = { baseUrl: server.url, headers: driver.headers };
  const [phone, otherPhone] = [new SyncDevice(connection, receiptFiles), new SyncDevice(connection)];
  return { driver, vehicle, phone, otherPhone, expense: buildExpense({ vehicleId: vehicle.id }) };
}

function listUnsyncedEntries(device: SyncDevice) {
  return [...device.engine.getSnapshot().expense.unsyncedEntries.values()];
}

describe("the sync engine", () => {
  it("pulls a history of several pages", async () => {
    const { driver, vehicle, phone } = await createPhones();
    await server.call("createExpenseHistory", { userId: driver.id, vehicleId: vehicle.id }, 2100);

    await phone.syncRecords();

    expect(phone.expenses).toHaveLength(2100);
  });

  it("pushes an import of several batches", async () => {
    const { driver, vehicle, phone } = await createPhones();
    const expenses = Array.from({ length: 1100 }, () => buildExpense({ vehicleId: vehicle.id }));
    await phone.engine.saveRecords("expense", expenses);

    await phone.syncRecords();

    expect(await server.call("listExpenses", driver.id)).toHaveLength(1100);
  });

  it("keeps an edit that was made during a push", async () => {
    const { phone, expense } = await createPhones();
    await phone.engine.saveRecords("expense", [expense]);
    phone.onPush = () => phone.engine.saveRecords("expense", [{ ...expense, amount: 7 }]);

    await phone.syncRecords();

    expect(listUnsyncedEntries(phone)).toMatchObject([{ pending: { record: { amount: 7 } } }]);
  });

  it("does not resurrect a record by repeating a change from a fast clock", async () => {
    const { phone, otherPhone, expense } = await createPhones();
    phone.clockErrorMs = YEAR_MS;
    await phone.engine.saveRecords("expense", [expense]);
    await phone.syncRecords("lostResponse");
    await otherPhone.syncRecords();
    await otherPhone.engine.deleteRecords("expense", [expense.id]);
    await otherPhone.syncRecords();

    await phone.syncRecords();

    expect(phone.expenses).toEqual([]);
  });

  it("keeps a refused record with its reason across a restart", async () => {
    const { phone, expense } = await createPhones();
    await phone.engine.saveRecords("expense", [{ ...expense, date: "2199-01-01" }]);
    await phone.syncRecords();

    await phone.restartApp();

    expect(listUnsyncedEntries(phone)).toMatchObject([{ pending: { refusal: { code: "future_date" } } }]);
  });

  it("restores the server's state when a refused edit is discarded", async () => {
    const { phone, expense } = await createPhones();
    for (const date of [expense.date, "2199-01-01"]) {
      await phone.engine.saveRecords("expense", [{ ...expense, date }]);
      await phone.syncRecords();
    }

    await phone.engine.discardChanges("expense", [expense.id]);

    expect(phone.expenses).toEqual([expense]);
  });

  it("removes a deleted vehicle's synced records, and keeps its unsynced expense as refused", async () => {
    const { driver, vehicle, phone, expense } = await createPhones();
    await server.call("createExpense", { userId: driver.id, vehicleId: vehicle.id });
    await server.call("createReminder", { userId: driver.id, vehicleId: vehicle.id });
    await phone.syncRecords();
    await phone.engine.saveRecords("expense", [expense]);
    await server.requestAs(driver, "DELETE", `/vehicles/${vehicle.id}`);

    await phone.syncRecords();

    expect([phone.expenses, phone.reminders]).toEqual([[], []]);
    expect(listUnsyncedEntries(phone)).toMatchObject([
      { pending: { record: expense, refusal: { code: "vehicle_not_found" } } },
    ]);
  });

  it("holds back only the expense whose receipt failed to upload", async () => {
    const uploadReceipt = jest.fn().mockRejectedValue(new Error("Upload timed out"));
    const { driver, vehicle, phone, expense } = await createPhones({ uploadReceipt, deleteReceipt: jest.fn() });
    const receiptPhotoId = randomUUID();
    await phone.engine.addReceiptFile(receiptPhotoId, "receipt.jpg");
    await phone.engine.saveRecords("expense", [expense, buildExpense({ vehicleId: vehicle.id, receiptPhotoId })]);

    await phone.syncRecords();

    expect(await server.call("listExpenses", driver.id)).toMatchObject([{ id: expense.id }]);
    expect(listUnsyncedEntries(phone)).toMatchObject([{ pending: { record: { receiptPhotoId } } }]);
  });

  it("deletes a receipt's file only after the server has its expense", async () => {
    const deleteReceipt = jest.fn();
    const { driver, phone, expense } = await createPhones({ uploadReceipt: jest.fn(), deleteReceipt });
    const receiptPhotoId = await server.call("createPhoto", driver.id);
    await phone.engine.addReceiptFile(receiptPhotoId, "receipt.jpg");
    await phone.engine.saveRecords("expense", [{ ...expense, receiptPhotoId }]);
    await phone.restartApp();
    expect(deleteReceipt).not.toHaveBeenCalled();

    await phone.syncRecords();
    await phone.restartApp();

    expect(deleteReceipt.mock.calls).toEqual([[receiptPhotoId, "receipt.jpg"]]);
  });
});
