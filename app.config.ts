import type { ExpoConfig } from "expo/config";
import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const BRAND_COLOR = "#0F2855";
const STORAGE_SIZE_MEGABYTES = "100";
const CAMERA_PURPOSE = "Kemudi uses the camera for photos of damage, documents and receipts.";
const PHOTOS_PURPOSE = "Kemudi attaches the photos that you choose to claims and expenses.";
const LOCATION_PURPOSE =
  "Kemudi uses your location to send help, record where an incident happened, find nearby places and, when you turn it on, share it with friends.";

// AsyncStorage holds 6 MB on Android by default, which years of expenses exceed.
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== "property" || item.key !== key),
      { type: "property", key, value: STORAGE_SIZE_MEGABYTES },
    ];
    return gradleConfig;
  });

/** A development build may omit both settings. A release needs an https server and a real assistance line. */
function assertReleaseSettings({ API_URL, ASSISTANCE_PHONE }: NodeJS.ProcessEnv): void {
  if (!API_URL?.startsWith("https://")) throw new Error(`A release needs an https API_URL: API_URL=${API_URL}`);
  if (!ASSISTANCE_PHONE) throw new Error("A release needs ASSISTANCE_PHONE, the number of the assistance line");
}

export function createAppConfig(environment: NodeJS.ProcessEnv): ExpoConfig {
  const androidGoogleMapsApiKey = environment.GOOGLE_MAPS_ANDROID_KEY;
  const iosGoogleMapsApiKey = environment.GOOGLE_MAPS_IOS_KEY;

  return {
    name: "Kemudi",
    slug: "kemudi",
    scheme: "kemudi",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    locales: { id: "./assets/locales/id.json" },
    ios: {
      bundleIdentifier: "id.kemudi.app",
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: "id.kemudi.app",
      allowBackup: false,
      adaptiveIcon: { foregroundImage: "./assets/logo.png", backgroundColor: BRAND_COLOR },
      // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker needs it to open the camera before Android 10.
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW", "android.permission.READ_EXTERNAL_STORAGE"],
    },
    plugins: [
      "expo-background-task",
      "expo-font",
      "expo-image",
      [
        "expo-image-picker",
        { cameraPermission: CAMERA_PURPOSE, photosPermission: PHOTOS_PURPOSE, microphonePermission: false },
      ],
      ["expo-localization", { supportedLocales: ["en", "id"] }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_PURPOSE,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-splash-screen", { image: "./assets/logo.png", imageWidth: 220, backgroundColor: BRAND_COLOR }],
      ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    experiments: { reactCompiler: true },
    extra: {
      apiUrl: environment.API_URL,
      assistancePhone: environment.ASSISTANCE_PHONE,
      hasGoogleMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
  };
}

export default function loadAppConfig(): ExpoConfig {
  if (process.env.NODE_ENV === "production") assertReleaseSettings(process.env);
  return withLargerStorage(createAppConfig(process.env));
}
