import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import type { AppSettings } from "@/constants/config";
import { locationProvider } from "@/lib/adapters/native/location";
import { photoPicker } from "@/lib/adapters/native/photoPicker";
import { createSocketPushGateway } from "@/lib/adapters/socketPushGateway";
import type { Adapters, Documents, NetworkMonitor, SystemActions } from "@/lib/adapters/types";
import { FakeNotifications } from "../FakeNotifications";
import { DrawnMapView } from "./DrawnMapView";
import { createBrowserPhotoFiles } from "./photoFiles";

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const documents: Documents = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
  async shareCsvFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};

const system: SystemActions = {
  async openUrl(url) {
    if (!url.startsWith("https:")) throw new Error(`The browser preview cannot open this URL: url=${url}`);
    window.open(url, "_blank", "noreferrer");
  },
  openSettings: async () => undefined,
  copyText: (text) => navigator.clipboard.writeText(text),
  applyColorScheme: () => undefined,
};

export function createBrowserAdapters(settings: AppSettings): Adapters {
  return {
    settings,
    fetch: (url, init) => fetch(url, init),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    network,
    pushGateway: createSocketPushGateway({ apiUrl: settings.apiUrl, storage: AsyncStorage, network }),
    notifications: Object.assign(new FakeNotifications(), { permission: "undetermined" }),
    location: locationProvider,
    MapView: DrawnMapView,
    photoPicker: { ...photoPicker, getPendingImages: async () => [] },
    photoFiles: createBrowserPhotoFiles(),
    documents,
    system,
    backgroundTasks: { setNotificationFetchEnabled: async () => undefined },
  };
}
