import Constants from "expo-constants";
import { loadAppSettings, type AppSettings } from "@/constants/config";

const DEV_SERVER_PORT = 4000;
const FICTIONAL_ASSISTANCE_PHONE = "+62 21 555 0199";

export function loadDevSettings(apiUrlOverride?: string | null): AppSettings {
  const settings = loadAppSettings();
  // On a phone, localhost is the phone. The dev server runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return {
    ...settings,
    apiUrl: apiUrlOverride ?? settings.apiUrl ?? `http://${host}:${DEV_SERVER_PORT}`,
    assistancePhone: settings.assistancePhone ?? FICTIONAL_ASSISTANCE_PHONE,
  };
}
