import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/Card";
import { RowGroup } from "@/components/Row";
import { useNow } from "@/hooks/useNow";
import { useReminders } from "@/hooks/useSyncedRecords";
import { sortByDueDate } from "@/lib/domain/reminderSchedule";
import { ReminderRow } from "@/screens/reminders/ReminderRow";

const SHOWN_REMINDER_COUNT = 3;

export function UpcomingReminders(): ReactElement | null {
  const { t } = useTranslation(["reminders", "common"]);
  const navigation = useNavigation();
  const now = useNow();
  const reminders = sortByDueDate(useReminders()).slice(0, SHOWN_REMINDER_COUNT);
  if (reminders.length === 0) return null;

  return (
    <Section
      title={t("comingUp")}
      action={{ label: t("common:seeAll"), onPress: () => navigation.navigate("Tabs", { screen: "Reminders" }) }}
    >
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} now={now} />
        ))}
      </RowGroup>
    </Section>
  );
}
