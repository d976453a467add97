import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type RemindersRouteParams = {
  ReminderForm: { reminderId: string } | undefined;
  ReminderDetail: { reminderId: string };
};

export const remindersRoutes: RouteTable<RemindersRouteParams> = {
  ReminderForm: { component: Pending },
  ReminderDetail: { component: Pending },
};
