import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { AppText } from "@/components/AppText";
import { Inline, Stack } from "@/components/Stack";
import { floatingShadow, radii, spacing } from "@/constants/theme";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";

interface ResultsPanelProps {
  title: string;
  detail: string;
  action?: ReactNode;
  /** Without it, the panel fills the space under the search controls. */
  height?: number;
  children: ReactNode;
}

export function ResultsPanel({ title, detail, action, height, children }: ResultsPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useScreenInsets({ hasHeader: false });
  return (
    <View style={[styles.panel, height ? { height } : styles.expanded, { backgroundColor: colors.background }]}>
      <Inline style={styles.header}>
        <Stack isFlexible aria-live="polite">
          <AppText variant="subheading" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {detail}
          </AppText>
        </Stack>
        {action}
      </Inline>
      <KeyboardAwareScrollView
        // Another search starts at the top.
        key={title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, ...floatingShadow },
  expanded: { flex: 1 },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
