import NetInfo from "@react-native-community/netinfo";
import { createNetworkMonitor } from "./network";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

function listReportedStates(...netInfoStates) {
  const listener = jest.fn();
  createNetworkMonitor("https://api.test").subscribe(listener);
  netInfoStates.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return listener.mock.calls.flat();
}

it("checks reachability against our own server", () => {
  createNetworkMonitor("https://api.test");

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe("https://api.test/health");
});

it("treats an unknown connection as online", () => {
  expect(listReportedStates({ type: "unknown", isConnected: null }, { type: "none", isConnected: false })).toEqual([
    true,
    false,
  ]);
});

it("reports a change of network, and not of signal strength", () => {
  const wifi = { type: "wifi", isConnected: true };

  expect(listReportedStates(wifi, wifi, { type: "cellular", isConnected: true })).toEqual([true, true]);
});
