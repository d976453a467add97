import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { selectSchedulable } from "../scheduleLimits";
import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
  PermissionStatus,
  ScheduledNotification,
} from "../types";

const CHANNEL_IDS = { reminders: "reminders", updates: "updates" } as const;

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "blocked";
}

function buildContent({ title, body, kind, targetId }: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { kind, targetId } };
}

/** A calendar trigger follows the phone's time zone, but exists only on iOS. */
function buildTrigger(fireAt: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS !== "ios") {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_IDS.reminders };
  }
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
}

async function reconcileSchedule(
  kind: "reminder" | "claim_draft",
  notifications: ScheduledNotification[],
): Promise<void> {
  const selected = selectSchedulable(kind, notifications, new Date());
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (content.data?.kind === kind && !selected.some(({ id }) => id === identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const notification of selected) {
    // Scheduling an identifier again replaces its pending notification.
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: buildContent(notification),
      trigger: buildTrigger(notification.fireAt),
    });
  }
}

let lastScheduleChange: Promise<void> = Promise.resolve();

/** Interleaved changes could restore a notification that a later change removed. */
function queueScheduleChange(change: () => Promise<void>): Promise<void> {
  lastScheduleChange = lastScheduleChange.then(change, change);
  return lastScheduleChange;
}

export const localNotifications: LocalNotifications = {
  async createChannels(channelNames) {
    if (Platform.OS !== "android") return;
    for (const channelId of Object.values(CHANNEL_IDS)) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelNames[channelId],
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
  async show(notification) {
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: buildContent(notification),
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_IDS.updates } : null,
    });
  },
  replaceScheduled: (kind, notifications) => queueScheduleChange(() => reconcileSchedule(kind, notifications)),
  clearAll: () =>
    queueScheduleChange(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),
  onOpen(handler) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as unknown as NotificationTarget);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
