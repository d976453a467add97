import { createMemoryStorage } from "../../../tests/support/memoryStorage";
import { ApiError } from "../api/errors";
import { createAccountDeletion } from "./accountDeletion";

async function failRequests(...statuses: number[]) {
  const storage = createMemoryStorage();
  for (const status of statuses) {
    const error = new ApiError(status, "any_code");
    await expect(createAccountDeletion(storage).trackRequest(() => Promise.reject(error))).rejects.toBe(error);
  }
  return createAccountDeletion(storage);
}

it.each([
  [[0], true],
  [[504], true],
  [[0, 401], true],
  [[401], false],
  [[422], false],
  [[0, 422], false],
])("after failures with the statuses %j, isUnconfirmed is %s", async (statuses, expected) => {
  const deletion = await failRequests(...statuses);

  expect(await deletion.isUnconfirmed()).toBe(expected);
});

it("removes the marker once the server accepts the token", async () => {
  const deletion = await failRequests(0);

  await deletion.verifyOutcome(async () => "profile");

  expect(await deletion.isUnconfirmed()).toBe(false);
});

it("keeps the marker while the server is unreachable", async () => {
  const deletion = await failRequests(0);

  await expect(deletion.verifyOutcome(() => Promise.reject(new ApiError(0, "network")))).rejects.toThrow();

  expect(await deletion.isUnconfirmed()).toBe(true);
});
