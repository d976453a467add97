import type { ReactElement } from "react";
import type { Schemas } from "../../api/client";
import { Badge, type Tone } from "../../components/Badge";

export type ContentItem = Schemas["ContentItem"];
export type ContentKind = ContentItem["kind"];
export type ContentStatus = ContentItem["status"];

export const KIND_LABELS: Record<ContentKind, string> = { message: "Inbox message", news: "News", event: "Event" };

export const STATUS_LABELS: Record<ContentStatus, string> = {
  draft: "Draft",
  scheduled: "Scheduled",
  published: "Published",
  expired: "Expired",
};

const STATUS_TONES: Record<ContentStatus, Tone> = {
  draft: "neutral",
  scheduled: "primary",
  published: "success",
  expired: "warning",
};

export function StatusBadge({ status }: { status: ContentStatus }): ReactElement {
  return <Badge tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>;
}
