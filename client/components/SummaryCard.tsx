import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { fixedColors, radii, spacing } from "@/constants/theme";
import { AppText, type AppTextProps } from "./AppText";
import { Inline } from "./Stack";

export function SummaryCard({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={fixedColors.summaryGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

export function SummaryLabel(props: AppTextProps): ReactElement {
  return <AppText variant="overline" color={fixedColors.summaryLabel} {...props} />;
}

export function SummaryTitle(props: AppTextProps): ReactElement {
  return <AppText variant="heading" color={fixedColors.white} {...props} />;
}

export function SummaryBody(props: AppTextProps): ReactElement {
  return <AppText variant="small" color={fixedColors.summaryBody} {...props} />;
}

/** Cells take the width that their value needs, and wrap on a narrow screen or with large text. */
export function SummaryStats({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <Inline align="stretch" isWrapping>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.cell}>
          <AppText variant="bodyStrong" color={fixedColors.white}>
            {value}
          </AppText>
          <SummaryBody variant="caption">{label}</SummaryBody>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.md, borderRadius: radii.summary },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: fixedColors.summaryCell,
  },
});
