import type { Coordinates } from "@/lib/adapters/types";
import { getDistanceMeters } from "./distance";

const MAX_DISTANCE_METERS = 15_000;
const MAX_RESULT_COUNT = 20;

/** Merges the results of earlier searches, and measures and orders them from `origin`. A later entry wins. */
export function rankSavedPlaces<Place extends Coordinates & { id: string; distanceMeters: number }>(
  places: Place[],
  origin: Coordinates,
): Place[] {
  return [...new Map(places.map((place) => [place.id, place])).values()]
    .map((place) => ({ ...place, distanceMeters: getDistanceMeters(origin, place) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_RESULT_COUNT);
}
