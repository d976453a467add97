import type { Expense } from "@/lib/domain/expense";

export interface CompletedImport {
  importId: string;
  /** Milliseconds since the epoch. */
  importedAt: number;
  expenseIds: string[];
}

/** The imports that still have expenses, newest first. */
export function listImports(expenses: readonly Expense[]): CompletedImport[] {
  const importById = new Map<string, CompletedImport>();
  for (const { id, importId, enteredAt } of expenses) {
    if (!importId) continue;
    const completedImport = importById.get(importId) ?? { importId, importedAt: enteredAt ?? 0, expenseIds: [] };
    completedImport.expenseIds.push(id);
    importById.set(importId, completedImport);
  }
  return [...importById.values()].sort((left, right) => right.importedAt - left.importedAt);
}
