import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { CallAssistanceButton } from "./CallButton";
import { Stack } from "./Stack";
import { EmptyState } from "./States";

function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack isFlexible justify="center" style={{ padding: spacing.lg, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t("crashTitle")}
        message={t("crashMessage")}
        action={{ label: t("retry"), onPress: onRetry }}
      />
      <CallAssistanceButton />
    </Stack>
  );
}

/** Keeps the assistance line within reach when a screen throws. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
