import type { ReactElement } from "react";
import type { Schemas } from "../../api/client";
import { Badge, type Tone } from "../../components/Badge";

export type QueueItem = Schemas["RoadsideQueueItem"];
export type QueueDetail = Schemas["RoadsideQueueDetail"];

export const REFRESH_INTERVAL_MS = 5000;

export const PROBLEM_LABELS: Record<QueueItem["problem"], string> = {
  flat_tire: "Flat tire",
  battery: "Battery",
  towing: "Towing",
  fuel: "Out of fuel",
  locked_out: "Locked out",
  other: "Other problem",
};

const STATE_BADGES: Record<QueueItem["state"], { label: string; tone: Tone }> = {
  pending: { label: "New", tone: "accent" },
  assigned: { label: "Assigned", tone: "primary" },
  en_route: { label: "On the way", tone: "primary" },
  on_site: { label: "On site", tone: "success" },
  done: { label: "Done", tone: "success" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};

export function StateBadges({ request }: { request: QueueItem }): ReactElement {
  const { label, tone } = STATE_BADGES[request.state];
  return (
    <span className="row">
      <Badge tone={tone}>{label}</Badge>
      {request.isStale && <Badge tone="danger">Needs update</Badge>}
    </span>
  );
}

export function describeAccuracy({ accuracyMeters }: QueueItem): string {
  return accuracyMeters === null ? "Pin set by the driver" : `GPS, within ${Math.ceil(accuracyMeters)} m`;
}
