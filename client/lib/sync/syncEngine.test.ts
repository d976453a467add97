import { buildExpense, buildReminder } from "../../../tests/support/records";
import { SyncDevice } from "../../../tests/support/syncDevice";

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
const ANDROID_DATABASE_LIMIT_BYTES = 6_000_000;

/** A device that never syncs. */
function createDevice(): SyncDevice {
  return new SyncDevice({ baseUrl: "http://127.0.0.1" });
}

async function createDeviceWithHistory(expenseCount: number): Promise<SyncDevice> {
  const device = createDevice();
  const fields = {
    odometerKm: 148_210,
    liters: 32.15,
    fullTank: true,
    note: "Pertamax, SPBU Kemang",
    enteredAt: 1.8e12,
  };
  await device.engine.saveRecords(
    "expense",
    Array.from({ length: expenseCount }, () => buildExpense(fields)),
  );
  return device;
}

describe("local records", () => {
  it("survive a restart unchanged", async () => {
    const device = createDevice();
    const [expense, reminder] = [buildExpense({ fullTank: false, currency: "MYR" }), buildReminder()];
    await device.engine.saveRecords("expense", [expense]);
    await device.engine.saveRecords("reminder", [reminder]);

    await device.restartApp();

    expect([device.expenses, device.reminders]).toEqual([[expense], [reminder]]);
  });

  it("are unchanged by a save that storage rejects", async () => {
    const device = createDevice();
    jest.spyOn(device.storage, "multiSet").mockRejectedValueOnce(new Error("Disk full"));

    await expect(device.engine.saveRecords("expense", [buildExpense()])).rejects.toThrow("Disk full");

    expect(device.expenses).toEqual([]);
  });

  it("are not overwritten after a failed read", async () => {
    const device = await createDeviceWithHistory(1000);
    jest.spyOn(device.storage, "multiGet").mockRejectedValueOnce(new Error("Read failed"));
    await expect(device.restartApp()).rejects.toThrow("Read failed");

    await device.engine.saveRecords("expense", [buildExpense()]);

    expect(device.expenses).toHaveLength(1001);
  });

  it("report progress while many are saved", async () => {
    const onProgress = jest.fn();
    const expenses = Array.from({ length: 1500 }, () => buildExpense());

    await createDevice().engine.saveRecords("expense", expenses, onProgress);

    expect(onProgress.mock.calls).toEqual([
      [1000, 1500],
      [1500, 1500],
    ]);
  });
});

describe("with 10,000 expenses", () => {
  it("storage stays inside Android's limits", async () => {
    const { storage } = await createDeviceWithHistory(10_000);

    const entrySizes = [...storage.entries.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...entrySizes)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
    expect(entrySizes.reduce((total, size) => total + size)).toBeLessThan(ANDROID_DATABASE_LIMIT_BYTES);
  });

  it("saving one rewrites fewer than 100 others", async () => {
    const { storage, engine } = await createDeviceWithHistory(10_000);
    const multiSet = jest.spyOn(storage, "multiSet");

    await engine.saveRecords("expense", [buildExpense()]);

    const writtenEntries = multiSet.mock.calls.flatMap(([pairs]) => pairs.flatMap(([, text]) => JSON.parse(text)));
    expect(writtenEntries.length).toBeLessThan(100);
  });
});
