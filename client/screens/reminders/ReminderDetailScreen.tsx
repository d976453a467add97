import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { Button, IconButton } from "@/components/Button";
import { Section } from "@/components/Card";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Inline, Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { SyncStateLabel } from "@/components/SyncNotices";
import { getVehicleName } from "@/components/VehicleSheet";
import { colorSchemes, fixedColors } from "@/constants/theme";
import { useVehicles } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useReminders, useSyncState } from "@/hooks/useSyncedRecords";
import { useToast } from "@/hooks/useToast";
import type { Reminder } from "@/lib/domain/reminder";
import { getUrgency, type Urgency } from "@/lib/domain/reminderSchedule";
import { suggestPlateReplacement } from "@/lib/domain/reminderSuggestions";
import type { ScreenProps } from "@/navigation/types";
import { MissingReminder } from "./MissingReminder";
import { NotificationsOffBanner } from "./NotificationsOffBanner";
import { SuggestionRow } from "./ReminderRow";
import { RenewalSheet } from "./RenewalSheet";
import { useReminderActions } from "./useReminderActions";
import { useReminderText } from "./useReminderText";
import { useRenewal } from "./useRenewal";

const URGENCY_COLORS: Record<Urgency, string> = {
  overdue: colorSchemes.dark.danger,
  due: fixedColors.summaryHighlight,
  upcoming: fixedColors.summaryLabel,
};

function ReminderHeadline({ reminder, now }: { reminder: Reminder; now: Date }): ReactElement {
  const { t } = useTranslation("reminders");
  const { formatDate } = useFormat();
  const { describeDueDate } = useReminderText();
  return (
    <SummaryCard>
      <Inline justify="space-between" isWrapping>
        <SummaryLabel>{t(`types.${reminder.type}`)}</SummaryLabel>
        <Badge label={describeDueDate(reminder.dueDate, now)} color={URGENCY_COLORS[getUrgency(reminder, now)]} />
      </Inline>
      <Stack gap="xs">
        <SummaryTitle>{reminder.title}</SummaryTitle>
        <SummaryBody variant="body">{t("detail.dueOn", { date: formatDate(reminder.dueDate) })}</SummaryBody>
      </Stack>
    </SummaryCard>
  );
}

export function ReminderDetailScreen({ route, navigation }: ScreenProps<"ReminderDetail">): ReactElement {
  const { reminderId } = route.params;
  const { t } = useTranslation(["reminders", "common"]);
  const now = useNow();
  const showToast = useToast();
  const { describeInterval, describeNextNotice, describeNoticeDays } = useReminderText();
  const { saveReminder, deleteReminder } = useReminderActions();
  const { data: vehicles } = useVehicles();
  const reminders = useReminders();
  const syncState = useSyncState("reminder", reminderId);
  const renewal = useRenewal();
  const reminder = reminders.find(({ id }) => id === reminderId);
  if (!reminder) return <MissingReminder />;

  const { policyId } = reminder;
  const vehicle = vehicles?.find(({ id }) => id === reminder.vehicleId);
  const plateSuggestion = suggestPlateReplacement(reminders, reminder);

  const deleteWithUndo = async (): Promise<void> => {
    navigation.goBack();
    if (!(await deleteReminder(reminderId))) return;
    showToast({
      message: t("detail.deleted"),
      actions: [{ label: t("common:undo"), onPress: () => saveReminder(reminder) }],
    });
  };

  return (
    <Screen
      title={t("detail.title")}
      headerRight={
        <IconButton
          label={t("common:edit")}
          icon="edit-2"
          onPress={() => navigation.navigate("ReminderForm", { reminderId })}
        />
      }
      footer={<Button label={t("renewal.action")} icon="rotate-cw" onPress={() => renewal.renewReminder(reminder)} />}
    >
      <ReminderHeadline reminder={reminder} now={now} />
      <SyncStateLabel state={syncState} />
      <NotificationsOffBanner />
      <RowGroup>
        <Row
          icon="bell"
          tone="warning"
          title={describeNoticeDays(reminder.noticeDays)}
          detail={describeNextNotice(reminder, now)}
        />
        {policyId ? (
          <Row
            icon="shield"
            title={t("detail.policy")}
            detail={t("detail.policyDetail")}
            onPress={() => navigation.navigate("PolicyDetail", { policyId })}
          />
        ) : (
          <Row
            icon="repeat"
            tone="success"
            title={t("detail.repeats")}
            detail={describeInterval(reminder.repeatMonths)}
          />
        )}
        {vehicle && <Row icon="car" title={getVehicleName(vehicle)} detail={vehicle.plate} />}
      </RowGroup>
      {plateSuggestion && (
        <Section title={t("sections.suggested")}>
          <RowGroup>
            <SuggestionRow suggestion={plateSuggestion} />
          </RowGroup>
        </Section>
      )}
      {!policyId && <Button label={t("detail.delete")} icon="trash-2" variant="danger" onPress={deleteWithUndo} />}
      <RenewalSheet renewal={renewal} />
    </Screen>
  );
}
