import type { ScheduledNotification } from "./types";

// iOS keeps at most 64 pending notifications per app.
const MAX_PENDING_COUNTS = { reminder: 60, claim_draft: 4 };

/** Returns the soonest future notifications that fit the system's limit. */
export function selectSchedulable(
  kind: keyof typeof MAX_PENDING_COUNTS,
  notifications: ScheduledNotification[],
  now: Date,
): ScheduledNotification[] {
  return notifications
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_PENDING_COUNTS[kind]);
}
