import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { Inline, Stack } from "@/components/Stack";
import { Skeleton, SkeletonBlock } from "@/components/States";
import { radii, spacing } from "@/constants/theme";

function ClaimCardSkeleton(): ReactElement {
  return (
    <Card>
      <Inline justify="space-between">
        <SkeletonBlock width={132} height={12} />
        <SkeletonBlock width={96} height={24} radius={spacing.xs} />
      </Inline>
      <Inline gap="md">
        <SkeletonBlock width={44} height={44} radius={radii.tile} />
        <Stack gap="sm" isFlexible>
          <SkeletonBlock width="68%" height={14} />
          <SkeletonBlock width="44%" height={10} />
        </Stack>
      </Inline>
      <SkeletonBlock height={6} />
      <SkeletonBlock width={112} height={24} />
    </Card>
  );
}

export function ClaimListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="md" accessible role="progressbar" aria-label={t("loading")}>
      <ClaimCardSkeleton />
      <ClaimCardSkeleton />
    </Stack>
  );
}

export function ClaimDetailSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.statusCard}>
        <Inline justify="space-between">
          <SkeletonBlock width={148} height={12} />
          <SkeletonBlock width={76} height={24} />
        </Inline>
        <SkeletonBlock width="30%" height={14} />
        <SkeletonBlock width="72%" height={24} />
        <SkeletonBlock width="90%" height={12} />
        <SkeletonBlock height={6} />
      </Card>
      <Skeleton />
    </>
  );
}

const styles = StyleSheet.create({ statusCard: { paddingVertical: spacing.xl, borderRadius: radii.summary } });
