import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { getTint, radii, spacing, type Tone } from "@/constants/theme";
import { useErrorText } from "@/hooks/useErrorText";
import { useTheme } from "@/hooks/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { RowGroup } from "./Row";
import { Inline, Stack } from "./Stack";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = "primary",
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const tint = getTint(colors[tone]);
  return (
    <Stack gap="sm" align="center" style={styles.emptyState}>
      <View style={[styles.outerRing, { borderColor: tint }]}>
        <View style={[styles.innerDisc, { backgroundColor: tint }]}>
          <Icon name={icon} size={38} tone={tone} />
        </View>
        <View style={[styles.dot, { top: 12, right: 12, backgroundColor: colors[tone] }]} />
        <View style={[styles.dot, { bottom: 22, left: 3, opacity: 0.4, backgroundColor: colors[tone] }]} />
      </View>
      <AppText variant="subheading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="small" tone="neutral" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

export function SkeletonBlock({
  width = "100%",
  height,
  radius = radii.summary,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.border }} />;
}

/** The shape of a group of rows, optionally under a summary card. */
export function Skeleton({ rowCount = 4, hasSummary }: { rowCount?: number; hasSummary?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="md" accessible role="progressbar" aria-label={t("loading")}>
      {hasSummary && <SkeletonBlock height={148} />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Inline key={index} gap="md" style={styles.skeletonRow}>
            <SkeletonBlock width={40} height={40} radius={radii.tile} />
            <Stack gap="sm" isFlexible>
              <SkeletonBlock width="62%" height={14} />
              <SkeletonBlock width="38%" height={10} />
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </Stack>
  );
}

export interface QueryState {
  error: Error | null;
  isPaused: boolean;
  refetch(): unknown;
}

/** What a query shows while it has no data: offline, the error with Retry, or a skeleton. */
export function QueryPlaceholder({ query, skeleton }: { query: QueryState; skeleton?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (query.isPaused)
    return <EmptyState icon="wifi-off" tone="warning" title={t("offlineTitle")} message={t("offlineMessage")} />;
  if (!query.error) return skeleton ?? <Skeleton />;
  return (
    <EmptyState
      icon="cloud-off"
      tone="danger"
      title={t("errorTitle")}
      message={getErrorText(query.error)}
      action={{ label: t("retry"), icon: "refresh-cw", onPress: query.refetch }}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** Saved data is shown even when its refresh fails. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? <QueryPlaceholder query={query} skeleton={skeleton} /> : children(query.data);
}

const styles = StyleSheet.create({
  emptyState: { paddingVertical: spacing.xxxl, paddingHorizontal: spacing.lg },
  outerRing: { padding: spacing.lg, marginBottom: spacing.sm, borderWidth: 2, borderRadius: radii.pill },
  innerDisc: { padding: spacing.xxl, borderRadius: radii.pill },
  dot: { position: "absolute", width: 10, height: 10, borderRadius: radii.pill },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, minWidth: 200 },
  skeletonRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
