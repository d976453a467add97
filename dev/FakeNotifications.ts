import { selectSchedulable } from "@/lib/adapters/scheduleLimits";
import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
  PermissionStatus,
  ScheduledNotification,
  Unsubscribe,
} from "@/lib/adapters/types";

/** Keeps notifications in memory. */
export class FakeNotifications implements LocalNotifications {
  private readonly openHandlers = new Set<(target: NotificationTarget) => void>();
  permission: PermissionStatus = "granted";
  /** The driver's answer to the permission prompt. */
  promptAnswer: PermissionStatus = "granted";
  scheduled: ScheduledNotification[] = [];
  shown: LocalNotification[] = [];

  async createChannels(): Promise<void> {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === "undetermined") this.permission = this.promptAnswer;
    return this.permission;
  }

  async show(notification: LocalNotification): Promise<void> {
    if (this.permission === "granted") this.shown.push(notification);
  }

  async replaceScheduled(kind: "reminder" | "claim_draft", notifications: ScheduledNotification[]): Promise<void> {
    const otherKinds = this.scheduled.filter((notification) => notification.kind !== kind);
    this.scheduled = [...otherKinds, ...selectSchedulable(kind, notifications, new Date())];
  }

  async clearAll(): Promise<void> {
    this.scheduled = [];
    this.shown = [];
  }

  onOpen(handler: (target: NotificationTarget) => void): Unsubscribe {
    this.openHandlers.add(handler);
    return () => this.openHandlers.delete(handler);
  }

  /** Shows the scheduled notifications that are due at `time`. */
  fireDue(time: Date): void {
    this.scheduled.filter(({ fireAt }) => fireAt <= time).forEach((notification) => void this.show(notification));
    this.scheduled = this.scheduled.filter(({ fireAt }) => fireAt > time);
  }

  openNotification(target: NotificationTarget): void {
    this.openHandlers.forEach((handler) => handler(target));
  }
}
