const setSystemTimeout = globalThis.setTimeout;
const timers = new Set<ReturnType<typeof setTimeout>>();

globalThis.setTimeout = (callback, delayMs, ...parameters) => {
  const timer = setSystemTimeout(() => {
    timers.delete(timer);
    callback(...parameters);
  }, delayMs);
  timers.add(timer);
  return timer;
};

/**
 * On a phone, timeouts end with the app's process. Here a closed launch's storage calls never settle,
 * so React Query would poll them forever, and a request that a test left hanging would hold its timeout.
 */
export function clearPendingTimeouts() {
  timers.forEach((timer) => clearTimeout(timer));
  timers.clear();
}
