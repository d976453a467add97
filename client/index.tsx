import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { App } from "@/App";
import { loadAppSettings } from "@/constants/config";
import { createNativeAdapters } from "@/lib/adapters/native";

const adapters = createNativeAdapters(loadAppSettings());

function Root(): ReactElement {
  return <App adapters={adapters} />;
}

registerRootComponent(Root);
