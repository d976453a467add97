import { createContext, use, useState, type ReactElement, type ReactNode } from "react";
import { useCurrentMonth } from "@/hooks/useExpenseSummary";

type MonthState = [month: string | null, setMonth: (month: string | null) => void];

const SelectedMonthContext = createContext<MonthState | null>(null);

/** Sits above the navigator, so that the form can show the list the month of a saved expense. */
export function SelectedMonthProvider({ children }: { children: ReactNode }): ReactElement {
  return <SelectedMonthContext value={useState<string | null>(null)}>{children}</SelectedMonthContext>;
}

/** Months are `YYYY-MM`. A selection of the current month follows the calendar. */
export function useSelectedMonth(): { month: string; currentMonth: string; selectMonth(month: string): void } {
  const state = use(SelectedMonthContext);
  const currentMonth = useCurrentMonth();
  if (!state) throw new Error("useSelectedMonth requires a SelectedMonthProvider");
  const [month, setMonth] = state;
  return {
    month: month ?? currentMonth,
    currentMonth,
    selectMonth: (selection) => setMonth(selection === currentMonth ? null : selection),
  };
}
