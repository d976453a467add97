import type { expenses as en } from "../en/expenses";

export const expenses: typeof en = {};
