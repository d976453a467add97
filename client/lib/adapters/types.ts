import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { ComponentType, ReactNode } from "react";
import type { AppSettings } from "@/constants/config";
import type { Schemas } from "@/lib/api/types";

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "removeItem" | "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PushNotification = Schemas["PushNotification"];

export interface PushGateway {
  register(token: string): void;
  onReceive(handler: (notification: PushNotification) => void): Unsubscribe;
  unregister(): void;
}

/** `blocked` means that only the system's settings can grant it. */
export type PermissionStatus = "granted" | "undetermined" | "blocked";

/** What a tap on a notification opens. */
export interface NotificationTarget {
  kind: PushNotification["kind"] | "reminder" | "claim_draft";
  targetId: string;
}

export interface LocalNotification extends NotificationTarget {
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends LocalNotification {
  fireAt: Date;
}

export interface LocalNotifications {
  /** Android asks for permission only after a channel exists. */
  createChannels(channelNames: { reminders: string; updates: string }): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  /** Makes `notifications` the only pending ones of `kind`. Keeps the soonest future ones that fit the system's limit. */
  replaceScheduled(kind: "reminder" | "claim_draft", notifications: ScheduledNotification[]): Promise<void>;
  /** Removes pending and delivered notifications. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(handler: (target: NotificationTarget) => void): Unsubscribe;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  /** Null when unknown, as for a pin. */
  accuracyMeters: number | null;
}

export type LocationFailure = "denied" | "blocked" | "services_off" | "unavailable";

export type LocationResult = { position: Position; failure?: never } | { position?: never; failure: LocationFailure };

export interface LocationProvider {
  /** Settles within about 10 s after the permission prompt. */
  getPosition(options?: { shouldAskPermission?: boolean }): Promise<LocationResult>;
}

export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  /** Drawn centered on the position. It is redrawn only when `id`, `label` or `appearanceKey` changes. */
  content: ReactNode;
  appearanceKey?: string;
  onPress?(): void;
}

export interface MapViewProps {
  /** The camera moves here whenever these values change. */
  region: MapRegion;
  /** A change moves the camera to `region` again, as after the user has panned away. */
  cameraKey?: string | number;
  markers: MapMarker[];
  colorScheme: "light" | "dark";
  /** The area that floating controls and sheets cover. */
  padding?: { top: number; bottom: number };
  isStatic?: boolean;
  onPress?(coordinates: Coordinates): void;
  onRegionChange?(region: MapRegion): void;
}

/** A JPEG in the app's document directory. Safe to persist. */
export interface LocalPhoto {
  /** Also the photo's ID on the server. */
  id: string;
  fileName: string;
}

export type PhotoSource = "camera" | "gallery";

export interface PhotoPicker {
  /** Returns the URIs of temporary JPEG files of at most 1600 px. An empty list means that the user cancelled. */
  pickImages(source: PhotoSource, limit: number): Promise<string[] | "camera_denied">;
  /** Returns images that were picked while Android had ended the app. */
  getPendingImages(): Promise<string[]>;
}

export interface PhotoUploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface PhotoFiles {
  saveFile(temporaryUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  hasFile(fileName: string): boolean;
  listFileNames(): string[];
  deleteFile(fileName: string): void;
  /** Sends the file as the body of a PUT. */
  uploadFile(fileName: string, request: PhotoUploadRequest): Promise<{ status: number; body: string }>;
  clearDownloadCache(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Documents {
  /** Returns null if the user cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
  shareCsvFile(fileName: string, text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface SystemActions {
  /** Rejects if no app handles the URL, or the user cancelled. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Applies the scheme to system views, such as the keyboard. */
  applyColorScheme(scheme: "system" | "light" | "dark"): void;
}

export interface BackgroundTasks {
  setNotificationFetchEnabled(isEnabled: boolean): Promise<void>;
}

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface Adapters {
  settings: AppSettings;
  fetch(url: string, init: RequestInit): Promise<Response>;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  pushGateway: PushGateway;
  notifications: LocalNotifications;
  location: LocationProvider;
  /** Null in a build that has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  documents: Documents;
  system: SystemActions;
  backgroundTasks: BackgroundTasks;
}
