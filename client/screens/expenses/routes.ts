import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type ExpensesRouteParams = {
  ExpenseForm: { expenseId: string } | undefined;
  RefusedRecords: undefined;
};

export const expensesRoutes: RouteTable<ExpensesRouteParams> = {
  ExpenseForm: { component: Pending },
  RefusedRecords: { component: Pending },
};
