import { useEffect, useState } from "react";
import { useOnForeground } from "./useOnForeground";

/** The current time, refreshed at each interval and on return to the foreground. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
