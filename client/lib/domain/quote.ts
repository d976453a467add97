import type { Schemas } from "@/lib/api/types";
import { parseAmount } from "./numberInput";

export const MIN_SUM_INSURED = 10_000_000;
export const MAX_SUM_INSURED = 50_000_000_000;

export type QuoteStage = Schemas["Quote"]["state"] | "contact_requested" | "declined";

/** Combines the state with the driver's response. */
export function getQuoteStage({
  state,
  driverResponse,
}: Pick<Schemas["Quote"], "state" | "driverResponse">): QuoteStage {
  if (driverResponse === "no_thanks") return "declined";
  return state === "offered" && driverResponse === "contact_me" ? "contact_requested" : state;
}

/** Returns whole rupiah, or null unless `text` is an amount that can be quoted. */
export function parseSumInsured(text: string): number | null {
  const amount = parseAmount(text);
  return amount !== null && amount >= MIN_SUM_INSURED && amount <= MAX_SUM_INSURED ? Math.round(amount) : null;
}
