import Constants from "expo-constants";

export interface AppSettings {
  apiUrl: string;
  assistancePhone: string;
  hasGoogleMapsKey: { android: boolean; ios: boolean };
}

/** Reads the values that app.config.ts took from the build's environment. */
export function loadAppSettings(): AppSettings {
  return Constants.expoConfig?.extra as AppSettings;
}
