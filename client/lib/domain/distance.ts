import type { Coordinates } from "@/lib/adapters/types";

const METERS_PER_DEGREE = 111_195;

/** A flat projection, which is within 0.1% of the great-circle distance across an Indonesian province. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const lngScale = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
  return METERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * lngScale);
}
