import { subMinutes } from "date-fns";
import { eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { notifications } from "../src/features/notifications/tables";
import { roadsideRequests, type RoadsideRequest } from "../src/features/roadside/tables";
import { createPolicy, createPolicyholder, createRoadsideRequest, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staffClient = server.requestAs(await createStaff(server, { name: "Rina Hartono" }));
const ASSIGNMENT = { action: "assign", unitName: "Unit Selatan 04", etaMinutes: 25 };

const getTimeAgo = (minutes: number): Date => subMinutes(server.clock.getTime(), minutes);
const createRequest = async (values: Partial<RoadsideRequest> = {}) =>
  createRoadsideRequest(server, await createPolicyholder(server), values);
const sendCommand = (id: string, command: object) =>
  staffClient.post(`/staff/roadside-requests/${id}/commands`).send(command);
const getDetail = async (id: string) => (await staffClient.get(`/staff/roadside-requests/${id}`)).body;

async function listQueueIds(query: object = {}): Promise<string[]> {
  const { body } = await staffClient.get("/staff/roadside-requests").query(query);
  return body.items.map(({ id }: { id: string }) => id);
}

beforeEach(async () => {
  await server.db.delete(roadsideRequests);
});

describe("the queue", () => {
  it("lists open requests, oldest first", async () => {
    const newer = await createRequest({ createdAt: getTimeAgo(2) });
    const older = await createRequest({ createdAt: getTimeAgo(30), state: "en_route" });
    await createRequest({ state: "done" });

    expect(await listQueueIds()).toEqual([older.id, newer.id]);
  });

  it.each([
    ["unassigned", "pending"],
    ["finished", "cancelled"],
  ] as const)("filters %s requests", async (filter, state) => {
    const { id } = await createRequest({ state });
    await createRequest({ state: "assigned" });

    expect(await listQueueIds({ filter })).toEqual([id]);
  });

  it.each(["budi", "d77xy", "D 77 XY", "081399", "+6281399"])("finds a request by %s", async (search) => {
    const { id } = await createRequest({
      driverName: "Budi Santoso",
      vehiclePlate: "D 77 XY",
      callbackPhone: "+6281399990000",
    });
    await createRequest();

    expect(await listQueueIds({ search })).toEqual([id]);
  });

  it.each([
    [9, "assigned", false],
    [11, "assigned", true],
    [11, "done", false],
  ] as const)("after %i minutes in state %s, has isStale=%s", async (minutes, state, isStale) => {
    const { id } = await createRequest({ state, updatedAt: getTimeAgo(minutes) });

    expect(await getDetail(id)).toMatchObject({ isStale });
  });

  it("marks a plate that is not the policy's", async () => {
    const { id } = await createRoadsideRequest(server, await createPolicyholder(server, { plate: "D 9 ZZ" }));

    expect(await getDetail(id)).toMatchObject({ isPlateMismatch: true, policyPlate: "D 9 ZZ" });
  });

  it("shows the policy for the vehicle's plate when the driver has several", async () => {
    const driver = await createPolicyholder(server, { plate: "D 9 ZZ" });
    const { policyNumber } = await createPolicy(server, { userId: driver.id, plate: driver.vehicle.plate });
    const id = crypto.randomUUID();
    const location = { lat: -6.2, lng: 106.8, accuracyMeters: null };

    await server
      .requestAs(driver)
      .post("/roadside-requests")
      .send({
        id,
        vehicleId: driver.vehicle.id,
        problem: "fuel",
        ...location,
        note: null,
        callbackPhone: driver.phone,
      });

    expect(await getDetail(id)).toMatchObject({ isPlateMismatch: false, policyNumber });
  });

  it("counts unassigned and stale requests as waiting", async () => {
    await createRequest();
    await createRequest({ state: "en_route", updatedAt: getTimeAgo(11) });
    await createRequest({ state: "en_route" });

    expect((await staffClient.get("/staff/roadside-requests/count")).body).toEqual({ count: 2 });
  });
});

describe("staff commands", () => {
  it.each([
    ["pending", ASSIGNMENT, { state: "assigned", unitName: "Unit Selatan 04", etaMinutes: 25 }],
    ["assigned", { action: "depart" }, { state: "en_route" }],
    ["en_route", { action: "update_eta", etaMinutes: 5 }, { state: "en_route", etaMinutes: 5 }],
    ["en_route", { ...ASSIGNMENT, action: "reassign" }, { state: "assigned", unitName: "Unit Selatan 04" }],
    ["en_route", { action: "arrive" }, { state: "on_site", etaAt: null }],
    ["on_site", { action: "complete" }, { state: "done", allowedActions: [] }],
    ["assigned", { action: "cancel", reason: "Road closed" }, { state: "cancelled", cancelReason: "Road closed" }],
  ] as const)("from %s, applies %o", async (state, command, expected) => {
    const { id } = await createRequest({ state });

    await sendCommand(id, command).expect(204);

    expect(await getDetail(id)).toMatchObject(expected);
  });

  it.each([
    ["assigned", ASSIGNMENT],
    ["pending", { action: "complete" }],
    ["done", { action: "cancel", reason: "Duplicate" }],
  ] as const)("from %s, refuses %o", async (state, command) => {
    const { id } = await createRequest({ state });

    expect((await sendCommand(id, command)).body).toMatchObject({ status: 409, code: "invalid_transition" });
  });

  it("requires a reason to cancel", async () => {
    const { id } = await createRequest();

    const response = await sendCommand(id, { action: "cancel", reason: " " });

    expect(response.body.errors).toMatchObject([{ field: "reason", code: "required" }]);
  });

  it("counts the ETA from the time at which it was set", async () => {
    const { id } = await createRequest();
    await sendCommand(id, ASSIGNMENT);
    const { updatedAt: assignedAt } = await getDetail(id);
    server.clock.advanceTime(5 * 60_000);

    await sendCommand(id, { action: "depart" });

    expect(Date.parse((await getDetail(id)).etaAt) - Date.parse(assignedAt)).toBe(25 * 60_000);
  });

  it("names the staff member in the history", async () => {
    const { id } = await createRequest();

    await sendCommand(id, ASSIGNMENT);

    expect((await getDetail(id)).events).toMatchObject([
      { type: "request", staffName: null },
      { type: "assign", staffName: "Rina Hartono", unitName: "Unit Selatan 04", etaMinutes: 25 },
    ]);
  });

  it("notifies the driver of each change", async () => {
    const { id } = await createRequest();

    for (const command of [ASSIGNMENT, { action: "update_eta", etaMinutes: 9 }, { action: "arrive" }]) {
      await sendCommand(id, command);
    }

    const rows = await server.db
      .select()
      .from(notifications)
      .where(eq(notifications.targetId, id))
      .orderBy(notifications.sequence);
    expect(rows.map(({ body }) => body)).toEqual([
      "Unit Selatan 04 arrives in about 25 min.",
      "Unit Selatan 04 arrives in about 9 min.",
      "Unit Selatan 04 is at your location.",
    ]);
  });

  it("gives a race between a cancellation and an assignment one winner", async () => {
    const driver = await createPolicyholder(server);
    const { id } = await createRoadsideRequest(server, driver);

    const [cancellation, assignment] = await Promise.all([
      server.requestAs(driver).post(`/roadside-requests/${id}/cancel`),
      sendCommand(id, ASSIGNMENT),
    ]);

    expect([
      [200, 409, "cancelled"],
      [409, 204, "assigned"],
    ]).toContainEqual([cancellation.status, assignment.status, (await getDetail(id)).state]);
  });
});
