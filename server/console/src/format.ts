import { formatDistanceStrict } from "date-fns";
import { parsePhoneNumberFromString } from "libphonenumber-js";

const IANA_ZONES = { WIB: "Asia/Jakarta", WITA: "Asia/Makassar", WIT: "Asia/Jayapura" } as const;

export type TimeZone = keyof typeof IANA_ZONES;

// Decimals count only after grouped thousands and with the other mark, so `150.00` and `150.000.00` are refused as typos.
const MONEY_PATTERN =
  /^(?:Rp\.?|IDR)?\s*(?<whole>\d+|[1-9]\d{0,2}(?<separator>[., ])\d{3}(?:\k<separator>\d{3})*)(?:[.,]-|(?!\k<separator>)[.,](?<fraction>\d\d))?$/i;

export function formatAmount(amount: number): string {
  return amount.toLocaleString("en-US", { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2 });
}

export function formatMoney(amount: number): string {
  return `Rp${formatAmount(amount)}`;
}

/** Reads rupiah as people type it: `150000`, `150.000`, `Rp 150,000,-` or `150.000,00`. Returns NaN otherwise. */
export function parseMoney(text: string): number {
  const { whole, fraction = "0" } = MONEY_PATTERN.exec(text.trim())?.groups ?? {};
  return whole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : NaN;
}

/** Formats an E.164 number as it is dialed from Indonesia. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === "ID" ? phoneNumber.formatNational() : phoneNumber.formatInternational();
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
