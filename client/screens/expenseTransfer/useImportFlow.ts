import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useAdapters } from "@/hooks/useServices";
import { useStorageWrite } from "@/screens/expenses/useStorageWrite";
import { useRecordActions } from "@/hooks/useSyncedRecords";
import type { Documents } from "@/lib/adapters/types";
import { DEFAULT_CURRENCY, type Expense } from "@/lib/domain/expense";
import { playSuccessHaptic } from "@/lib/haptics";
import {
  MAX_FILE_BYTES,
  parseExpenseCsv,
  type AmbiguousFile,
  type ParsedFile,
  type RefusedFile,
} from "@/lib/import/parseExpenseCsv";
import type { VehicleExpense } from "@/lib/import/planImport";
import type { ImportAnswers } from "@/lib/import/types";

export interface PreviewStep {
  name: "preview";
  fileName: string;
  text: string;
  file: AmbiguousFile | ParsedFile;
  answers: ImportAnswers;
  currency: string;
  /** The driver's changes to the preselected vehicles. Null leaves a vehicle's rows out. */
  chosenVehicleIdByName: ReadonlyMap<string, string | null>;
}

export interface RefusedStep {
  name: "refused";
  reason: RefusedFile["reason"] | "unreadable";
  line?: number;
}

export type ImportStep =
  | { name: "start" }
  | { name: "reading" }
  | RefusedStep
  | PreviewStep
  | { name: "saving"; savedCount: number; totalCount: number }
  | { name: "done"; expenseIds: string[] };

export interface ImportFlow {
  step: ImportStep;
  setStep(step: ImportStep): void;
  chooseFile(): Promise<void>;
  saveExpenses(expenses: VehicleExpense[]): Promise<void>;
}

/** Parses the file with `answers`, and keeps the driver's other choices. */
export function buildPreviewStep(choices: Omit<PreviewStep, "name" | "file">): PreviewStep | RefusedStep {
  const file = parseExpenseCsv(choices.text, choices.answers);
  if (file.status === "refused") return { name: "refused", reason: file.reason, line: file.line };
  return { ...choices, name: "preview", file };
}

/** Returns null if the driver cancelled. */
async function readPickedFile(documents: Documents): Promise<PreviewStep | RefusedStep | null> {
  const document = await documents.pickDocument();
  if (!document) return null;
  if (document.sizeBytes > MAX_FILE_BYTES) return { name: "refused", reason: "tooLarge" };
  return buildPreviewStep({
    fileName: document.name,
    text: await document.readText(),
    answers: {},
    currency: DEFAULT_CURRENCY,
    chosenVehicleIdByName: new Map(),
  });
}

function createRecords(expenses: VehicleExpense[]): Expense[] {
  const importId = randomUUID();
  const startedAt = Date.now();
  // Successive entry times keep the file's order within a day.
  return expenses.map((expense, index) => ({
    ...expense,
    id: randomUUID(),
    importId,
    enteredAt: startedAt + index,
    receiptPhotoId: null,
  }));
}

export function useImportFlow(): ImportFlow {
  const { documents } = useAdapters();
  const { saveRecords } = useRecordActions("expense");
  const awaitWrite = useStorageWrite();
  const [step, setStep] = useState<ImportStep>({ name: "start" });

  async function chooseFile(): Promise<void> {
    setStep({ name: "reading" });
    const nextStep = await readPickedFile(documents).catch((): RefusedStep => ({
      name: "refused",
      reason: "unreadable",
    }));
    setStep(nextStep ?? step);
  }

  async function saveExpenses(expenses: VehicleExpense[]): Promise<void> {
    const showProgress = (savedCount: number): void =>
      setStep({ name: "saving", savedCount, totalCount: expenses.length });
    showProgress(0);
    const records = createRecords(expenses);
    // After a failure, the preview lists the saved rows as duplicates and offers the rest.
    if (!(await awaitWrite(saveRecords(records, showProgress)))) return setStep(step);
    playSuccessHaptic();
    setStep({ name: "done", expenseIds: records.map(({ id }) => id) });
  }

  return { step, setStep, chooseFile, saveExpenses };
}
