import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import type { Adapters } from "@/lib/adapters/types";
import { createBrowserAdapters } from "./browser";
import { loadDevSettings } from "./settings";

function createAdapters(): Adapters {
  // The screenshot run passes the address of its own server.
  if (Platform.OS === "web")
    return createBrowserAdapters(loadDevSettings(new URLSearchParams(location.search).get("apiUrl")));
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- react-native-maps throws when a browser evaluates it.
  const { createNativeAdapters }: typeof import("@/lib/adapters/native") = require("@/lib/adapters/native");
  return createNativeAdapters(loadDevSettings());
}

const adapters = createAdapters();

function Root(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
