import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { useSyncStatus } from "@/hooks/useSyncedRecords";

/** The screen for a reminder that has not loaded yet, or was deleted. */
export function MissingReminder(): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  return (
    <Screen title={t("detail.title")}>
      {syncStatus.hasPulled ? (
        <EmptyState
          icon="bell-off"
          tone="neutral"
          title={t("detail.missingTitle")}
          message={t("detail.missingMessage")}
          action={{ label: t("common:back"), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryPlaceholder query={syncStatus} skeleton={<Skeleton hasSummary rowCount={3} />} />
      )}
    </Screen>
  );
}
