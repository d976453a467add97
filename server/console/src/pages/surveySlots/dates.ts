const MS_PER_DAY = 86_400_000;

/** Today's `YYYY-MM-DD` date in WIB. */
export function getToday(): string {
  return new Date().toLocaleDateString("en-CA", { timeZone: "Asia/Jakarta" });
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getMonday(date: string): string {
  return shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function formatDay(date: string): string {
  return new Date(date).toLocaleDateString("en-GB", {
    weekday: "short",
    day: "numeric",
    month: "short",
    timeZone: "UTC",
  });
}
