import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { fixedColors, floatingShadow, getTint, radii, sizes, spacing, type Colors } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

function getVariantColors(colors: Colors) {
  return {
    primary: { background: colors.primary, content: colors.onPrimary },
    secondary: { background: getTint(colors.primary), content: colors.primary },
    surface: { background: colors.surface, content: colors.primary },
    plain: { background: fixedColors.clear, content: colors.primary },
    danger: { background: getTint(colors.danger), content: colors.danger },
    emergency: { background: fixedColors.emergency, content: fixedColors.white },
    onSummary: { background: fixedColors.white, content: fixedColors.summaryGradient[1] },
  };
}

interface ButtonProps {
  label: string;
  variant?: keyof ReturnType<typeof getVariantColors>;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { background, content } = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
    >
      {isBusy ? <ActivityIndicator color={content} /> : icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant={isCompact ? "smallStrong" : "bodyStrong"} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  variant?: "plain" | "surface" | "tinted" | "floating";
  color?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  variant = "plain",
  color,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = {
    plain: null,
    surface: { backgroundColor: colors.surface },
    tinted: { backgroundColor: getTint(colors.primary) },
    floating: { backgroundColor: colors.surface, ...floatingShadow },
  }[variant];
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={[styles.iconButton, variantStyle]}>
      <Icon
        name={icon}
        size={variant === "plain" ? 24 : 20}
        color={color}
        tone={variant === "tinted" ? "primary" : undefined}
      />
    </Touchable>
  );
}

/** Pass it as a screen's `floatingAction`. */
export function FloatingButton({ label, onPress }: Pick<ButtonProps, "label" | "onPress">): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.iconButton, styles.floating, { backgroundColor: colors.primary }]}
    >
      <Icon name="plus" size={26} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  floating: { width: 58, height: 58, ...floatingShadow },
});
