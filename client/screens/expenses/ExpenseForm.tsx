import { useState, type ReactElement } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button, IconButton } from "@/components/Button";
import { DiscardGuard, useLeaveForm } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { ConfirmSheet } from "@/components/Sheet";
import { FormTextField } from "@/components/TextField";
import { useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useRecordActions, useRefusedRecords, useVehicleExpenses } from "@/hooks/useSyncedRecords";
import { useToast } from "@/hooks/useToast";
import { MAX_NOTE_LENGTH, type Expense } from "@/lib/domain/expense";
import { convertToExpense, type ExpenseFormValues } from "@/lib/domain/expenseForm";
import { getMonth } from "@/lib/domain/expenseSummary";
import { findHigherPreviousKm } from "@/lib/domain/odometer";
import { playSuccessHaptic } from "@/lib/haptics";
import { CategoryField } from "./CategoryField";
import { CurrencyField, ExpenseDateField, FillSwitches, VehicleField } from "./DetailFields";
import { AmountField, LitersField, OdometerField } from "./NumberFields";
import { ReceiptField } from "./ReceiptField";
import { useSelectedMonth } from "./SelectedMonth";
import { useReceiptPicker } from "./useReceiptPicker";
import { useStorageFailureToast } from "./useStorageFailureToast";

interface ExpenseFormProps {
  initialValues: ExpenseFormValues;
  /** Undefined for a new expense. */
  savedExpense?: Expense;
}

export function ExpenseForm({ initialValues, savedExpense }: ExpenseFormProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const { formatKm } = useExpenseFormat();
  const showToast = useToast();
  const showStorageFailure = useStorageFailureToast();
  const leaveForm = useLeaveForm();
  const { selectMonth } = useSelectedMonth();
  const { saveRecords, deleteRecords } = useRecordActions("expense");
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const [id, category, vehicleId] = useWatch({ control, name: ["id", "category", "vehicleId"] });
  const vehicleExpenses = useVehicleExpenses(vehicleId);
  const refusal = useRefusedRecords().find(({ record }) => record.id === id)?.refusal;
  const pickReceipt = useReceiptPicker(form, savedExpense?.id);
  const [lowReading, setLowReading] = useState<{ expense: Expense; previousKm: number } | null>(null);

  function saveExpense(expense: Expense): Promise<void> {
    setLowReading(null);
    return saveRecords([expense]).then(() => {
      playSuccessHaptic();
      selectMonth(getMonth(expense.date));
      showToast({ message: t("form.saved") });
      leaveForm();
    }, showStorageFailure);
  }

  async function submitValues(values: ExpenseFormValues): Promise<void> {
    const expense = convertToExpense(values, new Date());
    const previousKm = findHigherPreviousKm(expense, vehicleExpenses);
    if (previousKm === null) await saveExpense(expense);
    else setLowReading({ expense, previousKm });
  }

  function deleteExpense(expense: Expense): Promise<void> {
    return deleteRecords([expense.id]).then(() => {
      const undoAction = { label: t("common:undo"), onPress: () => saveRecords([expense]).catch(showStorageFailure) };
      showToast({ message: t("form.deleted"), actions: [undoAction] });
      leaveForm();
    }, showStorageFailure);
  }

  return (
    <Screen
      title={t(savedExpense ? "form.editTitle" : "add")}
      headerRight={
        savedExpense && (
          <IconButton label={t("form.delete")} icon="trash-2" onPress={() => deleteExpense(savedExpense)} />
        )
      }
      gap="lg"
      footer={<Button label={t("common:save")} isBusy={isSubmitting} onPress={form.handleSubmit(submitValues)} />}
    >
      {refusal && <Banner tone="danger" icon="alert-circle" message={t(`refused.reasons.${refusal.code}`)} />}
      <CategoryField control={control} />
      <AmountField control={control} isFocusedAtStart={!savedExpense} />
      {category === "fuel" && <LitersField control={control} />}
      <OdometerField control={control} isNew={!savedExpense} />
      {category === "fuel" && <FillSwitches control={control} />}
      <ExpenseDateField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t("form.note")}
        isOptional
        multiline
        placeholder={t("form.notePlaceholder")}
        maxLength={MAX_NOTE_LENGTH}
        style={{ minHeight: 0 }}
      />
      <ReceiptField control={control} onPick={pickReceipt} />
      <VehicleField control={control} />
      <CurrencyField control={control} />
      {lowReading && (
        <ConfirmSheet
          isOpen
          isDestructive={false}
          title={t("form.lowerTitle")}
          message={t("form.lowerMessage", {
            reading: formatKm(lowReading.expense.odometerKm ?? 0),
            previous: formatKm(lowReading.previousKm),
          })}
          confirmLabel={t("form.saveAnyway")}
          cancelLabel={t("form.correctReading")}
          onConfirm={() => saveExpense(lowReading.expense)}
          onClose={() => setLowReading(null)}
        />
      )}
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
