import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { App } from "@/App";
import { PUSH_CURSOR_KEY } from "@/lib/adapters/socketPushGateway";
import type { Adapters } from "@/lib/adapters/types";
import { INSTALL_MARKER_KEY, SESSION_KEY } from "@/lib/stores/session";
import { startRemoteServer, type RemoteServer } from "../../support/remoteServer";
import { FakePhone } from "./FakePhone";
import { clearPendingTimeouts } from "./pendingTimeouts";

const SystemDate = Date;
const appStateListeners = new Set<(state: string) => void>();
let stopRunningApp: (() => void) | undefined;

// Responses of the real server update the app between the test's act() calls.
const logError = console.error;
console.error = (...parameters) =>
  /not wrapped in act|not configured to support act/.test(parameters[0]) || logError(...parameters);

AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** Starts one server for the test file. Its properties exist once the tests run. */
export function setUpServer() {
  const server = {} as RemoteServer;
  beforeAll(async () => void Object.assign(server, await startRemoteServer()));
  afterEach(async () => {
    closeApp();
    globalThis.Date = SystemDate;
    await server.call("resetTime");
  });
  afterAll(async () => {
    await server.stop();
    clearPendingTimeouts();
  });
  return server;
}

/** Returns a phone, on which `driver` (a fixture) is already signed in if given. */
export function createPhone(server: RemoteServer, driver?: { id: string; accessToken: string }) {
  const phone = new FakePhone(server.url);
  if (driver) {
    phone.storage.entries.set(INSTALL_MARKER_KEY, "true");
    phone.secureStorage.entries.set(
      SESSION_KEY,
      JSON.stringify({ userId: driver.id, accessToken: driver.accessToken }),
    );
  }
  return phone;
}

/** Ends the app's process. The phone keeps its storage. */
export function closeApp() {
  stopRunningApp?.();
  stopRunningApp = undefined;
}

/** Cold-starts the app and waits for Home or Sign in. A running app is closed first. */
export async function launchApp(phone: FakePhone, adapterOverrides: Partial<Adapters> = {}) {
  closeApp();
  let isRunning = true;
  const { unmount } = render(<App adapters={{ ...phone.createAdapters(() => isRunning), ...adapterOverrides }} />);
  stopRunningApp = () => {
    isRunning = false;
    unmount();
  };
  await screen.findByLabelText("Call assistance");
}

/** Waits until the push socket is subscribed, so that the next staff change is delivered. */
export function waitForPushSubscription(phone: FakePhone) {
  return waitFor(() => expect(phone.storage.entries.has(PUSH_CURSOR_KEY)).toBe(true));
}

/** Waits until the saved query cache contains `text`, so that it survives a restart. */
export function waitForCachedText(phone: FakePhone, text: string) {
  return waitFor(() =>
    expect([...phone.storage.entries].find(([key]) => key.endsWith("queryCache"))?.[1]).toContain(text),
  );
}

/** Sends the app to the background and back. */
export function resumeApp() {
  for (const state of ["background", "active"])
    act(() => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Moves the clocks of the phone and the server. Both keep running; timers are unaffected. */
export async function setTime(server: RemoteServer, time: string | Date) {
  const offsetMs = new SystemDate(time).getTime() - SystemDate.now();
  const getTime = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(target, parameters.length > 0 ? parameters : [getTime()], newTarget),
    get: (target, property) => (property === "now" ? getTime : Reflect.get(target, property)),
  });
  await server.call("setTime", new SystemDate(time).toISOString());
}

/** Waits for an enabled control with this label and presses it. Of several, it takes the topmost, such as a sheet's. */
export async function pressControl(label: string | RegExp) {
  const control = await waitFor(() => {
    const candidate = screen.getAllByLabelText(label).at(-1);
    expect(candidate).toBeEnabled();
    return candidate;
  });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string | RegExp, text: string) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.changeText(input, text));
}

/** Chooses a `YYYY-MM-DD` date in the open calendar. */
export async function confirmDate(date: string) {
  const picker = await waitFor(() => screen.UNSAFE_getByProps({ mode: "single", visible: true }));
  await act(async () => picker.props.onConfirm({ date: new Date(`${date}T23:59:59.999`) }));
}
