export function UpcomingReminders(): null {
  return null;
}
