export function ClaimDraftCard(): null {
  return null;
}
