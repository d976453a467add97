import { useFormat } from "@/hooks/useFormat";
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from "@/lib/import/parseExpenseCsv";

interface TransferText {
  /** Interpolation values for a text about the size limit. */
  limitValues: { megabytes: number; rowCount: string };
  /** Interpolation values: `count` selects the plural form, and `countText` is shown. */
  getCountValues(count: number): { count: number; countText: string };
  formatDateRange(expenses: readonly { date: string }[]): string;
}

export function useTransferText(): TransferText {
  const { formatDate, formatNumber } = useFormat();
  return {
    limitValues: { megabytes: MAX_FILE_MEGABYTES, rowCount: formatNumber(MAX_ROW_COUNT) },
    getCountValues: (count) => ({ count, countText: formatNumber(count) }),
    formatDateRange(expenses) {
      const dates = expenses.map(({ date }) => date).sort();
      const boundaryDates = new Set([...dates.slice(0, 1), ...dates.slice(-1)]);
      return [...boundaryDates].map((date) => formatDate(date)).join(" – ");
    },
  };
}
