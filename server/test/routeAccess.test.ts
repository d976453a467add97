import { describe, expect, it } from "vitest";
import { createPolicyholder } from "./fixtures";
import { buildExampleRequest, createOwnerRecords, sendRequest } from "./support/exampleRequests";
import { operations } from "./support/operations";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const records = await createOwnerRecords(server);
const privateIds = Object.values(records.privateIds);

const driverOperations = operations.filter(({ access }) => access === "driver");
const staffOperations = operations.filter(({ access }) => access === "staff");
const refersToPrivateRecord = (operation) =>
  privateIds.some((id) => JSON.stringify(buildExampleRequest(operation, records)).includes(id));

async function getStatus(principal, operation, ownerRecords = records) {
  return (await sendRequest(server, principal, operation, buildExampleRequest(operation, ownerRecords))).status;
}

describe("declared access", () => {
  it("makes only health checks and sign-in public", () => {
    const publicRoutes = operations
      .filter(({ access }) => access === "public")
      .map(({ method, path }) => `${method} ${path}`);

    expect(publicRoutes).toEqual([
      "get /health",
      "get /ready",
      "post /auth/codes",
      "post /auth/sign-in",
      "post /auth/code-sign-in",
      "post /auth/sign-up",
      "post /auth/password-reset",
      "post /staff/session",
    ]);
  });

  it("gives drivers no route under /staff", () => {
    expect(driverOperations.filter(({ path }) => path.startsWith("/staff"))).toEqual([]);
  });
});

it.each([...driverOperations, ...staffOperations])("refuses an anonymous call to $method $path", async (operation) => {
  expect(await getStatus(undefined, operation)).toBe(401);
});

it.each(staffOperations)("refuses a driver's call to $method $path", async (operation) => {
  expect(await getStatus(records.owner, operation)).toBe(401);
});

it.each(driverOperations)("refuses a staff call to $method $path", async (operation) => {
  expect(await getStatus(records.staff, operation)).toBe(401);
});

describe.each(driverOperations.filter(refersToPrivateRecord))("$method $path on a private record", (operation) => {
  it("is refused to another driver", async () => {
    // Uploading under a photo ID that is taken is a conflict.
    const expectedStatus = operation.operationId === "uploadPhoto" ? 409 : 404;

    expect(await getStatus(await createPolicyholder(server), operation)).toBe(expectedStatus);
  });

  it("reaches the record for its owner", async () => {
    const ownerRecords = await createOwnerRecords(server);

    // A 409 means that the record's state forbids the change.
    expect([200, 201, 204, 409]).toContain(await getStatus(ownerRecords.owner, operation, ownerRecords));
  });
});

const driverLists = driverOperations.filter(
  (operation) => operation.method === "get" && !refersToPrivateRecord(operation),
);

it.each(driverLists)("returns no other driver's record from $path", async (operation) => {
  const response = await sendRequest(
    server,
    await createPolicyholder(server),
    operation,
    buildExampleRequest(operation, records),
  );

  expect(response.status).toBe(200);
  expect([...privateIds, records.owner.id].filter((id) => response.text.includes(id))).toEqual([]);
});
