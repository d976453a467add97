import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Inline, Stack } from "@/components/Stack";
import { Skeleton, SkeletonBlock } from "@/components/States";
import { radii, spacing } from "@/constants/theme";

function PolicyCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Inline justify="space-between">
        <SkeletonBlock width={96} height={24} radius={spacing.xs} />
        <SkeletonBlock width={72} height={24} />
      </Inline>
      <Stack gap="md">
        <SkeletonBlock width="36%" height={12} />
        <SkeletonBlock width="62%" height={24} />
        <SkeletonBlock width="28%" height={12} />
      </Stack>
      <Inline justify="space-between">
        <SkeletonBlock width="48.5%" height={56} radius={radii.tile} />
        <SkeletonBlock width="48.5%" height={56} radius={radii.tile} />
      </Inline>
    </Card>
  );
}

export function PolicyListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t("loading")}>
      <PolicyCardSkeleton />
    </Stack>
  );
}

export function PolicyDetailSkeleton(): ReactElement {
  return (
    <>
      <PolicyCardSkeleton />
      <Skeleton />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xl, borderRadius: radii.summary } });
