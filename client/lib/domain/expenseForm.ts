import { EXPENSE_DEFAULTS, MAX_EXPENSE_AMOUNT, MAX_LITERS, MAX_ODOMETER_KM, type Expense } from "./expense";
import { parseAmount, parseLiters, parseOdometer } from "./numberInput";

const MIN_AMOUNT = 0.01;
const MIN_LITERS = 0.001;

/** An expense while it is edited, with its numbers as typed. */
export interface ExpenseFormValues extends Omit<Expense, "amount" | "liters" | "odometerKm" | "fullTank" | "note"> {
  amount: string;
  liters: string;
  odometerKm: string;
  fullTank: boolean;
  note: string;
}

export function createFillUpValues(fields: Pick<Expense, "id" | "vehicleId" | "date">): ExpenseFormValues {
  const emptyTexts = { amount: "", liters: "", odometerKm: "", note: "" };
  return { ...EXPENSE_DEFAULTS, ...fields, ...emptyTexts, category: "fuel", fullTank: true };
}

export function convertToFormValues(expense: Expense, decimalSeparator: string): ExpenseFormValues {
  const convertNumber = (value: number | null): string => String(value ?? "").replace(".", decimalSeparator);
  return {
    ...expense,
    amount: convertNumber(expense.amount),
    liters: convertNumber(expense.liters || null),
    odometerKm: convertNumber(expense.odometerKm),
    fullTank: expense.fullTank ?? expense.category !== "fuel",
    note: expense.note ?? "",
  };
}

export function isValidAmount(text: string): boolean {
  const amount = parseAmount(text);
  return amount !== null && amount >= MIN_AMOUNT && amount <= MAX_EXPENSE_AMOUNT;
}

/** The field is optional. */
export function isValidLiters(text: string): boolean {
  const liters = parseLiters(text);
  return liters === null ? text.trim() === "" : liters >= MIN_LITERS && liters <= MAX_LITERS;
}

/** The field is optional. */
export function isValidOdometer(text: string): boolean {
  const odometerKm = parseOdometer(text);
  return odometerKm === null ? text.trim() === "" : odometerKm <= MAX_ODOMETER_KM;
}

/** Takes valid values. Rounds as the server does, and drops the fuel fields of other categories. */
export function convertToExpense(values: ExpenseFormValues, now: Date): Expense {
  const isFuel = values.category === "fuel";
  const liters = isFuel ? parseLiters(values.liters) : null;
  return {
    ...values,
    amount: Number(parseAmount(values.amount)?.toFixed(2)),
    odometerKm: parseOdometer(values.odometerKm),
    liters: liters && Number(liters.toFixed(3)),
    fullTank: isFuel ? values.fullTank : null,
    isPreviousFillMissed: isFuel && values.isPreviousFillMissed,
    isSecondFuel: isFuel && values.isSecondFuel,
    note: values.note.trim() || null,
    enteredAt: values.enteredAt ?? now.getTime(),
  };
}
