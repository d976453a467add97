import type { ReactElement, ReactNode } from "react";
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from "react-native-paper";
import { enGB, id, registerTranslation } from "react-native-paper-dates";
import { fixedColors, fonts, getTint } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";

/** British English puts the day first, as the rest of the app does. */
export const PICKER_LOCALES = { en: "en-GB", id: "id" } as const;

registerTranslation(PICKER_LOCALES.en, enGB);
registerTranslation(PICKER_LOCALES.id, id);

const PICKER_FONTS = configureFonts({ config: { fontFamily: fonts.medium, fontWeight: "normal" } });

/** The pickers name Material icons. Feather's are drawn in their place, so that font never loads. */
const FEATHER_NAMES: Record<string, IconName> = {
  "calendar-blank": "calendar",
  "chevron-left": "chevron-left",
  "chevron-right": "chevron-right",
  "clock-outline": "clock",
  "keyboard-outline": "edit-2",
  "menu-down": "chevron-down",
  "menu-up": "chevron-up",
  "pencil-outline": "edit-2",
  calendar: "calendar",
  close: "x",
};

const PICKER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={FEATHER_NAMES[name] ?? "edit-2"} color={color} size={size} />
  ),
};

/** Gives the date and time pickers the app's colors, font and icons. */
export function PickerTheme({ children }: { children: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const theme = {
    ...baseTheme,
    fonts: PICKER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: getTint(colors.primary),
      onPrimaryContainer: colors.primary,
      surface: colors.surface,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.neutral,
      backdrop: fixedColors.scrim,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
  return (
    <PaperProvider theme={theme} settings={PICKER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
