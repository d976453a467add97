import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { ClaimSummary } from "@/hooks/queries/claims";
import { useFormat } from "@/hooks/useFormat";

const APPEARANCES: Record<ClaimSummary["nextAction"], { icon: IconName; tone: Tone }> = {
  book_survey: { icon: "calendar", tone: "accent" },
  attend_survey: { icon: "calendar", tone: "primary" },
  record_survey: { icon: "clipboard", tone: "primary" },
  send_documents: { icon: "camera", tone: "accent" },
  review_documents: { icon: "file-text", tone: "primary" },
  decide_claim: { icon: "search", tone: "primary" },
  arrange_repair: { icon: "check-circle", tone: "success" },
  finish_repair: { icon: "tool", tone: "warning" },
  collect_car: { icon: "car", tone: "success" },
  close_claim: { icon: "x-circle", tone: "danger" },
  none: { icon: "archive", tone: "neutral" },
};

interface ClaimHeadline {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Who acts next. Null once the claim is rejected or closed. */
  actorLabel: string | null;
  /** The incident's type and date. */
  incidentText: string;
  /** The survey appointment or estimated finish that lies ahead. */
  scheduleText: string | null;
}

/** What is happening to a claim, in the words that Home, the list and the detail share. */
export function useClaimHeadline(claim: ClaimSummary): ClaimHeadline {
  const { t } = useTranslation("claims");
  const { formatDate, formatDateTime } = useFormat();
  const { nextActor, survey, repairEta } = claim;
  // A newer server can name an action that this version does not know.
  const nextAction = claim.nextAction in APPEARANCES ? claim.nextAction : "decide_claim";

  const isTheftSurvey = nextAction === "attend_survey" && claim.type === "theft";

  function getScheduleText(): string | null {
    if (claim.status === "survey_scheduled" && nextAction !== "record_survey" && survey) {
      return t("survey.scheduled", { time: formatDateTime(survey.start, "weekday", survey.location.timeZone) });
    }
    if (claim.status === "in_repair" && repairEta) {
      return t("repair.readyAround", { date: formatDate(repairEta, "short") });
    }
    return null;
  }

  return {
    ...APPEARANCES[nextAction],
    title: t(`nextActions.${nextAction}.title`),
    message: t(isTheftSurvey ? "survey.theftMessage" : `nextActions.${nextAction}.message`),
    actorLabel: nextActor === "none" || claim.status === "rejected" ? null : t(`actors.${nextActor}`),
    incidentText: `${t(`types.${claim.type}`)} · ${formatDate(claim.incidentDate, nextActor === "none" ? "full" : "short")}`,
    scheduleText: getScheduleText(),
  };
}
