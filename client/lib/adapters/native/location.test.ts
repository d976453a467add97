import * as Location from "expo-location";
import { locationProvider } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

async function getPositionAfterTimeout(options?) {
  jest.useFakeTimers();
  const result = locationProvider.getPosition(options);
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

it("falls back to a recent position when the fix hangs", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: -6.2, longitude: 106.8, accuracy: 900 },
  });

  expect(await getPositionAfterTimeout()).toEqual({ position: { lat: -6.2, lng: 106.8, accuracyMeters: 900 } });
});

it("reports no position when the fix hangs and none is recent", async () => {
  expect(await getPositionAfterTimeout()).toEqual({ failure: "unavailable" });
});

it.each([
  ["denied", true],
  ["blocked", false],
])("reports a permission that is %s", async (failure, canAskAgain) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await getPositionAfterTimeout()).toEqual({ failure });
});

it("reports location services that are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await getPositionAfterTimeout()).toEqual({ failure: "services_off" });
});

it("does not prompt when asked not to", async () => {
  expect(await getPositionAfterTimeout({ shouldAskPermission: false })).toEqual({ failure: "denied" });
});
