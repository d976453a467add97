import { useTranslation } from "react-i18next";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { NOTICE_DAY_CHOICES, type NoticeDay, type Reminder } from "@/lib/domain/reminder";
import { countDaysUntil, listFutureNotices } from "@/lib/domain/reminderSchedule";

const MAX_SHOWN_DAY_COUNT = 90;
const DAYS_PER_MONTH = 30.44;

interface ReminderText {
  /** Such as "2 days overdue" or "In 5 months". */
  describeDueDate(dueDate: string, now: Date): string;
  describeNextNotice(reminder: Pick<Reminder, "dueDate" | "noticeDays">, now: Date): string;
  describeNoticeDays(noticeDays: NoticeDay[]): string;
  describeInterval(repeatMonths: number | null): string;
  getVehicleModel(vehicleId: string | null): string | undefined;
}

export function useReminderText(): ReminderText {
  const { t } = useTranslation("reminders");
  const { formatDate } = useFormat();
  const { data: vehicles } = useVehicles();

  return {
    describeDueDate(dueDate, now) {
      const dayCount = countDaysUntil(dueDate, now);
      if (dayCount < 0) return t("due.overdue", { count: -dayCount });
      if (dayCount <= 1) return t(dayCount === 0 ? "due.today" : "due.tomorrow");
      if (dayCount <= MAX_SHOWN_DAY_COUNT) return t("due.inDays", { count: dayCount });
      const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
      if (monthCount < 24) return t("due.inMonths", { count: monthCount });
      return t("due.inYears", { count: Math.floor(monthCount / 12) });
    },
    describeNextNotice(reminder, now) {
      const [notice] = listFutureNotices(reminder, now);
      if (notice) return t("notices.next", { date: formatDate(notice.fireAt) });
      return t(reminder.noticeDays.length === 0 ? "notices.noneChosen" : "notices.noneLeft");
    },
    describeNoticeDays(noticeDays) {
      const days = NOTICE_DAY_CHOICES.filter((day) => noticeDays.includes(day));
      const lastDay = days.pop();
      if (lastDay === undefined) return t("detail.notifications");
      if (days.length === 0) return t("notices.single", { count: lastDay });
      return t("notices.several", { days: days.join(", "), lastDay });
    },
    describeInterval(repeatMonths) {
      if (repeatMonths === null) return t("detail.noRepeat");
      if (repeatMonths === 1) return t("detail.everyMonth");
      if (repeatMonths === 12) return t("detail.everyYear");
      if (repeatMonths % 12 === 0) return t("detail.everyYears", { years: repeatMonths / 12 });
      return t("detail.everyMonths", { months: repeatMonths });
    },
    getVehicleModel: (vehicleId) => vehicles?.find(({ id }) => id === vehicleId)?.model,
  };
}
