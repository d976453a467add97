import type { Schemas } from "@/lib/api/types";

type ClaimStatus = Schemas["ClaimStatus"];
type ClaimEvent = Schemas["ClaimEvent"];
type ClaimSummary = Schemas["ClaimSummary"];

/** Report, survey, decision, repair and collection. */
export const CLAIM_SEGMENT_COUNT = 5;

const FILLED_SEGMENT_COUNTS: Partial<Record<ClaimStatus, number>> = {
  submitted: 1,
  survey_scheduled: 1.5,
  surveyed: 2.5,
  approved: 3,
  in_repair: 3.5,
  repair_done: 4.5,
  closed: CLAIM_SEGMENT_COUNT,
};

const REPAIR_PATH: ClaimStatus[] = [
  "submitted",
  "survey_scheduled",
  "surveyed",
  "approved",
  "in_repair",
  "repair_done",
];

/** Returns null for a rejected claim, and for a status that this version of the app does not know. */
export function getFilledSegmentCount(status: ClaimStatus): number | null {
  return FILLED_SEGMENT_COUNTS[status] ?? null;
}

export interface ClaimTimelineStep {
  /** The status that the step reaches, or the kind of an event that changes something else. */
  name: ClaimStatus | Exclude<ClaimEvent["kind"], "status_changed">;
  state: "done" | "current" | "rejected" | "upcoming";
  /** Absent in an upcoming step. */
  event?: ClaimEvent;
}

function getEventState(event: ClaimEvent, isLatest: boolean): ClaimTimelineStep["state"] {
  if (event.status === "rejected") return "rejected";
  return isLatest && event.status !== "closed" ? "current" : "done";
}

/** Every event, oldest first, then the steps that remain on the way to a finished repair. */
export function buildClaimTimeline(events: ClaimEvent[], status: ClaimStatus): ClaimTimelineStep[] {
  const statusIndex = REPAIR_PATH.indexOf(status);
  const upcomingStatuses = statusIndex === -1 ? [] : REPAIR_PATH.slice(statusIndex + 1);
  return [
    ...events.map((event) => ({
      name: event.kind === "status_changed" ? event.status : event.kind,
      state: getEventState(event, event === events.at(-1)),
      event,
    })),
    ...upcomingStatuses.map((name) => ({ name, state: "upcoming" as const })),
  ];
}

/** Of `claims`, newest first, the one for Home: it waits for the driver, has an unread message, or is open. */
export function selectHomeClaim<Claim extends Pick<ClaimSummary, "status" | "nextActor" | "unreadMessageCount">>(
  claims: Claim[],
): Claim | undefined {
  return (
    claims.find(({ nextActor }) => nextActor === "driver") ??
    claims.find(({ unreadMessageCount }) => unreadMessageCount > 0) ??
    claims.find(({ status }) => status !== "closed")
  );
}
