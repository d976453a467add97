import { useTranslation } from "react-i18next";
import { useNoticeDayCount } from "@/hooks/queries/claimSettings";
import { useNow } from "@/hooks/useNow";
import type { ClaimDraft } from "@/lib/domain/claimDraft";
import { countNoticeDaysLeft } from "@/lib/domain/claimNotice";

interface ClaimNotice {
  /** Negative for a late report. */
  daysLeft: number;
  label: string;
}

/** Undefined while the incident date or the notice period is unknown. */
export function useClaimNotice({ incidentDate, timeZone }: ClaimDraft): ClaimNotice | undefined {
  const { t } = useTranslation("claimReport");
  const noticeDayCount = useNoticeDayCount();
  const now = useNow();
  if (!incidentDate || noticeDayCount === undefined) return undefined;

  const daysLeft = countNoticeDaysLeft({ incidentDate, timeZone, noticeDayCount }, now);
  if (daysLeft > 0) return { daysLeft, label: t("notice.daysLeft", { count: daysLeft }) };
  return { daysLeft, label: t(daysLeft === 0 ? "notice.lastDay" : "notice.late") };
}
