import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { showMissedNotifications, type MissedNotificationAdapters } from "@/lib/session/missedNotifications";
import type { BackgroundTasks } from "../types";

const TASK_NAME = "fetch-missed-notifications";
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTasks(adapters: MissedNotificationAdapters): BackgroundTasks {
  TaskManager.defineTask(TASK_NAME, () =>
    showMissedNotifications(adapters).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return {
    setNotificationFetchEnabled: (isEnabled) =>
      isEnabled
        ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
