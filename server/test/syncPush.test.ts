import { describe, expect, it } from "vitest";
import { createReminder } from "./fixtures";
import { createSyncClient } from "./support/syncClient";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

describe("POST /sync", () => {
  it("stores an expense in IDR by default", async () => {
    const client = await createSyncClient(server);
    const change = client.buildExpenseChange({ amount: 150_000.5, liters: 32.15 });

    const results = await client.pushChanges(change);

    expect(results).toEqual([{ kind: "expense", id: change.id, status: "accepted" }]);
    expect((await client.pullChanges()).expenses).toMatchObject([
      { amount: 150_000.5, liters: 32.15, currency: "IDR" },
    ]);
  });

  it("stores an edit of a reminder", async () => {
    const client = await createSyncClient(server);
    const reminder = await createReminder(server, { userId: client.userId, updatedAt: 1000 });

    await client.pushChanges(
      client.buildChange("reminder", { ...reminder, dueDate: "2030-02-28" }, { id: reminder.id }),
    );

    expect((await client.pullChanges()).reminders).toMatchObject([{ id: reminder.id, dueDate: "2030-02-28" }]);
  });

  it("stores a repeated change once", async () => {
    const client = await createSyncClient(server);
    const change = client.buildExpenseChange();

    await Promise.all([client.pushChanges(change), client.pushChanges(change)]);

    expect((await client.pullChanges()).expenses).toHaveLength(1);
  });

  it("returns the newer state again after an older change", async () => {
    const client = await createSyncClient(server);
    const newer = client.buildExpenseChange({ amount: 2 }, { updatedAt: 2000 });
    await client.pushChanges(newer);
    const { cursor } = await client.pullChanges();

    const results = await client.pushChanges(
      client.buildExpenseChange({ amount: 1 }, { id: newer.id, updatedAt: 1000 }),
    );

    expect(results).toMatchObject([{ status: "superseded" }]);
    expect((await client.pullChanges({ cursor })).expenses).toMatchObject([{ amount: 2 }]);
  });

  it("keeps a record deleted when its creation arrives late", async () => {
    const client = await createSyncClient(server);
    const creation = client.buildExpenseChange({}, { updatedAt: 1000 });
    await client.pushChanges({ ...creation, updatedAt: 2000, fields: null });

    await client.pushChanges(creation);

    expect(await client.pullChanges()).toMatchObject({ expenses: [], tombstones: [{ id: creation.id }] });
  });

  it("restores a deleted record on a later update", async () => {
    const client = await createSyncClient(server);
    const change = client.buildExpenseChange({}, { updatedAt: 3000 });
    await client.pushChanges({ ...change, updatedAt: 2000, fields: null });

    await client.pushChanges(change);

    expect(await client.pullChanges()).toMatchObject({ expenses: [{ id: change.id }], tombstones: [] });
  });

  it("clamps a future stamp to the server's time", async () => {
    const client = await createSyncClient(server);

    await client.pushChanges(client.buildExpenseChange({}, { updatedAt: Date.now() + 86_400_000 }));

    const { expenses, serverTime } = await client.pullChanges();
    expect(expenses[0].updatedAt).toBeLessThanOrEqual(serverTime);
  });

  it.each([
    ["amount", 0],
    ["amount", 1_000_000_001],
    ["date", "2020-02-30"],
    ["note", "a\0b"],
    ["odometerKm", 1e12],
  ])("refuses %s=%j and accepts the next change", async (field, value) => {
    const client = await createSyncClient(server);

    const results = await client.pushChanges(
      client.buildExpenseChange({ [field]: value }),
      client.buildExpenseChange(),
    );

    expect(results).toMatchObject([{ refusal: { code: "invalid_field", field } }, { status: "accepted" }]);
  });

  it("accepts 1 March at 06:30 WIB, when UTC is still in February", async () => {
    server.clock.setTime("2027-03-01T06:30:00+07:00");
    const client = await createSyncClient(server);

    await client.pushChanges(client.buildExpenseChange({ date: "2027-03-01" }));

    expect((await client.pullChanges()).expenses).toMatchObject([{ date: "2027-03-01" }]);
  });

  it("refuses a date that no Indonesian zone has reached", async () => {
    server.clock.setTime("2027-03-01T06:30:00+07:00");
    const client = await createSyncClient(server);

    const results = await client.pushChanges(client.buildExpenseChange({ date: "2027-03-02" }));

    expect(results).toMatchObject([{ status: "refused", refusal: { code: "future_date" } }]);
  });

  it("refuses records for another user's vehicle", async () => {
    const [client, { vehicleId }] = [await createSyncClient(server), await createSyncClient(server)];
    const reminder = await createReminder(server, { userId: client.userId });

    const results = await client.pushChanges(
      client.buildExpenseChange({ vehicleId }),
      client.buildChange("reminder", { ...reminder, vehicleId }),
    );

    expect(results).toMatchObject(Array(2).fill({ refusal: { code: "vehicle_not_found" } }));
  });

  it("leaves another user's record with the same ID unchanged", async () => {
    const [owner, other] = [await createSyncClient(server), await createSyncClient(server)];
    const change = owner.buildExpenseChange({}, { updatedAt: 1000 });
    await owner.pushChanges(change);

    await other.pushChanges(other.buildChange("expense", null, { id: change.id }));

    expect(await owner.pullChanges()).toMatchObject({ expenses: [{ id: change.id }], tombstones: [] });
  });

  it("rejects a request that lists an ID twice", async () => {
    const client = await createSyncClient(server);
    const change = client.buildExpenseChange();

    await client.request
      .post("/sync")
      .send({ changes: [change, change] })
      .expect(422);
  });
});
