import type { expenseTransfer as en } from "../en/expenseTransfer";

export const expenseTransfer: typeof en = {};
