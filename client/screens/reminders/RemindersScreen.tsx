import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OfflineBanner } from "@/components/Banner";
import { Button, FloatingButton } from "@/components/Button";
import { Section } from "@/components/Card";
import { RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { LargeTitle } from "@/components/ScreenFrame";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryStats, SummaryTitle } from "@/components/SummaryCard";
import { Stack } from "@/components/Stack";
import { RefusedRecordsBanner } from "@/components/SyncNotices";
import { spacing } from "@/constants/theme";
import { useActiveVehicle } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useReminders, useSyncStatus } from "@/hooks/useSyncedRecords";
import type { Reminder } from "@/lib/domain/reminder";
import { getUrgency, sortByDueDate, type Urgency } from "@/lib/domain/reminderSchedule";
import { listSuggestions } from "@/lib/domain/reminderSuggestions";
import { NotificationsOffBanner } from "./NotificationsOffBanner";
import { ReminderRow, SuggestionRow } from "./ReminderRow";
import { RenewalSheet } from "./RenewalSheet";
import { useRenewal } from "./useRenewal";

const URGENCIES: Urgency[] = ["overdue", "due", "upcoming"];

function ReminderSummary({ reminders, now }: { reminders: Reminder[]; now: Date }): ReactElement {
  const { t } = useTranslation("reminders");
  const { formatDate, formatNumber } = useFormat();
  const countReminders = (urgency: Urgency): number =>
    reminders.filter((reminder) => getUrgency(reminder, now) === urgency).length;
  const attentionCount = reminders.length - countReminders("upcoming");
  const next = reminders.find((reminder) => getUrgency(reminder, now) !== "overdue");

  return (
    <SummaryCard>
      <Stack gap="xs">
        <SummaryLabel>{t("summary.label")}</SummaryLabel>
        <SummaryTitle>
          {attentionCount > 0 ? t("summary.attention", { count: attentionCount }) : t("summary.allClear")}
        </SummaryTitle>
        {next && <SummaryBody>{t("summary.next", { title: next.title, date: formatDate(next.dueDate) })}</SummaryBody>}
      </Stack>
      <SummaryStats
        stats={URGENCIES.map((urgency) => ({
          label: t(`summary.${urgency}`),
          value: formatNumber(countReminders(urgency)),
        }))}
      />
    </SummaryCard>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const now = useNow();
  const syncStatus = useSyncStatus();
  const reminders = sortByDueDate(useReminders());
  const suggestions = listSuggestions(reminders, useActiveVehicle()?.id ?? null);
  const renewal = useRenewal();
  const hasReminders = reminders.length > 0;
  const isListKnown = hasReminders || syncStatus.hasPulled;

  return (
    <Screen
      onRefresh={syncStatus.refetch}
      floatingAction={<FloatingButton label={t("add")} onPress={() => navigation.navigate("ReminderForm")} />}
    >
      <LargeTitle title={t("title")} />
      {hasReminders && <ReminderSummary reminders={reminders} now={now} />}
      {isListKnown && <OfflineBanner message={t("offline")} />}
      <RefusedRecordsBanner />
      {!isListKnown && <QueryPlaceholder query={syncStatus} skeleton={<Skeleton hasSummary />} />}
      {isListKnown && !hasReminders && <EmptyState icon="bell" title={t("empty.title")} message={t("empty.message")} />}
      {hasReminders && (
        <>
          <NotificationsOffBanner />
          <Section title={t("sections.byDueDate")}>
            <RowGroup>
              {reminders.map((reminder) => (
                <View key={reminder.id}>
                  <ReminderRow reminder={reminder} now={now} />
                  {getUrgency(reminder, now) !== "upcoming" && (
                    <Button
                      label={t("renewal.action")}
                      icon="rotate-cw"
                      variant="secondary"
                      isCompact
                      style={styles.renewButton}
                      onPress={() => renewal.renewReminder(reminder)}
                    />
                  )}
                </View>
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      {isListKnown && suggestions.length > 0 && (
        <Section title={t(hasReminders ? "sections.suggested" : "sections.start")}>
          <RowGroup>
            {suggestions.map((suggestion) => (
              <SuggestionRow key={`${suggestion.type}-${suggestion.vehicleId}`} suggestion={suggestion} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RenewalSheet renewal={renewal} />
    </Screen>
  );
}

// The button lines up with the row's text, past its icon.
const styles = StyleSheet.create({
  renewButton: { alignSelf: "flex-start", marginLeft: 68, marginRight: spacing.lg, marginBottom: spacing.md },
});
