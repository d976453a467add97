import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/Icon";
import { fixedColors, fonts, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { playSelectionHaptic } from "@/lib/haptics";
import { ExpensesScreen } from "@/screens/expenses/ExpensesScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { MoreScreen } from "@/screens/more/MoreScreen";
import { NearbyScreen } from "@/screens/nearby/NearbyScreen";
import { RemindersScreen } from "@/screens/reminders/RemindersScreen";
import type { TabRouteParams } from "./types";

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabRouteParams>();

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isBlurred = Platform.OS === "ios";

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.neutral,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.medium,
          fontSize: 12,
          lineHeight: 16,
          marginHorizontal: -spacing.xs,
          maxWidth: "120%",
        },
        tabBarBackground: isBlurred
          ? () => <BlurView intensity={90} tint={scheme} style={StyleSheet.absoluteFill} />
          : undefined,
        tabBarStyle: {
          position: "absolute",
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          elevation: 0,
          backgroundColor: isBlurred ? fixedColors.clear : colors.surface,
        },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={buildTabOptions(t("tabs.home"), "home")} />
      <Tab.Screen
        name="Expenses"
        component={ExpensesScreen}
        options={buildTabOptions(t("tabs.expenses"), "bar-chart-2")}
      />
      <Tab.Screen name="Reminders" component={RemindersScreen} options={buildTabOptions(t("tabs.reminders"), "bell")} />
      <Tab.Screen name="Nearby" component={NearbyScreen} options={buildTabOptions(t("tabs.nearby"), "map-pin")} />
      <Tab.Screen name="More" component={MoreScreen} options={buildTabOptions(t("tabs.more"), "grid")} />
    </Tab.Navigator>
  );
}
