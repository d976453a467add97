import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createInsurerLocation, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staffClient = server.requestAs(await createStaff(server));

const LOCATION = {
  kind: "workshop",
  name: "Bengkel Sinar Jaya",
  address: "Jl. Ampera Raya 27",
  phone: "021 555 0123",
  lat: -6.28,
  lng: 106.82,
  timeZone: "WIB",
};

async function listLocationIds(query: object = {}) {
  const response = await staffClient.get("/staff/locations").query(query);
  return response.body.map(({ id }: { id: string }) => id);
}

it("creates a location with a normalized phone number", async () => {
  const response = await staffClient.post("/staff/locations").send(LOCATION);

  expect(response.body).toMatchObject({ ...LOCATION, phone: "+62215550123", isArchived: false });
});

it("rejects swapped coordinates", async () => {
  const response = await staffClient.post("/staff/locations").send({ ...LOCATION, lat: 106.82, lng: -6.28 });

  expect(response.body.errors).toMatchObject([{ field: "lat" }, { field: "lng" }]);
});

it("filters locations by kind", async () => {
  const serviceCenter = await createInsurerLocation(server, { kind: "service_center" });
  await createInsurerLocation(server, { kind: "branch" });

  expect(await listLocationIds({ kind: "service_center" })).toEqual([serviceCenter.id]);
});

it("lists an archived location only on request", async () => {
  const { id } = await createInsurerLocation(server);

  await staffClient.put(`/staff/locations/${id}`).send({ ...LOCATION, isArchived: true, version: 1 });

  expect(await listLocationIds()).not.toContain(id);
  expect(await listLocationIds({ status: "archived" })).toEqual([id]);
});

it("responds with 404 to an edit of an unknown location", async () => {
  const response = await staffClient.put(`/staff/locations/${randomUUID()}`).send({ ...LOCATION, version: 1 });

  expect(response.status).toBe(404);
});
