import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../types";

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default, iOS polls a Google address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async ({ status }) => status === 204 });
  return {
    subscribe(listener) {
      let lastConnection: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // NetInfo also reports changes of signal strength and reachability.
        const connection = `${type}:${isConnected}`;
        if (connection === lastConnection) return;
        lastConnection = connection;
        // Null means unknown.
        listener(isConnected !== false);
      });
    },
  };
}
