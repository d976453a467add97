import { useTranslation } from "react-i18next";
import { DEFAULT_CURRENCY } from "@/lib/domain/expense";
import { useFormat } from "./useFormat";

export const UNKNOWN_VALUE = "—";

interface ExpenseFormatter {
  formatKm(kilometers: number): string;
  formatLiters(liters: number): string;
  formatEconomy(kmPerLiter: number | null): string;
  /** A price per liter or kilometer. Rupiah have no cents in use. */
  formatUnitPrice(price: number, currency: string): string;
  /** Such as `Rp860k`. Hermes has no compact notation on iOS. */
  formatCompactMoney(amount: number, currency: string): string;
  /** Takes `YYYY-MM`. */
  formatMonth(month: string, style?: "month" | "shortMonth"): string;
}

export function useExpenseFormat(): ExpenseFormatter {
  const { t } = useTranslation("expenses");
  const { formatNumber, formatMoney, formatDate } = useFormat();
  return {
    formatKm: (kilometers) => t("units.km", { value: formatNumber(kilometers) }),
    formatLiters: (liters) => t("units.liters", { value: formatNumber(liters, 3) }),
    formatEconomy: (kmPerLiter) =>
      kmPerLiter === null ? UNKNOWN_VALUE : t("units.kmPerLiter", { value: formatNumber(kmPerLiter, 1, 1) }),
    formatUnitPrice: (price, currency) =>
      formatMoney(currency === DEFAULT_CURRENCY ? Math.round(price) : price, currency),
    formatCompactMoney(amount, currency) {
      if (currency !== DEFAULT_CURRENCY || amount < 1000) return formatMoney(amount, currency);
      const thousands = Math.round(amount / 1000);
      return thousands < 1000
        ? t("units.thousand", { value: formatMoney(thousands) })
        : t("units.million", { value: formatMoney(Math.round(thousands / 10) / 100) });
    },
    formatMonth: (month, style = "month") => formatDate(`${month}-01`, style),
  };
}
