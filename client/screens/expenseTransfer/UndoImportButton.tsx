import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/Sheet";
import { useStorageWrite } from "@/screens/expenses/useStorageWrite";
import { useRecordActions } from "@/hooks/useSyncedRecords";
import { useToast } from "@/hooks/useToast";
import { useTransferText } from "./useTransferText";

interface UndoImportButtonProps {
  expenseIds: string[];
  /** For a row of the import history. */
  isCompact?: boolean;
  onUndone?(): void;
}

export function UndoImportButton({ expenseIds, isCompact, onUndone }: UndoImportButtonProps): ReactElement {
  const { t } = useTranslation(["expenseTransfer", "common"]);
  const { getCountValues } = useTransferText();
  const { deleteRecords } = useRecordActions("expense");
  const awaitWrite = useStorageWrite();
  const showToast = useToast();
  const [status, setStatus] = useState<"closed" | "confirming" | "deleting">("closed");

  async function undoImport(): Promise<void> {
    setStatus("deleting");
    const isDeleted = await awaitWrite(deleteRecords(expenseIds));
    setStatus("closed");
    if (!isDeleted) return;
    showToast({ message: t("undo.done") });
    onUndone?.();
  }

  return (
    <>
      <Button
        label={t(isCompact ? "common:undo" : "undo.action")}
        variant={isCompact ? "secondary" : "surface"}
        isCompact={isCompact}
        onPress={() => setStatus("confirming")}
      />
      <ConfirmSheet
        isOpen={status !== "closed"}
        title={t("undo.title")}
        message={t("undo.message", getCountValues(expenseIds.length))}
        confirmLabel={t("undo.confirm")}
        isBusy={status === "deleting"}
        onConfirm={undoImport}
        onClose={() => setStatus("closed")}
      />
    </>
  );
}
