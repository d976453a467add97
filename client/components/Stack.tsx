import type { ReactElement } from "react";
import { View, type FlexStyle, type ViewProps } from "react-native";
import { spacing } from "@/constants/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** A column. */
export function Stack({ gap, align, justify, isFlexible, style, ...props }: StackProps): ReactElement {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** A row, centered vertically. */
export function Inline({
  align = "center",
  gap = "sm",
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Stack
      align={align}
      gap={gap}
      style={[{ flexDirection: "row", flexWrap: isWrapping ? "wrap" : "nowrap" }, style]}
      {...props}
    />
  );
}
