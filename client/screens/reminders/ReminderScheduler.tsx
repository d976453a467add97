import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useOnForeground } from "@/hooks/useOnForeground";
import { useReminderAlerts } from "@/hooks/useReminderAlerts";
import { useAdapters } from "@/hooks/useServices";
import { useReminders, useSyncStatus } from "@/hooks/useSyncedRecords";
import type { ScheduledNotification } from "@/lib/adapters/types";
import type { Reminder } from "@/lib/domain/reminder";
import { listFutureNotices } from "@/lib/domain/reminderSchedule";

/** Keeps the phone's pending notifications equal to the reminders' future notices. */
export function ReminderScheduler(): null {
  const { t } = useTranslation("reminders");
  const { formatDate } = useFormat();
  const { notifications } = useAdapters();
  const { data: vehicles } = useVehicles();
  const { status: permission } = useNotificationPermission();
  const { isEnabled } = useReminderAlerts();
  const { isLoaded } = useSyncStatus();
  const reminders = useReminders();

  function buildNotifications(reminder: Reminder): ScheduledNotification[] {
    const plate = vehicles?.find(({ id }) => id === reminder.vehicleId)?.plate;
    const date = formatDate(reminder.dueDate);
    return listFutureNotices(reminder, new Date()).map(({ noticeDay, fireAt }) => ({
      id: `reminder-${reminder.id}-${reminder.dueDate}-${noticeDay}`,
      kind: "reminder",
      targetId: reminder.id,
      title: plate ? `${reminder.title} · ${plate}` : reminder.title,
      body: t(noticeDay === 1 ? "notices.bodyTomorrow" : "notices.body", { days: noticeDay, date }),
      fireAt,
    }));
  }

  function scheduleNotifications(): void {
    // Until storage is read, the empty list would cancel every pending notification.
    if (!isLoaded) return;
    void notifications.replaceScheduled("reminder", isEnabled ? reminders.flatMap(buildNotifications) : []);
  }

  const onInputChange = useEffectEvent(scheduleNotifications);
  useEffect(() => onInputChange(), [isLoaded, isEnabled, reminders, vehicles, permission, t]);
  // Fired notifications free slots under the system's limit, and the time zone may have changed.
  useOnForeground(scheduleNotifications);
  return null;
}
