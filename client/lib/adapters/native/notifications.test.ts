import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { localNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const buildReminder = (id, fireAt) => ({ id, kind: "reminder", targetId: id, title: "Tax", body: "Due soon", fireAt });
const listScheduledRequests = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

afterEach(() => jest.clearAllMocks());

it("shows a banner in the foreground", async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it("uses the trigger that the platform supports", async () => {
  const fireAt = new Date(2099, 0, 31, 9);

  await localNotifications.replaceScheduled("reminder", [buildReminder("tax", fireAt)]);

  expect(listScheduledRequests()[0].trigger).toEqual(
    {
      ios: { type: "calendar", year: 2099, month: 1, day: 31, hour: 9, minute: 0 },
      android: { type: "date", date: fireAt, channelId: "reminders" },
    }[Platform.OS],
  );
});

it("schedules only the 60 soonest", async () => {
  const reminders = Array.from({ length: 90 }, (_, index) =>
    buildReminder(String(index), new Date(2099, 0, index + 1, 9)),
  );

  await localNotifications.replaceScheduled("reminder", [...reminders].reverse());

  expect(listScheduledRequests().map(({ identifier }) => identifier)).toEqual(
    reminders.slice(0, 60).map(({ id }) => id),
  );
});

it("skips a time in the past", async () => {
  await localNotifications.replaceScheduled("reminder", [buildReminder("past", new Date(2020, 0, 1))]);

  expect(listScheduledRequests()).toEqual([]);
});

it("cancels outdated notifications of the same kind only", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "outdated", content: { data: { kind: "reminder" } } },
    { identifier: "draft", content: { data: { kind: "claim_draft" } } },
  ]);

  await localNotifications.replaceScheduled("reminder", []);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["outdated"]]);
});

it("reports the tap that launched the app", () => {
  const target = { kind: "claim", targetId: "claim-1" };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: target } } },
  });
  const handler = jest.fn();

  localNotifications.onOpen(handler);

  expect(handler.mock.calls).toEqual([[target]]);
});
