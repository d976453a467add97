import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { fixedColors, getTint, radii, spacing, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Inline } from "./Stack";

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Replaces `tone` on a summary card. */
  color?: string;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", color, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = color ?? colors[tone];
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: getTint(contentColor) }]}>
      {icon && <Icon name={icon} size={12} color={contentColor} />}
      <AppText variant="badge" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Inline>
  );
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <AppText variant="badge" color={fixedColors.white} maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function PlateBadge({ plate }: { plate: string }): ReactElement {
  return (
    <View style={styles.plateFrame}>
      <View style={styles.plate}>
        <AppText variant="smallStrong" color={fixedColors.black} maxFontSizeMultiplier={1.3}>
          {plate}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: spacing.md - 2, paddingVertical: spacing.xs, borderRadius: radii.tile },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.emergency,
  },
  plateFrame: { padding: 2, borderRadius: 7, backgroundColor: fixedColors.white },
  plate: { paddingHorizontal: 6, borderWidth: 1, borderRadius: 5, borderColor: fixedColors.black },
});
