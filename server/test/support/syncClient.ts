import { randomUUID } from "node:crypto";
import { createDriver, createVehicle } from "../fixtures";
import type { TestServer } from "./testServer";

interface ChangeOptions {
  id?: string;
  updatedAt?: number;
}

/** A driver with one vehicle, and the sync requests that their phone makes. */
export async function createSyncClient(server: TestServer) {
  const driver = await createDriver(server);
  const vehicle = await createVehicle(server, { userId: driver.id });
  const request = server.requestAs(driver);

  function buildChange(kind: string, fields: object | null, options: ChangeOptions = {}) {
    const { id = randomUUID(), updatedAt = server.clock.getTime().getTime() } = options;
    return { kind, id, updatedAt, fields };
  }

  return {
    userId: driver.id,
    vehicleId: vehicle.id,
    request,
    buildChange,
    buildExpenseChange: (fields: object = {}, options?: ChangeOptions) =>
      buildChange(
        "expense",
        { vehicleId: vehicle.id, category: "fuel", date: "2020-01-10", amount: 400_000, ...fields },
        options,
      ),
    pushChanges: async (...changes: object[]) =>
      (await request.post("/sync").send({ changes }).expect(200)).body.results,
    pullChanges: async (query: object = {}) => (await request.get("/sync").query(query).expect(200)).body,
  };
}
