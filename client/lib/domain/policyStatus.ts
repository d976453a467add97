import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { Schemas } from "@/lib/api/types";

const EXPIRY_WARNING_DAYS = 30;

export interface PolicyStatusSummary {
  status: Schemas["Policy"]["status"] | "expiring";
  /** The period that includes today, else the next one, else the last one. */
  period: Schemas["PolicyPeriod"];
}

const countDays = (from: string, to: string): number => differenceInCalendarDays(parseISO(to), parseISO(from));

/** A cached policy can be weeks old, so its status is derived again from the periods and `today` (`YYYY-MM-DD`). */
export function summarizePolicyStatus(
  { periods, currentPeriod }: Pick<Schemas["Policy"], "periods" | "currentPeriod">,
  today: string,
): PolicyStatusSummary {
  const [period, nextPeriod] = periods.filter(({ endDate }) => endDate >= today);
  if (!period) return { status: "expired", period: periods.at(-1) ?? currentPeriod };
  if (period.startDate > today) return { status: "upcoming", period };
  const isRenewed = nextPeriod !== undefined && countDays(period.endDate, nextPeriod.startDate) === 1;
  const isExpiring = !isRenewed && countDays(today, period.endDate) <= EXPIRY_WARNING_DAYS;
  return { status: isExpiring ? "expiring" : "active", period };
}
