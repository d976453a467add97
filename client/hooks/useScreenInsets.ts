import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { HeaderHeightContext } from "@react-navigation/elements";
import { use } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The space that the status bar, a translucent header, the tab bar and the home indicator cover. */
export function useScreenInsets({ hasHeader }: { hasHeader: boolean }): { top: number; bottom: number } {
  const safeArea = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const bottom = use(BottomTabBarHeightContext) ?? safeArea.bottom;
  if (!hasHeader) return { top: safeArea.top, bottom };
  // Content scrolls under the blurred header on iOS, and starts below the solid one elsewhere.
  return { top: Platform.OS === "ios" ? headerHeight : 0, bottom };
}
