import { describe, expect, it } from "vitest";
import {
  createExpense,
  createReminder,
  listExpenses,
  listReminders,
  createDriver,
  createPolicyholder,
  createRoadsideRequest,
  createVehicle,
} from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const input = { plate: "B 1234 ABC", make: "Toyota", model: "Avanza", year: 2021, odometerKm: 41_000 };

type Driver = Awaited<ReturnType<typeof createDriver>>;

function addVehicle(driver: Driver, values: object = {}) {
  return server
    .requestAs(driver)
    .post("/vehicles")
    .send({ ...input, ...values });
}

async function listActiveIds(driver: Driver) {
  const vehicles: { id: string; isActive: boolean }[] = (await server.requestAs(driver).get("/vehicles")).body;
  return vehicles.filter(({ isActive }) => isActive).map(({ id }) => id);
}

async function createDriverWithVehicles(vehicleCount: number) {
  const driver = await createDriver(server);
  const vehicles = [];
  for (let index = 0; index < vehicleCount; index++) vehicles.push(await createVehicle(server, { userId: driver.id }));
  return { driver, vehicles };
}

describe("adding a vehicle", () => {
  it("makes the first vehicle the active one", async () => {
    const driver = await createDriver(server);

    await addVehicle(driver).expect(201);
    await addVehicle(driver, { plate: "D 1 A" }).expect(201);

    expect((await server.requestAs(driver).get("/vehicles")).body).toMatchObject([
      { ...input, isActive: true },
      { plate: "D 1 A", isActive: false },
    ]);
  });

  it("activates one of several vehicles that are added in parallel", async () => {
    const driver = await createDriver(server);

    await Promise.all(["B 1 A", "B 2 A", "B 3 A"].map((plate) => addVehicle(driver, { plate }).expect(201)));

    expect(await listActiveIds(driver)).toHaveLength(1);
  });

  it.each(["b1234abc", "B-1234-ABC"])("reads %s as B 1234 ABC", async (plate) => {
    expect((await addVehicle(await createDriver(server), { plate })).body.plate).toBe("B 1234 ABC");
  });

  it("refuses a plate that the driver already has", async () => {
    const driver = await createDriver(server);
    await addVehicle(driver);

    const response = await addVehicle(driver, { plate: "b1234abc" });

    expect(response.body.errors).toMatchObject([{ field: "plate", code: "duplicate_plate" }]);
  });

  it("accepts a plate that another driver has", async () => {
    await addVehicle(await createDriver(server));

    expect((await addVehicle(await createDriver(server))).status).toBe(201);
  });

  it.each([
    { year: 2028, expectedStatus: 201 },
    { year: 2029, expectedStatus: 422 },
  ])("answers $expectedStatus for model year $year in 2027", async ({ year, expectedStatus }) => {
    server.clock.setTime("2027-06-01T00:00:00Z");

    expect((await addVehicle(await createDriver(server), { year })).status).toBe(expectedStatus);
  });

  it("refuses the 51st vehicle", async () => {
    const { driver } = await createDriverWithVehicles(50);

    expect((await addVehicle(driver)).body).toMatchObject({ status: 409, code: "vehicle_limit_reached" });
  });
});

describe("editing a vehicle", () => {
  it("saves the changes", async () => {
    const { driver, vehicles } = await createDriverWithVehicles(1);

    await server.requestAs(driver).put(`/vehicles/${vehicles[0].id}`).send(input);

    expect((await server.requestAs(driver).get("/vehicles")).body).toMatchObject([input]);
  });

  it("refuses the plate of the driver's other vehicle", async () => {
    const { driver, vehicles } = await createDriverWithVehicles(2);

    const response = await server
      .requestAs(driver)
      .put(`/vehicles/${vehicles[0].id}`)
      .send({ ...input, plate: vehicles[1].plate });

    expect(response.body.code).toBe("duplicate_plate");
  });
});

describe("choosing the active vehicle", () => {
  it("replaces the previous choice", async () => {
    const { driver, vehicles } = await createDriverWithVehicles(2);

    await server.requestAs(driver).put(`/vehicles/${vehicles[1].id}/active`);

    expect(await listActiveIds(driver)).toEqual([vehicles[1].id]);
  });

  it("leaves one active vehicle after parallel choices", async () => {
    const { driver, vehicles } = await createDriverWithVehicles(4);

    await Promise.all(vehicles.map(({ id }) => server.requestAs(driver).put(`/vehicles/${id}/active`).expect(204)));

    expect(await listActiveIds(driver)).toHaveLength(1);
  });
});

describe("deleting a vehicle", () => {
  it("activates the oldest remaining vehicle in place of the active one", async () => {
    const { driver, vehicles } = await createDriverWithVehicles(3);

    await server.requestAs(driver).delete(`/vehicles/${vehicles[0].id}`);

    expect(await listActiveIds(driver)).toEqual([vehicles[1].id]);
  });

  it("deletes the expenses and reminders of that vehicle only", async () => {
    const { driver, vehicles } = await createDriverWithVehicles(2);
    for (const { id: vehicleId } of vehicles) {
      await createExpense(server, { userId: driver.id, vehicleId });
      await createReminder(server, { userId: driver.id, vehicleId });
    }

    await server.requestAs(driver).delete(`/vehicles/${vehicles[0].id}`);

    expect(await listExpenses(server, driver.id)).toMatchObject([{ vehicleId: vehicles[1].id }]);
    expect(await listReminders(server, driver.id)).toMatchObject([{ vehicleId: vehicles[1].id }]);
  });

  it("refuses while the vehicle has an open roadside request", async () => {
    const policyholder = await createPolicyholder(server);
    await createRoadsideRequest(server, policyholder);

    const response = await server.requestAs(policyholder).delete(`/vehicles/${policyholder.vehicle.id}`);

    expect(response.body).toMatchObject({ status: 409, code: "vehicle_has_open_request" });
  });
});

describe("another driver's vehicle", () => {
  it("is not listed", async () => {
    await createDriverWithVehicles(1);

    expect((await server.requestAs(await createDriver(server)).get("/vehicles")).body).toEqual([]);
  });

  it.each([
    { method: "put", suffix: "" },
    { method: "put", suffix: "/active" },
    { method: "delete", suffix: "" },
  ] as const)("is a 404 for $method /vehicles/:id$suffix", async ({ method, suffix }) => {
    const { vehicles } = await createDriverWithVehicles(1);
    const client = server.requestAs(await createDriver(server));

    expect((await client[method](`/vehicles/${vehicles[0].id}${suffix}`).send(input)).status).toBe(404);
  });
});
