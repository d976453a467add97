import { useNow } from "./useNow";

const TICK_INTERVAL_MS = 5000;

/** The server's current time, from a response's `serverTime` and the phone's time when that response arrived. */
export function useServerNow(serverTime: string | undefined, receivedAtMs: number): Date {
  const now = useNow(TICK_INTERVAL_MS);
  if (serverTime === undefined) return now;
  return new Date(Date.parse(serverTime) + Math.max(0, now.getTime() - receivedAtMs));
}
