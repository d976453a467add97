import type { RouteTable } from "@/navigation/types";
import { ExpenseExportScreen } from "./ExpenseExportScreen";
import { ExpenseImportScreen } from "./ExpenseImportScreen";

export type ExpenseTransferRouteParams = {
  ExpenseImport: undefined;
  ExpenseExport: undefined;
};

export const expenseTransferRoutes: RouteTable<ExpenseTransferRouteParams> = {
  ExpenseImport: { component: ExpenseImportScreen },
  ExpenseExport: { component: ExpenseExportScreen },
};
