import { Exo2_400Regular } from "@expo-google-fonts/exo-2/400Regular";
import { Exo2_500Medium } from "@expo-google-fonts/exo-2/500Medium";
import { Exo2_600SemiBold } from "@expo-google-fonts/exo-2/600SemiBold";
import { Exo2_700Bold } from "@expo-google-fonts/exo-2/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useState, type ReactElement } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { PickerTheme } from "@/components/PickerTheme";
import { ToastHost } from "@/components/ToastHost";
import { ServicesContext, useServices, useSession } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import type { Adapters } from "@/lib/adapters/types";
import { createServices, type Services } from "@/lib/services";
import { SignedInApp } from "@/navigation/SignedInApp";
import { SignedOutApp } from "@/navigation/SignedOutApp";

const FONT_FILES = { Exo2_400Regular, Exo2_500Medium, Exo2_600SemiBold, Exo2_700Bold, ...Feather.font };

void preventAutoHideAsync();

function useQueryLifecycle({ network }: Adapters): void {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
    const subscription = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
    return () => subscription.remove();
  }, [network]);
}

function useAppliedPreferences(): void {
  const { adapters, i18n, preferenceStore } = useServices();
  const { t } = useTranslation();
  const preferences = useStore(preferenceStore);
  // Older Android versions report Indonesian as "in".
  const systemLanguage = ["id", "in"].includes(useLocales()[0].languageCode ?? "") ? "id" : "en";
  const language = preferences.language === "system" ? systemLanguage : preferences.language;

  useLayoutEffect(() => void i18n.changeLanguage(language), [i18n, language]);
  useLayoutEffect(() => adapters.system.applyColorScheme(preferences.theme), [adapters, preferences.theme]);
  useEffect(() => {
    void adapters.notifications.createChannels({
      reminders: t("notifications.remindersChannel"),
      updates: t("notifications.updatesChannel"),
    });
  }, [adapters, t]);
}

function AppContent(): ReactElement {
  const { session } = useSession();
  const { scheme } = useTheme();
  useAppliedPreferences();
  useEffect(() => hideSplashScreen(), []);

  return (
    <PickerTheme>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ErrorBoundary>
        {session ? <SignedInApp key={session.accessToken} session={session} /> : <SignedOutApp />}
      </ErrorBoundary>
      <ToastHost />
    </PickerTheme>
  );
}

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useQueryLifecycle(adapters);
  useEffect(() => void createServices(adapters).then(setServices), [adapters]);
  if (!services || !(areFontsLoaded || fontError)) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.i18n}>
            <AppContent />
          </I18nextProvider>
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
