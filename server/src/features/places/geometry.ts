import { sql, type AnyColumn, type SQL } from "drizzle-orm";

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const getHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = getHaversine(to.lat - from.lat) + cosineProduct * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** An SQL expression that increases with `getDistanceMeters`: the haversine of the central angle. */
export function buildDistanceOrder(from: Coordinates, to: { lat: AnyColumn; lng: AnyColumn }): SQL {
  return sql`sind((${to.lat} - ${from.lat}) / 2) ^ 2
    + cosd(${from.lat}) * cosd(${to.lat}) * sind((${to.lng} - ${from.lng}) / 2) ^ 2`;
}

/** Returns the smallest box that holds every point with a margin around it. It does not wrap at the antimeridian. */
export function getBoundingBox(points: Coordinates[], marginMeters = 0): BoundingBox {
  const latMargin = marginMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    const lngMargin = latMargin / Math.cos(lat * RADIANS_PER_DEGREE);
    box.south = Math.min(box.south, lat - latMargin);
    box.north = Math.max(box.north, lat + latMargin);
    box.west = Math.min(box.west, lng - lngMargin);
    box.east = Math.max(box.east, lng + lngMargin);
  }
  return box;
}

export function isInBoundingBox({ lat, lng }: Coordinates, box: BoundingBox): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}
