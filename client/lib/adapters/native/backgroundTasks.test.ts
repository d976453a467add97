import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { showMissedNotifications } from "@/lib/session/missedNotifications";
import { createBackgroundTasks } from "./backgroundTasks";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("@/lib/session/missedNotifications", () => ({ showMissedNotifications: jest.fn() }));

it.each([
  [true, "registerTaskAsync"],
  [false, "unregisterTaskAsync"],
])("with isEnabled=%s, passes the defined task to %s", async (isEnabled, methodName) => {
  await createBackgroundTasks({}).setNotificationFetchEnabled(isEnabled);

  expect(BackgroundTask[methodName].mock.lastCall[0]).toBe(TaskManager.defineTask.mock.lastCall[0]);
});

it("reports a failed fetch to the system in place of throwing", async () => {
  showMissedNotifications.mockRejectedValue(new Error("offline"));
  createBackgroundTasks({});
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
