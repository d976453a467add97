import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { deleteExpiredPhotosJob } from "../src/features/photos/service";
import { createPhoto } from "./fixtures";
import { createSyncClient } from "./support/syncClient";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const MONTH_MS = 30 * 86_400_000;

async function pushExpenseWithReceipt() {
  const client = await createSyncClient(server);
  const receiptPhotoId = await createPhoto(server, client.userId);
  const change = client.buildExpenseChange({ receiptPhotoId }, { updatedAt: 1000 });
  await client.pushChanges(change);

  async function getReceiptStatusAfter(durationMs: number): Promise<number> {
    server.clock.advanceTime(durationMs);
    await deleteExpiredPhotosJob.run(server);
    return (await client.request.get(`/photos/${receiptPhotoId}`)).status;
  }

  return { ...client, change, getReceiptStatusAfter };
}

describe("receipts", () => {
  it("keeps the receipt of an edited expense", async () => {
    const { change, pushChanges, getReceiptStatusAfter } = await pushExpenseWithReceipt();

    await pushChanges({ ...change, updatedAt: 2000 });

    expect(await getReceiptStatusAfter(MONTH_MS)).toBe(200);
  });

  it("lets the receipt of a deleted expense expire", async () => {
    const { change, pushChanges, getReceiptStatusAfter } = await pushExpenseWithReceipt();

    await pushChanges({ ...change, updatedAt: 2000, fields: null });

    expect(await getReceiptStatusAfter(MONTH_MS)).toBe(404);
  });

  it("keeps the receipt when the deletion is undone", async () => {
    const { change, pushChanges, getReceiptStatusAfter } = await pushExpenseWithReceipt();
    await pushChanges({ ...change, updatedAt: 2000, fields: null });

    await pushChanges({ ...change, updatedAt: 3000 });

    expect(await getReceiptStatusAfter(MONTH_MS)).toBe(200);
  });

  it("deletes the receipts of a deleted vehicle at once", async () => {
    const { request, vehicleId, getReceiptStatusAfter } = await pushExpenseWithReceipt();

    await request.delete(`/vehicles/${vehicleId}`).expect(204);

    expect(await getReceiptStatusAfter(0)).toBe(404);
  });

  it("refuses an expense whose receipt is not the user's upload", async () => {
    const [client, other] = [await createSyncClient(server), await createSyncClient(server)];

    const results = await client.pushChanges(
      client.buildExpenseChange({ receiptPhotoId: randomUUID() }),
      client.buildExpenseChange({ receiptPhotoId: await createPhoto(server, other.userId) }),
    );

    expect(results).toMatchObject(Array(2).fill({ refusal: { code: "photo_missing" } }));
  });
});
