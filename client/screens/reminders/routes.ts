import type { ReminderSuggestion } from "@/lib/domain/reminderSuggestions";
import type { RouteTable } from "@/navigation/types";
import { ReminderDetailScreen } from "./ReminderDetailScreen";
import { ReminderFormScreen } from "./ReminderFormScreen";

export type RemindersRouteParams = {
  ReminderForm: { reminderId?: string; suggestion?: ReminderSuggestion } | undefined;
  ReminderDetail: { reminderId: string };
};

export const remindersRoutes: RouteTable<RemindersRouteParams> = {
  ReminderForm: { component: ReminderFormScreen },
  ReminderDetail: { component: ReminderDetailScreen },
};
