import type { LocationResult } from "@/lib/adapters/types";
import type { ApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { createMemoryStorage } from "../../../tests/support/memoryStorage";
import { createLocationSharing } from "./locationSharing";

const SESSION = { groupId: "puncak", shareUntil: "2027-01-10T11:00:00.000Z" };
const getFixAt = (northMeters: number): LocationResult => ({
  position: { lat: -6.26 + northMeters / 111_195, lng: 106.81, accuracyMeters: 10 },
});

function createSharing() {
  const savePosition = jest.fn(async () => ({}));
  const saveStop = jest.fn(async () => ({}));
  const getPosition = jest.fn(async () => getFixAt(0));
  const api = {
    PUT: async (path: string) => (path.endsWith("/position") ? savePosition() : { data: SESSION }),
    DELETE: saveStop,
  } as unknown as ApiClient;
  const sharing = createLocationSharing({
    api,
    storage: createMemoryStorage(),
    location: { getPosition },
    onServerChange: () => {},
  });
  return {
    ...sharing,
    savePosition,
    saveStop,
    getPosition,
    listStatuses: () => sharing.store.getState().sessions.map(({ status }) => status),
    async synchronizeAfter(seconds: number) {
      await jest.advanceTimersByTimeAsync(seconds * 1000);
      await sharing.synchronize();
    },
  };
}

async function createActiveSharing() {
  const sharing = createSharing();
  await sharing.startSharing(SESSION.groupId, 1);
  sharing.savePosition.mockClear();
  return sharing;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("sends the first position at once", async () => {
  const sharing = createSharing();

  await sharing.startSharing(SESSION.groupId, 1);

  expect(sharing.savePosition).toHaveBeenCalledTimes(1);
});

it("does not start without a position", async () => {
  const sharing = createSharing();
  sharing.getPosition.mockResolvedValue({ failure: "denied" });

  expect(await sharing.startSharing(SESSION.groupId, 1)).toBe("denied");
  expect(sharing.listStatuses()).toEqual([]);
});

it.each([
  [59, 500, 0],
  [60, 49, 0],
  [60, 51, 1],
  [3600, 500, 0],
])("after %i s and %i m, sends %i positions", async (seconds, meters, expectedCount) => {
  const sharing = await createActiveSharing();
  sharing.getPosition.mockResolvedValue(getFixAt(meters));

  await sharing.synchronizeAfter(seconds);

  expect(sharing.savePosition).toHaveBeenCalledTimes(expectedCount);
});

it("drops the session when its time is over", async () => {
  const sharing = await createActiveSharing();

  await sharing.synchronizeAfter(3600);

  expect(sharing.listStatuses()).toEqual([]);
});

it("sends a position again after a network failure, even without further movement", async () => {
  const sharing = await createActiveSharing();
  sharing.getPosition.mockResolvedValue(getFixAt(500));
  sharing.savePosition.mockRejectedValueOnce(new ApiError(0, "network"));

  await sharing.synchronizeAfter(60);
  await sharing.synchronizeAfter(60);

  expect(sharing.savePosition).toHaveBeenCalledTimes(2);
});

it("stops when the server refuses a position", async () => {
  const sharing = await createActiveSharing();
  sharing.getPosition.mockResolvedValue(getFixAt(500));
  sharing.savePosition.mockRejectedValue(new ApiError(409, "sharing_not_active"));

  await sharing.synchronizeAfter(60);

  expect(sharing.listStatuses()).toEqual(["stopped"]);
});

it("sends no position that the GPS delivers after a stop", async () => {
  const sharing = await createActiveSharing();
  sharing.getPosition.mockImplementation(async () => {
    sharing.stopSharing(SESSION);
    return getFixAt(500);
  });

  await sharing.synchronizeAfter(60);

  expect(sharing.savePosition).not.toHaveBeenCalled();
});

it("repeats a stop until the server has it", async () => {
  const sharing = await createActiveSharing();
  sharing.saveStop.mockRejectedValueOnce(new ApiError(0, "network"));

  sharing.stopSharing(SESSION);
  await sharing.synchronizeAfter(5);
  await sharing.synchronizeAfter(5);

  expect(sharing.saveStop).toHaveBeenCalledTimes(2);
});
