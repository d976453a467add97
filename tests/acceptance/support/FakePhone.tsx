import { readFileSync } from "node:fs";
import path from "node:path";
import { act } from "@testing-library/react-native";
import { Pressable, View } from "react-native";
import { createSocketPushGateway } from "@/lib/adapters/socketPushGateway";
import type { Adapters, LocationResult, MapViewProps, PickedDocument } from "@/lib/adapters/types";
import { FakeNotifications } from "../../../dev/FakeNotifications";
import { createMemoryStorage } from "../../support/memoryStorage";

const NodeWebSocket = jest.requireActual("ws");
const IMAGE_BYTES = readFileSync(path.join(__dirname, "../../../assets/notification-icon.png"));

export const ASSISTANCE_PHONE = "+62215550199";

/** `fireEvent(screen.getByTestId("map"), "mapPress", { lat, lng })` taps it. Markers are buttons. */
function FakeMapView({ markers, onPress }: MapViewProps) {
  return (
    <View testID="map" onMapPress={onPress}>
      {markers.map(({ id, label, content, onPress: onMarkerPress }) => (
        <Pressable key={id} testID="marker" role="button" aria-label={label} onPress={onMarkerPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Stands in for the device. Its storage outlives a launch of the app; the server and the push socket are real. */
export class FakePhone {
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();
  isOnline = true;
  canPlaceCalls = true;
  location: LocationResult = { position: { lat: -6.2607, lng: 106.8137, accuracyMeters: 10 } };
  /** How many images the next gallery pick returns. The camera returns one. */
  galleryImageCount = 1;
  nextDocument: PickedDocument | null = null;
  /** Wraps every API request and upload, to delay or cut it. */
  interceptRequest = (_url: string, _init: RequestInit, send: () => Promise<Response>) => send();

  readonly storage = createMemoryStorage();
  readonly secureStorage = createMemoryStorage();
  readonly notifications = new FakeNotifications();
  readonly photoFileNames = new Set<string>();
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  clipboardText = "";

  constructor(private readonly apiUrl: string) {}

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    act(() => this.networkListeners.forEach((listener) => listener(isOnline)));
  }

  /** Returns the adapters of one launch. After `isRunning` turns false, that launch can no longer send or store. */
  createAdapters(isRunning: () => boolean): Adapters {
    const network = {
      subscribe: (listener: (isOnline: boolean) => void) => {
        this.networkListeners.add(listener);
        listener(this.isOnline);
        return () => void this.networkListeners.delete(listener);
      },
    };
    const storage = Object.fromEntries(
      Object.entries(this.storage).map(([name, method]) => [
        name,
        (...parameters) => (isRunning() ? method(...parameters) : new Promise(() => {})),
      ]),
    );
    const sendRequest = async (url: string, init: RequestInit) => {
      if (!this.isOnline || !isRunning()) throw new TypeError("Network request failed");
      return this.interceptRequest(url, init, () => fetch(url, init));
    };

    return {
      settings: {
        apiUrl: this.apiUrl,
        assistancePhone: ASSISTANCE_PHONE,
        hasGoogleMapsKey: { android: true, ios: true },
      },
      fetch: sendRequest,
      storage,
      secureStorage: this.secureStorage,
      network,
      pushGateway: createSocketPushGateway({
        apiUrl: this.apiUrl,
        storage,
        network,
        createSocket: (url) => new NodeWebSocket(url).on("error", () => {}),
      }),
      notifications: this.notifications,
      location: { getPosition: async () => this.location },
      MapView: FakeMapView,
      photoPicker: {
        pickImages: async (source, limit) =>
          Array(source === "camera" ? 1 : Math.min(this.galleryImageCount, limit)).fill("file:///cache/image.jpg"),
        getPendingImages: async () => [],
      },
      photoFiles: {
        saveFile: async (_temporaryUri, fileName) => void this.photoFileNames.add(fileName),
        getUri: (fileName) => `file:///documents/${fileName}`,
        hasFile: (fileName) => this.photoFileNames.has(fileName),
        listFileNames: () => [...this.photoFileNames],
        deleteFile: (fileName) => void this.photoFileNames.delete(fileName),
        uploadFile: async (_fileName, { url, headers, signal, onProgress }) => {
          const response = await sendRequest(url, { method: "PUT", headers, signal, body: IMAGE_BYTES });
          onProgress(1);
          return { status: response.status, body: await response.text() };
        },
        clearDownloadCache: async () => {},
      },
      documents: {
        pickDocument: async () => this.nextDocument,
        shareCsvFile: async (fileName, text) => void this.sharedFiles.push({ fileName, text }),
        shareText: async (text) => void this.sharedTexts.push(text),
      },
      system: {
        openUrl: async (url) => {
          if (url.startsWith("tel:") && !this.canPlaceCalls) throw new Error(`No handler: url=${url}`);
          this.openedUrls.push(url);
        },
        openSettings: async () => void this.openedUrls.push("app-settings:"),
        copyText: async (text) => void (this.clipboardText = text),
        applyColorScheme: () => {},
      },
      backgroundTasks: { setNotificationFetchEnabled: async () => {} },
    };
  }
}
