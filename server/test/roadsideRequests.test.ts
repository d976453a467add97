import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { addCalendarDays, getCalendarDate } from "../src/domain/calendar";
import { policies } from "../src/features/policies/tables";
import { assertVehicleHasNoOpenRequest, closeRequestsForAccountDeletion } from "../src/features/roadside/lifecycle";
import { vehicles } from "../src/features/vehicles/tables";
import { createDriver, createPolicyholder, createRoadsideRequest, createVehicle } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();

type Requester = { headers: Record<string, string>; vehicle: { id: string } };

function sendRequest(driver: Requester, values: object = {}) {
  return server
    .requestAs(driver)
    .post("/roadside-requests")
    .send({
      id: randomUUID(),
      vehicleId: driver.vehicle.id,
      problem: "battery",
      lat: -6.2607,
      lng: 106.8137,
      accuracyMeters: 12.5,
      note: "Tol Jagorawi km 21",
      callbackPhone: "0812 3456 7890",
      ...values,
    });
}

describe("creating a request", () => {
  it("opens a pending request with the vehicle and the normalized callback number", async () => {
    const response = await sendRequest(await createPolicyholder(server));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      state: "pending",
      isCancellable: true,
      vehicleName: "Toyota Avanza",
      vehiclePlate: "B 1234 KMD",
      callbackPhone: "+6281234567890",
    });
  });

  it("refuses a driver without a linked policy", async () => {
    const driver = await createDriver(server);
    const vehicle = await createVehicle(server, { userId: driver.id });

    expect((await sendRequest({ ...driver, vehicle })).body).toMatchObject({ status: 422, code: "no_active_policy" });
  });

  it("refuses a driver whose policy ended yesterday", async () => {
    const endDate = addCalendarDays(getCalendarDate(server.clock.getTime(), "WIB"), -1);

    const response = await sendRequest(await createPolicyholder(server, { endDate }));

    expect(response.body).toMatchObject({ status: 422, code: "no_active_policy" });
  });

  it("accepts a vehicle whose plate is not the policy's", async () => {
    const driver = await createPolicyholder(server, { plate: "D 9 ZZ" });

    expect((await sendRequest(driver)).status).toBe(201);
  });

  it("refuses another user's vehicle", async () => {
    const { vehicle } = await createPolicyholder(server);

    expect((await sendRequest(await createPolicyholder(server), { vehicleId: vehicle.id })).status).toBe(404);
  });

  it("opens one of 20 parallel requests", async () => {
    const driver = await createPolicyholder(server);

    const responses = await Promise.all(Array.from({ length: 20 }, () => sendRequest(driver)));

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === "roadside_already_open")).toHaveLength(19);
  });

  it("allows a new request after the previous one is finished", async () => {
    const driver = await createPolicyholder(server);
    await createRoadsideRequest(server, driver, { state: "done" });

    expect((await sendRequest(driver)).status).toBe(201);
  });
});

describe("repeating a request ID", () => {
  it("gives parallel repeats the same request", async () => {
    const driver = await createPolicyholder(server);
    const id = randomUUID();

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendRequest(driver, { id })));

    expect(responses.map(({ body }) => body.id)).toEqual(Array(5).fill(id));
  });

  it("returns the first result after the policy is unlinked", async () => {
    const driver = await createPolicyholder(server);
    const { body: request } = await sendRequest(driver);
    await server.db.update(policies).set({ userId: null }).where(eq(policies.id, driver.policy.id));

    expect((await sendRequest(driver, { id: request.id })).body).toEqual({
      ...request,
      serverTime: expect.any(String),
    });
  });

  it("refuses other content", async () => {
    const driver = await createPolicyholder(server);
    const { body: request } = await sendRequest(driver);

    expect((await sendRequest(driver, { id: request.id, problem: "fuel" })).body.code).toBe("id_conflict");
  });

  it("refuses another user", async () => {
    const { body: request } = await sendRequest(await createPolicyholder(server));

    expect((await sendRequest(await createPolicyholder(server), { id: request.id })).body.code).toBe("id_conflict");
  });
});

describe("cancelling a request", () => {
  it.each(["pending", "cancelled"] as const)("succeeds when it is %s", async (state) => {
    const driver = await createPolicyholder(server);
    const { id } = await createRoadsideRequest(server, driver, { state });

    const response = await server.requestAs(driver).post(`/roadside-requests/${id}/cancel`);

    expect(response.body).toMatchObject({ state: "cancelled", isCancellable: false, staleAt: null });
  });

  it.each(["assigned", "en_route", "on_site", "done"] as const)("is refused when it is %s", async (state) => {
    const driver = await createPolicyholder(server);
    const { id } = await createRoadsideRequest(server, driver, { state });

    const response = await server.requestAs(driver).post(`/roadside-requests/${id}/cancel`);

    expect(response.body).toMatchObject({ status: 409, code: "roadside_not_cancellable" });
  });

  it("answers another user with 404", async () => {
    const { id } = await createRoadsideRequest(server, await createPolicyholder(server));

    const response = await server.requestAs(await createDriver(server)).post(`/roadside-requests/${id}/cancel`);

    expect(response.status).toBe(404);
  });
});

describe("reading requests", () => {
  it("returns the open request, which becomes stale 10 minutes after its update", async () => {
    const driver = await createPolicyholder(server);
    const { id } = await createRoadsideRequest(server, driver, { updatedAt: new Date("2027-01-05T03:00:00Z") });

    const response = await server.requestAs(driver).get("/roadside-requests/open");

    expect(response.body.request).toMatchObject({ id, staleAt: "2027-01-05T03:10:00.000Z" });
  });

  it("returns no open request when all are finished", async () => {
    const driver = await createPolicyholder(server);
    await createRoadsideRequest(server, driver, { state: "cancelled" });

    expect((await server.requestAs(driver).get("/roadside-requests/open")).body).toEqual({ request: null });
  });

  it("pages through the history, newest first", async () => {
    const driver = await createPolicyholder(server);
    const older = await createRoadsideRequest(server, driver, { state: "done", createdAt: new Date("2026-01-01") });
    const newer = await createRoadsideRequest(server, driver, { state: "done", createdAt: new Date("2026-02-01") });
    const client = server.requestAs(driver);

    const { body: firstPage } = await client.get("/roadside-requests").query({ limit: 1 });
    const { body: lastPage } = await client.get("/roadside-requests").query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual([newer.id, older.id]);
  });

  it("keeps the vehicle snapshot after the vehicle is deleted", async () => {
    const driver = await createPolicyholder(server);
    const { id } = await createRoadsideRequest(server, driver, { state: "done" });
    await server.db.delete(vehicles).where(eq(vehicles.id, driver.vehicle.id));

    const response = await server.requestAs(driver).get(`/roadside-requests/${id}`);

    expect(response.body).toMatchObject({ vehicleName: "Toyota Avanza", vehiclePlate: "B 1234 KMD" });
  });
});

describe("deletion guards", () => {
  it("refuses to delete a vehicle with an open request", async () => {
    const driver = await createPolicyholder(server);
    await createRoadsideRequest(server, driver);

    await expect(assertVehicleHasNoOpenRequest(server.db, driver.vehicle.id)).rejects.toMatchObject({
      code: "vehicle_has_open_request",
    });
  });

  it("refuses to delete an account while a unit is on site", async () => {
    const driver = await createPolicyholder(server);
    await createRoadsideRequest(server, driver, { state: "on_site" });

    await expect(closeRequestsForAccountDeletion(server.getContext(), driver.id)).rejects.toMatchObject({
      code: "roadside_in_progress",
    });
  });
});
