import { expect, it } from "vitest";
import { createInsurerLocation, createPolicy, createStaff } from "./fixtures";
import { startTestServer } from "./support/testServer";

const server = await startTestServer();
const staffClient = server.requestAs(await createStaff(server));

it("refuses an edit of an older version of a location", async () => {
  const location = await createInsurerLocation(server);
  const path = `/staff/locations/${location.id}`;
  await staffClient
    .put(path)
    .send({ ...location, name: "First edit" })
    .expect(200);

  const response = await staffClient.put(path).send({ ...location, name: "Second edit" });

  expect(response.body).toMatchObject({ status: 409, code: "version_conflict" });
});

it("refuses an edit of a policy that has changed since it was read", async () => {
  const original = await createPolicy(server);
  const path = `/staff/policies/${original.id}`;
  await staffClient
    .put(path)
    .send({ ...original, holderName: "First edit", original })
    .expect(204);

  const response = await staffClient.put(path).send({ ...original, holderName: "Second edit", original });

  expect(response.body).toMatchObject({ status: 409, code: "version_conflict" });
});

it("refuses an edit of a period that has changed since it was read", async () => {
  const { id, period: original } = await createPolicy(server);
  const path = `/staff/policies/${id}/periods/${original.id}`;
  await staffClient
    .put(path)
    .send({ ...original, deductible: 111_000, original })
    .expect(204);

  const response = await staffClient.put(path).send({ ...original, deductible: 222_000, original });

  expect(response.body).toMatchObject({ status: 409, code: "version_conflict" });
});
