export const REMINDER_TYPES = [
  "license",
  "registration",
  "plate_replacement",
  "parking",
  "insurance",
  "custom",
] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const NOTICE_DAY_CHOICES = [30, 7, 1] as const;
export type NoticeDay = (typeof NOTICE_DAY_CHOICES)[number];

export const MAX_REMINDER_TITLE_LENGTH = 100;
export const MAX_REPEAT_MONTHS = 120;

export interface Reminder {
  id: string;
  vehicleId: string | null;
  type: ReminderType;
  title: string;
  /** `YYYY-MM-DD`. */
  dueDate: string;
  noticeDays: NoticeDay[];
  repeatMonths: number | null;
  /** The day of the month, from 1 to 31, that a renewal returns to after a shorter month. */
  anchorDay: number;
  /** Set by the server on a linked policy's reminder. A phone can change only its title and notice days. */
  policyId: string | null;
}
