import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";

/** Both dates are `YYYY-MM-DD`. */
export function EventBadge({ eventDate, today }: { eventDate: string; today: string }): ReactElement {
  const { t } = useTranslation(["news", "common"]);
  const count = differenceInCalendarDays(parseISO(eventDate), parseISO(today));
  if (count < 0) return <Badge label={t("events.ended")} />;
  if (count === 0) return <Badge tone="success" label={t("common:today")} />;
  return <Badge tone="accent" label={t("events.inDays", { count })} />;
}
