import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { typography, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const MAX_FONT_SCALE = 2;
// Titles are already large; at 200% a single word would no longer fit a line.
const TITLE_MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.4,
  subheading: 1.65,
};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** A color from the theme, for text on a summary card or a filled control. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = "body", tone, color, isCentered, style, ...props }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? colors[tone ?? "text"] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
