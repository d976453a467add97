import type { RouteTable } from "@/navigation/types";

const Pending = (): null => null;

export type ExpenseTransferRouteParams = {
  ExpenseImport: undefined;
  ExpenseExport: undefined;
};

export const expenseTransferRoutes: RouteTable<ExpenseTransferRouteParams> = {
  ExpenseImport: { component: Pending },
  ExpenseExport: { component: Pending },
};
