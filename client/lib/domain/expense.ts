export const EXPENSE_CATEGORIES = ["fuel", "service", "parts", "wash", "other"] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const DEFAULT_CURRENCY = "IDR";
export const MAX_EXPENSE_AMOUNT = 1_000_000_000;
export const MAX_ODOMETER_KM = 9_999_999;
export const MAX_LITERS = 2000;
export const MAX_NOTE_LENGTH = 1000;

export interface Expense {
  id: string;
  vehicleId: string;
  category: ExpenseCategory;
  /** `YYYY-MM-DD`. */
  date: string;
  amount: number;
  /** An ISO 4217 code. */
  currency: string;
  /** An integer. */
  odometerKm: number | null;
  liters: number | null;
  fullTank: boolean | null;
  isPreviousFillMissed: boolean;
  /** A fill of a bi-fuel vehicle's second tank. It counts toward costs, but not toward fuel economy. */
  isSecondFuel: boolean;
  note: string | null;
  receiptPhotoId: string | null;
  /** The UUID that all expenses of one import share. */
  importId: string | null;
  /** Milliseconds since the epoch. Orders the expenses of one day that have no odometer reading. */
  enteredAt: number | null;
}

export const EXPENSE_DEFAULTS = {
  currency: DEFAULT_CURRENCY,
  odometerKm: null,
  liters: null,
  fullTank: null,
  isPreviousFillMissed: false,
  isSecondFuel: false,
  note: null,
  receiptPhotoId: null,
  importId: null,
  enteredAt: null,
} satisfies Partial<Expense>;
