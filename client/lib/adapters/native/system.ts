import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";
import { Appearance } from "react-native";
import type { SystemActions } from "../types";

export const systemActions: SystemActions = {
  // Android's canOpenURL is false for tel: without a manifest query, so the URL is opened unchecked.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  applyColorScheme: (scheme) => Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme),
};
