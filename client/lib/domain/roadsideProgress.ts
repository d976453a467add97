import type { Schemas } from "@/lib/api/types";

type RoadsideRequest = Schemas["RoadsideRequest"];
type TimedRequest = Pick<RoadsideRequest, "etaAt" | "staleAt">;

const MS_PER_MINUTE = 60_000;
const MAX_TRUSTED_ACCURACY_METERS = 100;

/** The states that the progress bar shows, in order. */
export const PROGRESS_STATES = ["pending", "assigned", "en_route", "on_site"] as const;

export function isRequestOpen({ state }: Pick<RoadsideRequest, "state">): boolean {
  return state !== "done" && state !== "cancelled";
}

/** Whole minutes until the ETA, rounded up. Returns 0 once it has passed, and null without one. */
export function getRemainingMinutes({ etaAt }: TimedRequest, now: Date): number | null {
  return etaAt === null ? null : Math.max(0, Math.ceil((Date.parse(etaAt) - now.getTime()) / MS_PER_MINUTE));
}

export function isRequestStale({ staleAt }: TimedRequest, now: Date): boolean {
  return staleAt !== null && Date.parse(staleAt) < now.getTime();
}

/** The driver must confirm a GPS fix that is too coarse for a unit to find the car. A pin has a null accuracy. */
export function isFixPoor({ accuracyMeters }: { accuracyMeters: number | null }): boolean {
  return accuracyMeters !== null && accuracyMeters > MAX_TRUSTED_ACCURACY_METERS;
}
