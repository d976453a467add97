import type { TextStyle } from "react-native";

const lightColors = {
  background: "#F0F4F8",
  surface: "#FFFFFF",
  border: "#E2E8F0",
  fieldBorder: "#B4BFCD",
  text: "#0D0D0D",
  neutral: "#4A5565",
  primary: "#0055B3",
  onPrimary: "#FFFFFF",
  success: "#04704F",
  warning: "#8A5300",
  danger: "#BB1818",
  accent: "#6B3FC4",
  mapLand: "#E5E9E5",
  mapRoad: "#FFFFFF",
  mapWater: "#C4DBEE",
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: "#000000",
  surface: "#121212",
  border: "#262626",
  fieldBorder: "#44484F",
  text: "#F0F0F0",
  neutral: "#A0A6B0",
  primary: "#6BBDE0",
  onPrimary: "#04121C",
  success: "#3DDC97",
  warning: "#FFB300",
  danger: "#FF7A7A",
  accent: "#B79CFF",
  mapLand: "#1A1D21",
  mapRoad: "#30353C",
  mapWater: "#0E2233",
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** Colors that are the same in both schemes. */
export const fixedColors = {
  white: "#FFFFFF",
  black: "#0D0D0D",
  emergency: "#CC1B1B",
  scrim: "rgba(0, 0, 0, 0.6)",
  clear: "rgba(0, 0, 0, 0)",
  summaryGradient: ["#0A1F3A", "#0F2855", "#14124A"],
  summaryLabel: "#93C5FD",
  summaryBody: "#C7D7F0",
  summaryHighlight: "#FFD166",
  summaryCell: "rgba(255, 255, 255, 0.08)",
  summaryTrack: "rgba(255, 255, 255, 0.18)",
} as const;

/** `neutral` is also the secondary text color. */
export type Tone = "neutral" | "primary" | "success" | "warning" | "danger" | "accent";

export const TINT_OPACITY = 0.12;

/** Returns the translucent tint of a `#RRGGBB` color. */
export function getTint(color: string): string {
  return color + Math.round(TINT_OPACITY * 255).toString(16);
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tile: 12, field: 14, card: 16, summary: 20, sheet: 24, pill: 999 } as const;
export const sizes = { touchTarget: 44, control: 52 } as const;
export const floatingShadow = { boxShadow: "0 4px 14px rgba(4, 18, 28, 0.2)" } as const;

export const fonts = {
  regular: "Exo2_400Regular",
  medium: "Exo2_500Medium",
  semiBold: "Exo2_600SemiBold",
  bold: "Exo2_700Bold",
} as const;

export const typography = {
  display: { fontFamily: fonts.semiBold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export const darkMapStyle = [
  { elementType: "geometry", stylers: [{ color: darkColors.mapLand }] },
  { elementType: "labels.text.fill", stylers: [{ color: darkColors.neutral }] },
  { elementType: "labels.text.stroke", stylers: [{ color: darkColors.mapLand }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: darkColors.mapRoad }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: darkColors.mapWater }] },
];
