import { formatDistanceStrict } from "date-fns";

const IANA_ZONES = { WIB: "Asia/Jakarta", WITA: "Asia/Makassar", WIT: "Asia/Jayapura" } as const;

export type TimeZone = keyof typeof IANA_ZONES;

export function formatMoney(amount: number): string {
  return `Rp${amount.toLocaleString("en-US")}`;
}

/** Reads whole rupiah as people type it: `150000`, `150.000`, `Rp 150,000,-` or `150.000,00`. Returns NaN otherwise. */
export function parseMoney(text: string): number {
  const digits = /^(?:Rp\.?)?\s*(\d+|\d{1,3}(?:[., ]\d{3})+)(?:[.,](?:-|00?))?$/i.exec(text.trim())?.[1];
  return digits ? Number(digits.replace(/\D/g, "")) : NaN;
}

/** Formats a `YYYY-MM-DD` calendar date. */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString("en-GB", { dateStyle: "medium", timeZone: "UTC" });
}

export function formatTime(instant: string, zone: TimeZone = "WIB"): string {
  return `${new Date(instant).toLocaleTimeString("en-GB", { timeStyle: "short", timeZone: IANA_ZONES[zone] })} ${zone}`;
}

export function formatDateTime(instant: string, zone: TimeZone = "WIB"): string {
  const date = new Date(instant).toLocaleDateString("en-GB", { dateStyle: "medium", timeZone: IANA_ZONES[zone] });
  return `${date}, ${formatTime(instant, zone)}`;
}

export function formatAge(instant: string): string {
  return formatDistanceStrict(instant, new Date());
}
