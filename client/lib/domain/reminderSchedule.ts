import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { subDays } from "date-fns/subDays";
import type { NoticeDay, Reminder } from "./reminder";

const NOTICE_HOUR = 9;

export type Urgency = "overdue" | "due" | "upcoming";

export interface Notice {
  noticeDay: NoticeDay;
  fireAt: Date;
}

/** Negative once `dueDate` has passed in the phone's time zone. */
export function countDaysUntil(dueDate: string, now: Date): number {
  return differenceInCalendarDays(parseISO(dueDate), now);
}

/** A reminder is `due` from its first notice day through its due date. */
export function getUrgency({ dueDate, noticeDays }: Pick<Reminder, "dueDate" | "noticeDays">, now: Date): Urgency {
  const dayCount = countDaysUntil(dueDate, now);
  if (dayCount < 0) return "overdue";
  return dayCount <= Math.max(0, ...noticeDays) ? "due" : "upcoming";
}

export function sortByDueDate<Item extends Reminder>(reminders: readonly Item[]): Item[] {
  return [...reminders].sort(
    (left, right) => left.dueDate.localeCompare(right.dueDate) || left.id.localeCompare(right.id),
  );
}

/** The notices that have not fired yet, soonest first, each at 09:00 in the phone's time zone. */
export function listFutureNotices(
  { dueDate, noticeDays }: Pick<Reminder, "dueDate" | "noticeDays">,
  now: Date,
): Notice[] {
  return [...noticeDays]
    .sort((left, right) => right - left)
    .map((noticeDay) => ({ noticeDay, fireAt: setHours(subDays(parseISO(dueDate), noticeDay), NOTICE_HOUR) }))
    .filter(({ fireAt }) => fireAt > now);
}
