import { useUnsentClaims } from "./useClaimDrafts";

/** Counts the drafts and unsent reports that exist only on this phone. */
export function useUnsentClaimCount(): number {
  return useUnsentClaims().length;
}
