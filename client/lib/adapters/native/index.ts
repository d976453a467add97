import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AppSettings } from "@/constants/config";
import { createSocketPushGateway } from "../socketPushGateway";
import type { Adapters } from "../types";
import { createBackgroundTasks } from "./backgroundTasks";
import { documents } from "./documents";
import { locationProvider } from "./location";
import { createMapView } from "./MapView";
import { createNetworkMonitor } from "./network";
import { localNotifications } from "./notifications";
import { photoFiles } from "./photoFiles";
import { photoPicker } from "./photoPicker";
import { secureStorage } from "./secureStorage";
import { systemActions } from "./system";

/** Call this in the entry module's scope: the system runs the background task without mounting the app. */
export function createNativeAdapters(settings: AppSettings): Adapters {
  const network = createNetworkMonitor(settings.apiUrl);
  const adapters: Omit<Adapters, "backgroundTasks"> = {
    settings,
    fetch: (url, init) => fetch(url, init),
    storage: AsyncStorage,
    secureStorage,
    network,
    pushGateway: createSocketPushGateway({ apiUrl: settings.apiUrl, storage: AsyncStorage, network }),
    notifications: localNotifications,
    location: locationProvider,
    MapView: createMapView(settings),
    photoPicker,
    photoFiles,
    documents,
    system: systemActions,
  };
  return { ...adapters, backgroundTasks: createBackgroundTasks(adapters) };
}
