import { useStore } from "zustand";
import { useServices } from "./useServices";

/** Whether reminders notify on this phone. The server takes no part, so it works offline. */
export function useReminderAlerts(): { isEnabled: boolean; setIsEnabled(isEnabled: boolean): void } {
  const { preferenceStore } = useServices();
  return {
    isEnabled: useStore(preferenceStore, (preferences) => preferences.isReminderAlertEnabled),
    setIsEnabled: (isReminderAlertEnabled) => preferenceStore.setState({ isReminderAlertEnabled }),
  };
}
