const PLATE_PATTERN = /^([A-Z]{1,2})([1-9]\d{0,3})([A-Z]{0,3})$/;

/** Returns an Indonesian plate as `B 1234 ABC`, or null if `text` is not one. */
export function normalizePlate(text: string): string | null {
  const match = PLATE_PATTERN.exec(text.toUpperCase().replace(/[\s\p{Dash}._/]/gu, ""));
  return match ? match.slice(1).join(" ").trim() : null;
}
