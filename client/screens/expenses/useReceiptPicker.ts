import { useEffect, useEffectEvent } from "react";
import type { UseFormReturn } from "react-hook-form";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useAccount } from "@/hooks/useServices";
import { useSyncEngine } from "@/hooks/useSyncedRecords";
import type { LocalPhoto, PhotoSource } from "@/lib/adapters/types";
import type { ExpenseFormValues } from "@/lib/domain/expenseForm";
import { useStorageFailureToast } from "./useStorageFailureToast";

/**
 * Returns a function that adds a receipt to the form. Android can end the app while the picker is open,
 * so the form is stored for that time, and restored with the photo when it next opens.
 */
export function useReceiptPicker(
  form: UseFormReturn<ExpenseFormValues>,
  expenseId: string | undefined,
): (source: PhotoSource) => void {
  const { storage } = useAccount();
  const engine = useSyncEngine();
  const { pickPhotos, recoverPendingPhotos } = usePhotoPicker();
  const showStorageFailure = useStorageFailureToast();
  const draftKey = `expenseDraft/${expenseId ?? "new"}`;

  async function attachReceipt([photo]: LocalPhoto[]): Promise<void> {
    await storage.removeItem(draftKey);
    if (!photo) return;
    await engine.addReceiptFile(photo.id, photo.fileName);
    form.setValue("receiptPhotoId", photo.id, { shouldDirty: true });
  }

  async function pickReceipt(source: PhotoSource): Promise<void> {
    await storage.setItem(draftKey, JSON.stringify(form.getValues()));
    await attachReceipt(await pickPhotos(source, 1));
  }

  async function restoreDraft(): Promise<void> {
    const draftText = await storage.getItem(draftKey);
    if (!draftText) return;
    form.reset(JSON.parse(draftText), { keepDefaultValues: true });
    await attachReceipt(await recoverPendingPhotos());
  }

  const onMount = useEffectEvent(() => void restoreDraft().catch(showStorageFailure));
  useEffect(() => onMount(), []);

  return (source) => void pickReceipt(source).catch(showStorageFailure);
}
