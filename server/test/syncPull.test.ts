import { describe, expect, it, vi } from "vitest";
import { pushChanges } from "../src/features/sync/push";
import type { Change } from "../src/features/sync/schemas";
import { createExpense, createReminder } from "./fixtures";
import { createSyncClient } from "./support/syncClient";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

function listIds(...recordLists: { id: string }[][]): string[] {
  return recordLists.flat().map(({ id }) => id);
}

/** Applies `change` in a transaction that stays open until the returned function is called. */
async function startSlowPush(userId: string, change: Change): Promise<() => Promise<void>> {
  return new Promise((resolve, reject) => {
    const transaction = server.db.transaction(async (db) => {
      await pushChanges({ db, now: server.clock.getTime() }, { userId, changes: [change] });
      await new Promise<void>((allowCommit) =>
        resolve(async () => {
          allowCommit();
          await transaction;
        }),
      );
    });
    transaction.catch(reject);
  });
}

async function countBlockedQueries(): Promise<number | null> {
  const query = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return (await server.pool.query(query)).rowCount;
}

describe("GET /sync", () => {
  it("returns only the changes after the cursor", async () => {
    const { userId, vehicleId, pullChanges } = await createSyncClient(server);
    await createExpense(server, { userId, vehicleId });
    const { cursor } = await pullChanges();
    const later = await createExpense(server, { userId, vehicleId });

    const page = await pullChanges({ cursor });

    expect(listIds(page.expenses)).toEqual([later.id]);
  });

  it("pages through both record kinds in version order", async () => {
    const { userId, vehicleId, pullChanges } = await createSyncClient(server);
    const first = await createExpense(server, { userId, vehicleId });
    const second = await createReminder(server, { userId });
    const third = await createExpense(server, { userId, vehicleId });

    const firstPage = await pullChanges({ limit: 2 });
    const lastPage = await pullChanges({ limit: 2, cursor: firstPage.cursor });

    expect(firstPage).toMatchObject({ expenses: [{ id: first.id }], reminders: [{ id: second.id }], hasMore: true });
    expect(lastPage).toMatchObject({ expenses: [{ id: third.id }], reminders: [], hasMore: false });
  });

  it("returns nothing of another user", async () => {
    const [{ userId, vehicleId }, other] = [await createSyncClient(server), await createSyncClient(server)];
    await createExpense(server, { userId, vehicleId });
    const own = await createReminder(server, { userId: other.userId });

    expect(await other.pullChanges()).toMatchObject({ expenses: [], reminders: [{ id: own.id }] });
  });

  it("starts over when the cursor is ahead of the server", async () => {
    const { userId, vehicleId, pullChanges } = await createSyncClient(server);
    const expense = await createExpense(server, { userId, vehicleId });

    expect(await pullChanges({ cursor: 50 })).toMatchObject({ expenses: [{ id: expense.id }], cursor: 1 });
  });

  it("delivers a write that commits after a newer one was pulled", async () => {
    const client = await createSyncClient(server);
    const older = client.buildExpenseChange({}, { updatedAt: 1000 });
    await client.pushChanges(client.buildExpenseChange({}, { updatedAt: 2000 }));
    const commitOlder = await startSlowPush(client.userId, older as Change);
    const { cursor } = await client.pullChanges();

    await commitOlder();

    expect(listIds((await client.pullChanges({ cursor })).expenses)).toEqual([older.id]);
  });

  it("does not let a later write move the cursor past an uncommitted one", async () => {
    const client = await createSyncClient(server);
    const [slow, fast] = [client.buildExpenseChange(), client.buildExpenseChange()];
    const commitSlow = await startSlowPush(client.userId, slow as Change);
    const fastPush = client.pushChanges(fast);
    await vi.waitUntil(countBlockedQueries, { timeout: 20_000 });
    const { cursor } = await client.pullChanges();

    await commitSlow();
    await fastPush;

    expect(listIds((await client.pullChanges({ cursor })).expenses)).toEqual([slow.id, fast.id]);
  });
});
