import type { RouteTable } from "@/navigation/types";
import { ExpenseFormScreen } from "./ExpenseFormScreen";
import { RefusedRecordsScreen } from "./RefusedRecordsScreen";

export type ExpensesRouteParams = {
  ExpenseForm: { expenseId: string } | undefined;
  RefusedRecords: undefined;
};

export const expensesRoutes: RouteTable<ExpensesRouteParams> = {
  ExpenseForm: { component: ExpenseFormScreen },
  RefusedRecords: { component: RefusedRecordsScreen },
};
