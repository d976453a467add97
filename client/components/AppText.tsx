import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { typography, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** A color from the theme, for text on a summary card or a filled control. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = "body", tone, color, isCentered, style, ...props }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  // Titles are already large; at 200% a single word would no longer fit a line.
  const isTitle = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? 1.4 : 2}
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
