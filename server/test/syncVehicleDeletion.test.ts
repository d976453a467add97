import { describe, expect, it } from "vitest";
import { createExpense, createReminder, createVehicle } from "./fixtures";
import { createSyncClient } from "./support/syncClient";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

describe("deleting a vehicle", () => {
  it("sends a tombstone for each of its records, and for no other", async () => {
    const { userId, vehicleId, request, pullChanges } = await createSyncClient(server);
    const expense = await createExpense(server, { userId, vehicleId });
    const reminder = await createReminder(server, { userId, vehicleId });
    await createReminder(server, { userId });
    const { cursor } = await pullChanges();

    await request.delete(`/vehicles/${vehicleId}`).expect(204);

    const { tombstones } = await pullChanges({ cursor });
    expect(tombstones.map(({ id }: { id: string }) => id).sort()).toEqual([expense.id, reminder.id].sort());
  });

  it("refuses a later expense for it", async () => {
    const client = await createSyncClient(server);
    await client.request.delete(`/vehicles/${client.vehicleId}`).expect(204);

    const results = await client.pushChanges(client.buildExpenseChange());

    expect(results).toMatchObject([{ refusal: { code: "vehicle_not_found" } }]);
  });

  it("accepts one of its expenses that was moved to another vehicle", async () => {
    const { userId, vehicleId, ...client } = await createSyncClient(server);
    const { id } = await createExpense(server, { userId, vehicleId, updatedAt: 1000 });
    const otherVehicle = await createVehicle(server, { userId });
    await client.request.delete(`/vehicles/${vehicleId}`).expect(204);

    await client.pushChanges(client.buildExpenseChange({ vehicleId: otherVehicle.id }, { id, updatedAt: 2000 }));

    expect((await client.pullChanges()).expenses).toMatchObject([{ id, vehicleId: otherVehicle.id }]);
  });
});
