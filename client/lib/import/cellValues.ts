import type { ExpenseCategory } from "@/lib/domain/expense";

const TRUE_WORDS = /^(1([.,]0)?|true|yes|y|x|✓|ya|iya|benar|full|penuh)$/i;
const FALSE_WORDS = /^(0([.,]0)?|false|no|n|-|tidak|t|salah|partial|sebagian|)$/i;

// The first match wins: "Oil filter" is a part and "Oil change" is a service.
const CATEGORY_KEYWORDS: [ExpenseCategory, RegExp][] = [
  ["other", /^(other|lainnya|lain-lain)$|\b(insurance|asuransi|tax|pajak|parking|parkir|tolls?|tol)\b/i],
  ["wash", /\b((car)?wash(ing)?|cuci|pencucian|detailing)\b/i],
  [
    "parts",
    /\b((spare)?parts?|suku cadang|onderdil|filters?|t[iy]res?|ban|battery|aki|wipers?|accessories|aksesori?s?)\b/i,
  ],
  ["service", /\b(services?|servis|maintenance|perawatan|repairs?|perbaikan|bengkel|oil|oli|tuning|tune[- ]?up)\b/i],
  ["fuel", /\b(fuel|gas|gasoline|petrol|diesel|bbm|bensin|bahan bakar|(bio)?solar|pertalite|pertamax|dex(lite)?)\b/i],
];

/** Returns null for text that is neither a yes nor a no. An empty cell is a no. */
export function parseFlag(text: string): boolean | null {
  if (TRUE_WORDS.test(text)) return true;
  return FALSE_WORDS.test(text) ? false : null;
}

export function classifyCategory(label: string): ExpenseCategory | null {
  return CATEGORY_KEYWORDS.find(([, keywords]) => keywords.test(label))?.[0] ?? null;
}

/** For a cost outside an app's fuel log, which must not count as a fill-up. */
export function classifyCost(label: string, fallback: ExpenseCategory): ExpenseCategory {
  const category = classifyCategory(label);
  return category === null || category === "fuel" ? fallback : category;
}

export function joinNoteParts(parts: (string | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(" · ");
}

/** Several apps write 0 for an unknown odometer reading or an unused fuel. */
export function omitZero(text = ""): string {
  return /^0([.,]0*)?$/.test(text) ? "" : text;
}

export function omitPlaceholder(text = ""): string {
  return /^([-–—]|n\/a)$/i.test(text) ? "" : text;
}
