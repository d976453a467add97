import * as Location from "expo-location";
import type { LocationProvider } from "../types";

const FIX_TIMEOUT_MS = 10_000;
const MAX_LAST_POSITION_AGE_MS = 120_000;

// getCurrentPositionAsync has no timeout and can hang.
function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const locationProvider: LocationProvider = {
  async getPosition({ shouldAskPermission = true } = {}) {
    // With location services off, iOS reports the permission as denied.
    if (!(await Location.hasServicesEnabledAsync())) return { failure: "services_off" };
    let permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted && shouldAskPermission) permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { failure: permission.canAskAgain ? "denied" : "blocked" };

    const fix =
      (await getCurrentPosition()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS }).catch(() => null));
    if (!fix) return { failure: "unavailable" };
    return { position: { lat: fix.coords.latitude, lng: fix.coords.longitude, accuracyMeters: fix.coords.accuracy } };
  },
};
