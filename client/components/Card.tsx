import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Inline, Stack } from "./Stack";
import { Touchable } from "./Touchable";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: useTheme().colors.surface }, style]} {...props} />;
}

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <Inline style={styles.label}>
      <AppText variant="overline" tone="neutral" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="smallStrong" tone="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Inline>
  );
}

export function Section({ children, ...labelProps }: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <SectionLabel {...labelProps} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.card },
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
