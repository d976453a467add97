import { DarkTheme, DefaultTheme, NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { IconButton } from "@/components/Button";
import { fonts } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { RootRouteParams, RouteTable } from "./types";

const Stack = createNativeStackNavigator<RootRouteParams>();

function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton label={t("back")} icon="chevron-left" onPress={useNavigation().goBack} />;
}

export function ThemedNavigationContainer(
  props: ComponentProps<typeof NavigationContainer<RootRouteParams>>,
): ReactElement {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const { background, border, primary, text } = colors;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, border, primary, text, card: background } }}
      {...props}
    />
  );
}

/** The first of `routes` is the initial one. */
export function StackNavigator({ routes }: { routes: Partial<RouteTable<RootRouteParams>> }): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <Stack.Navigator
      screenOptions={{
        title: "",
        headerTitleAlign: "center",
        headerTitleStyle: { fontFamily: fonts.semiBold, fontSize: 17 },
        headerTintColor: colors.text,
        headerShadowVisible: false,
        headerBackVisible: false,
        headerLeft: ({ canGoBack }) => canGoBack && <BackButton />,
        ...(Platform.OS === "ios" && { headerTransparent: true, headerBlurEffect: scheme }),
      }}
    >
      {Object.entries(routes).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootRouteParams}
          component={component as () => ReactElement}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
