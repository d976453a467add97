import { useStorageWrite } from "@/screens/expenses/useStorageWrite";
import { useRecordActions } from "@/hooks/useSyncedRecords";
import type { Reminder } from "@/lib/domain/reminder";

/** Each action resolves with whether the change was stored. */
interface ReminderActions {
  saveReminder(reminder: Reminder): Promise<boolean>;
  deleteReminder(reminderId: string): Promise<boolean>;
}

export function useReminderActions(): ReminderActions {
  const { saveRecords, deleteRecords } = useRecordActions("reminder");
  const awaitWrite = useStorageWrite();
  return {
    saveReminder: (reminder) => awaitWrite(saveRecords([reminder])),
    deleteReminder: (reminderId) => awaitWrite(deleteRecords([reminderId])),
  };
}
