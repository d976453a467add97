import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { getLocalDate, type TimeZone } from "@/lib/i18n/format";
import { formatZonedInstant, getZonedDateTime } from "./incidentTime";

const REMINDER_TIME = "09:00";

export interface NoticePeriod {
  incidentDate: string;
  timeZone: TimeZone;
  noticeDayCount: number;
}

/** The last date on which a report is on time. */
export function getNoticeDeadline({ incidentDate, noticeDayCount }: NoticePeriod): string {
  return getLocalDate(addDays(parseISO(incidentDate), noticeDayCount));
}

/** 0 on the last day, and negative once a report is late. */
export function countNoticeDaysLeft(period: NoticePeriod, now: Date): number {
  const today = getZonedDateTime(now, period.timeZone).date;
  return differenceInCalendarDays(parseISO(getNoticeDeadline(period)), parseISO(today));
}

/**
 * The morning before the last day, or an hour after a draft that began later.
 * It does not depend on the current time, so rescheduling never repeats the reminder.
 */
export function getNoticeReminderTime(period: NoticePeriod, draftCreatedAt: Date): Date {
  const reminderDate = getNoticeDeadline({ ...period, noticeDayCount: period.noticeDayCount - 1 });
  const morning = new Date(formatZonedInstant(reminderDate, REMINDER_TIME, period.timeZone));
  const earliest = addHours(draftCreatedAt, 1);
  return morning > earliest ? morning : earliest;
}
