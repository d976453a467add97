import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useNoticeDayCount } from "@/hooks/queries/claimSettings";
import { useClaimDraftStore } from "@/hooks/useClaimDrafts";
import { useFormat, useLanguage } from "@/hooks/useFormat";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useAdapters } from "@/hooks/useServices";
import type { ScheduledNotification } from "@/lib/adapters/types";
import type { ClaimDraft } from "@/lib/domain/claimDraft";
import { countNoticeDaysLeft, getNoticeDeadline, getNoticeReminderTime } from "@/lib/domain/claimNotice";

/** Keeps one local notification pending for each unsent report that has an incident date. */
export function useNoticeReminders(): void {
  const { t } = useTranslation("claimReport");
  const { formatDate } = useFormat();
  const { notifications } = useAdapters();
  const language = useLanguage();
  const permission = useNotificationPermission().status;
  const noticeDayCount = useNoticeDayCount();
  const { drafts, loadState } = useClaimDraftStore((state) => ({ drafts: state.drafts, loadState: state.loadState }));

  function buildReminders({ id, incidentDate, timeZone, createdAt }: ClaimDraft): ScheduledNotification[] {
    if (!incidentDate || noticeDayCount === undefined) return [];
    const period = { incidentDate, timeZone, noticeDayCount };
    const fireAt = getNoticeReminderTime(period, new Date(createdAt));
    const body =
      countNoticeDaysLeft(period, fireAt) < 0
        ? t("notice.lateMessage")
        : t("notice.reminderBody", { date: formatDate(getNoticeDeadline(period), "weekday") });
    return [
      { id: `claim_draft.${id}`, kind: "claim_draft", targetId: id, title: t("notice.reminderTitle"), body, fireAt },
    ];
  }

  const scheduleReminders = useEffectEvent(() =>
    notifications.replaceScheduled("claim_draft", drafts.flatMap(buildReminders)),
  );
  // Typing changes a draft often, and its reminder rarely.
  const scheduleKey = drafts.map(({ id, incidentDate }) => `${id}:${incidentDate}`).join();
  useEffect(() => {
    if (loadState === "loaded") void scheduleReminders();
  }, [loadState, scheduleKey, noticeDayCount, language, permission]);
}
