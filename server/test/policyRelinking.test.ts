import { expect, it } from "vitest";
import {
  createClaim,
  createDriver,
  createPolicyholder,
  createQuote,
  createRoadsideRequest,
  createStaff,
} from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staffClient = server.requestAs(await createStaff(server));

it.each(["/claims", "/roadside-requests", "/quotes", "/vehicles"])(
  "shows the next account of a policy none of the previous account's records in %s",
  async (path) => {
    const previousDriver = await createPolicyholder(server);
    const { id: userId, policy, vehicle } = previousDriver;
    await createClaim(server, { userId, policyId: policy.id });
    await createRoadsideRequest(server, previousDriver, { state: "done" });
    await createQuote(server, { userId, vehicleId: vehicle.id });
    const nextClient = server.requestAs(await createDriver(server));
    const responseBeforeLink = await nextClient.get(path).expect(200);

    await staffClient.delete(`/staff/policies/${policy.id}/link`).expect(204);
    await nextClient.post("/policy-links").send(policy).expect(200);

    expect((await nextClient.get(path)).body).toEqual(responseBeforeLink.body);
  },
);
