import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListScreen } from "@/components/ListScreen";
import { ConfirmSheet } from "@/components/Sheet";
import { EmptyState } from "@/components/States";
import { VehicleSheet } from "@/components/VehicleSheet";
import { useRecordActions, useRefusedRecords, useSyncEngine } from "@/hooks/useSyncedRecords";
import { useToast } from "@/hooks/useToast";
import type { RefusedRecord } from "@/lib/sync/types";
import type { ScreenProps } from "@/navigation/types";
import { RefusedRecordCard } from "./RefusedRecordCard";
import { useStorageFailureToast } from "./useStorageFailureToast";

export function RefusedRecordsScreen({ navigation }: ScreenProps<"RefusedRecords">): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const showToast = useToast();
  const showStorageFailure = useStorageFailureToast();
  const engine = useSyncEngine();
  const expenseActions = useRecordActions("expense");
  const reminderActions = useRecordActions("reminder");
  const refusedRecords = useRefusedRecords();
  const [recordsToMove, setRecordsToMove] = useState<RefusedRecord[]>([]);
  const [recordToDiscard, setRecordToDiscard] = useState<RefusedRecord | null>(null);
  const recordsWithoutVehicle = refusedRecords.filter(({ refusal }) => refusal.code === "vehicle_not_found");

  async function moveRecords(vehicleId: string): Promise<void> {
    await expenseActions.saveRecords(
      recordsToMove.flatMap(({ kind, record }) => (kind === "expense" ? { ...record, vehicleId } : [])),
    );
    await reminderActions.saveRecords(
      recordsToMove.flatMap(({ kind, record }) => (kind === "reminder" ? { ...record, vehicleId } : [])),
    );
    showToast({ message: t("refused.moved") });
  }

  function discardRecord({ kind, record }: RefusedRecord): void {
    setRecordToDiscard(null);
    engine.discardChanges(kind, [record.id]).catch(showStorageFailure);
  }

  return (
    <>
      <ListScreen
        title={t("refused.title")}
        layout="cards"
        items={refusedRecords.map((refused) => ({ id: refused.record.id, refused }))}
        renderItem={({ refused }) => (
          <RefusedRecordCard
            refused={refused}
            onMove={() => setRecordsToMove([refused])}
            onDiscard={() => setRecordToDiscard(refused)}
          />
        )}
        header={
          refusedRecords.length > 0 && (
            <AppText variant="small" tone="neutral">
              {t("refused.intro")}
            </AppText>
          )
        }
        placeholder={
          <EmptyState
            icon="check"
            tone="success"
            title={t("refused.emptyTitle")}
            message={t("refused.emptyMessage")}
            action={{ label: t("common:done"), onPress: navigation.goBack }}
          />
        }
        footer={
          recordsWithoutVehicle.length > 1 && (
            <Button
              label={t("refused.moveAll", { total: recordsWithoutVehicle.length })}
              onPress={() => setRecordsToMove(recordsWithoutVehicle)}
            />
          )
        }
      />
      <VehicleSheet
        isOpen={recordsToMove.length > 0}
        selectedId={null}
        onSelect={(vehicleId) => moveRecords(vehicleId).catch(showStorageFailure)}
        onClose={() => setRecordsToMove([])}
      />
      <ConfirmSheet
        isOpen={recordToDiscard !== null}
        title={t("refused.discardTitle")}
        message={t("refused.discardMessage")}
        confirmLabel={t("refused.discard")}
        onConfirm={() => recordToDiscard && discardRecord(recordToDiscard)}
        onClose={() => setRecordToDiscard(null)}
      />
    </>
  );
}
