import type { ReactElement } from "react";
import type { Schemas } from "../../api/client";
import { Badge, type Tone } from "../../components/Badge";
import { formatMoney } from "../../format";

export type QuoteDetail = Schemas["StaffQuoteDetail"];

export const EVENT_LABELS: Record<QuoteDetail["events"][number]["type"], { label: string; tone: Tone }> = {
  sent: { label: "Requested", tone: "warning" },
  in_review: { label: "In review", tone: "primary" },
  offered: { label: "Offered", tone: "success" },
  contact_me: { label: "Wants a call", tone: "accent" },
  no_thanks: { label: "Declined", tone: "neutral" },
  closed: { label: "Closed", tone: "neutral" },
};

export function QuoteBadge({ quote: { state, driverResponse } }: { quote: Schemas["StaffQuote"] }): ReactElement {
  const isClosedByStaff = state === "closed" && driverResponse !== "no_thanks";
  const { label, tone } = EVENT_LABELS[isClosedByStaff ? state : (driverResponse ?? state)];
  return <Badge tone={tone}>{label}</Badge>;
}

export function formatRange({ min, max }: Schemas["PremiumRange"]): string {
  return `${formatMoney(min)} – ${formatMoney(max)}`;
}
