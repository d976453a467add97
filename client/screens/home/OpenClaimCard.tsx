export function OpenClaimCard(): null {
  return null;
}
