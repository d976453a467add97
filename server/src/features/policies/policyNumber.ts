const POLICY_NUMBER_PATTERN = /^[A-Z0-9][A-Z0-9 ./_-]{2,39}$/;

/** Returns the number in upper case, or null if `text` is not a policy number. */
export function normalizePolicyNumber(text: string): string | null {
  const policyNumber = text
    .toUpperCase()
    .replace(/\p{Dash}/gu, "-")
    .replace(/\s+/g, " ");
  return POLICY_NUMBER_PATTERN.test(policyNumber) ? policyNumber : null;
}
