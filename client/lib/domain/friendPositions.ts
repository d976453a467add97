import type { Coordinates, MapRegion } from "@/lib/adapters/types";
import type { Schemas } from "@/lib/api/types";
import { getDistanceMeters } from "./distance";

type GroupMember = Schemas["GroupMember"];

const MIN_MOVEMENT_METERS = 50;
const MIN_REGION_DELTA = 0.012;
const REGION_MARGIN_FACTOR = 1.7;

export function hasMovedEnough(from: Coordinates, to: Coordinates): boolean {
  return getDistanceMeters(from, to) > MIN_MOVEMENT_METERS;
}

export function isShareExpired({ shareUntil }: Pick<GroupMember, "shareUntil">, now: Date): boolean {
  return shareUntil !== null && Date.parse(shareUntil) <= now.getTime();
}

export function eraseExpiredPositions(members: GroupMember[], now: Date): GroupMember[] {
  return members.map((member) =>
    isShareExpired(member, now) ? { ...member, shareUntil: null, position: null } : member,
  );
}

/** Returns the map region that shows all `points`, or null without any. */
export function getEnclosingRegion(points: Coordinates[]): MapRegion | null {
  if (points.length === 0) return null;
  const getExtent = (values: number[]): [center: number, delta: number] => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return [(min + max) / 2, Math.max((max - min) * REGION_MARGIN_FACTOR, MIN_REGION_DELTA)];
  };
  const [lat, latDelta] = getExtent(points.map((point) => point.lat));
  const [lng, lngDelta] = getExtent(points.map((point) => point.lng));
  // The native map throws on a span larger than the globe.
  return { lat, lng, latDelta: Math.min(latDelta, 170), lngDelta: Math.min(lngDelta, 350) };
}
