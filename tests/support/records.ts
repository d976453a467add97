import { randomUUID } from "node:crypto";
import { EXPENSE_DEFAULTS, type Expense } from "../../client/lib/domain/expense";
import type { Reminder } from "../../client/lib/domain/reminder";

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  return {
    ...EXPENSE_DEFAULTS,
    id: randomUUID(),
    vehicleId: randomUUID(),
    category: "fuel",
    date: "2020-01-10",
    amount: 400_000,
    ...fields,
  };
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    vehicleId: null,
    type: "registration",
    title: "Vehicle tax (STNK)",
    dueDate: "2030-01-17",
    noticeDays: [30, 7, 1],
    repeatMonths: 12,
    anchorDay: 17,
    policyId: null,
    ...fields,
  };
}
