import { randomUUID } from "node:crypto";
import fc from "fast-check";
import type { RecordKind } from "../../client/lib/sync/types";
import { buildExpense, buildReminder } from "../support/records";
import { startRemoteServer, type RemoteServer } from "../support/remoteServer";
import { SyncDevice, type NetworkFault } from "../support/syncDevice";

const SEED = 20270110;
const DEVICE_COUNT = 3;
const RECORD_KINDS: RecordKind[] = ["expense", "expense", "expense", "reminder"];
const YEAR_MS = 365 * 86_400_000;
// Far above any request's duration, which is the error of a device's clock correction.
const STEP_DURATION_MS = 600_000;

const deviceIndex = fc.nat(DEVICE_COUNT - 1);
const recordIndex = fc.nat(RECORD_KINDS.length - 1);
const fault = fc.constantFrom<NetworkFault | null>(null, "offline", "lostResponse", "repeatedRequest");
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant("save"), deviceIndex, recordIndex }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant("delete"), deviceIndex, recordIndex }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant("sync"), deviceIndex, fault }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant("restart"), deviceIndex }) },
);
const clockErrors = fc.array(fc.integer({ min: -YEAR_MS, max: YEAR_MS }), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

let server: RemoteServer;
beforeAll(async () => {
  server = await startRemoteServer();
});
afterAll(() => server.stop());

/** Each save writes its step number into a text field, which identifies the winning edit. */
function listLabels(expenses: { id: string; note: string | null }[], reminders: { id: string; title: string }[]) {
  return new Map([
    ...expenses.map(({ id, note }) => [id, note] as const),
    ...reminders.map(({ id, title }) => [id, title] as const),
  ]);
}

it("three devices converge on the last edit of each record, through wrong clocks, faults and restarts", async () => {
  const property = fc.asyncProperty(
    clockErrors,
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (errors, steps) => {
      const driver = await server.call("createDriver");
      const vehicle = await server.call("createVehicle", { userId: driver.id });
      const recordIds = RECORD_KINDS.map(() => randomUUID());
      const devices = errors.map((clockErrorMs) =>
        Object.assign(new SyncDevice({ baseUrl: server.url, headers: driver.headers }), { clockErrorMs }),
      );
      // Signing in needs the network, so every device has synced once.
      for (const device of devices) await device.syncRecords();
      const expectedLabels = new Map<string, string>();

      for (const [stepIndex, action] of steps.entries()) {
        await server.call("advanceTime", STEP_DURATION_MS);
        for (const device of devices) device.clockErrorMs += STEP_DURATION_MS;
        const device = devices[action.deviceIndex];
        if (action.type === "sync") {
          await device.syncRecords(action.fault);
        } else if (action.type === "restart") {
          await device.restartApp();
        } else {
          const [id, kind, label] = [recordIds[action.recordIndex], RECORD_KINDS[action.recordIndex], `${stepIndex}`];
          if (action.type === "delete") {
            await device.engine.deleteRecords(kind, [id]);
            expectedLabels.delete(id);
          } else {
            const record =
              kind === "expense"
                ? buildExpense({ id, vehicleId: vehicle.id, note: label })
                : buildReminder({ id, title: label });
            await device.engine.saveRecords(kind, [record]);
            expectedLabels.set(id, label);
          }
        }
      }
      for (const device of [...devices, ...devices]) await device.syncRecords();

      const serverRecords = await server.requestAs(driver, "GET", "/sync");
      for (const { expenses, reminders } of [...devices, serverRecords]) {
        expect(listLabels(expenses, reminders)).toEqual(expectedLabels);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
