import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressSegments } from "@/components/ProgressSegments";
import type { ClaimSummary } from "@/hooks/queries/claims";
import { CLAIM_SEGMENT_COUNT, getFilledSegmentCount } from "@/lib/domain/claimProgress";

interface ClaimProgressProps {
  status: ClaimSummary["status"];
  isOnSummary?: boolean;
}

export function ClaimProgress({ status, isOnSummary }: ClaimProgressProps): ReactElement | null {
  const { t } = useTranslation("claims");
  const progress = getFilledSegmentCount(status);
  if (progress === null) return null;
  return (
    <ProgressSegments
      label={t("progress")}
      segmentCount={CLAIM_SEGMENT_COUNT}
      progress={progress}
      isOnSummary={isOnSummary}
    />
  );
}
