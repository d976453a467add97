import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Inline } from "@/components/Stack";
import { SyncStateLabel } from "@/components/SyncNotices";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useSyncState } from "@/hooks/useSyncedRecords";
import type { Reminder } from "@/lib/domain/reminder";
import { getUrgency } from "@/lib/domain/reminderSchedule";
import type { ReminderSuggestion } from "@/lib/domain/reminderSuggestions";
import { TYPE_APPEARANCES, URGENCY_TONES } from "./reminderAppearance";
import { useReminderText } from "./useReminderText";

const MIN_WIDTH_FOR_TRAILING_BADGE = 350;

export function ReminderRow({ reminder, now }: { reminder: Reminder; now: Date }): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { describeDueDate, getVehicleModel } = useReminderText();
  const syncState = useSyncState("reminder", reminder.id);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE;
  const urgency = getUrgency(reminder, now);
  const { icon, tone } = TYPE_APPEARANCES[reminder.type];
  const dueText = describeDueDate(reminder.dueDate, now);
  const detail = [formatDate(reminder.dueDate), getVehicleModel(reminder.vehicleId)].filter(Boolean).join(" · ");
  const badge = <Badge label={dueText} tone={URGENCY_TONES[urgency]} />;
  const syncText = syncState === "synced" ? [] : [t(`syncStates.${syncState}`)];

  return (
    <Row
      icon={icon}
      tone={urgency === "overdue" ? "danger" : tone}
      title={reminder.title}
      detail={detail}
      label={[reminder.title, dueText, detail, ...syncText].join(", ")}
      trailing={isNarrow ? undefined : badge}
      onPress={() => navigation.navigate("ReminderDetail", { reminderId: reminder.id })}
    >
      {isNarrow && <Inline style={styles.badgeLine}>{badge}</Inline>}
      <SyncStateLabel state={syncState} />
    </Row>
  );
}

export function SuggestionRow({ suggestion }: { suggestion: ReminderSuggestion }): ReactElement {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const vehicleModel = useReminderText().getVehicleModel(suggestion.vehicleId);
  return (
    <Row
      {...TYPE_APPEARANCES[suggestion.type]}
      title={[t(`defaultTitles.${suggestion.type}`), vehicleModel].filter(Boolean).join(" · ")}
      detail={t(`suggestions.${suggestion.type}`)}
      trailing={<Icon name="plus-circle" tone="primary" />}
      onPress={() => navigation.navigate("ReminderForm", { suggestion })}
    />
  );
}

const styles = StyleSheet.create({ badgeLine: { marginTop: spacing.xs } });
