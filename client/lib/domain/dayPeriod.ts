/** The four parts of the day that Indonesian greetings distinguish. */
export function getDayPeriod(now: Date): "morning" | "midday" | "afternoon" | "evening" {
  const hour = now.getHours();
  if (hour < 3 || hour >= 18) return "evening";
  if (hour < 12) return "morning";
  return hour < 15 ? "midday" : "afternoon";
}
