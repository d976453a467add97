import type { KeyValueStorage } from "@/lib/adapters/types";
import { ApiError } from "@/lib/api/errors";

const UNCONFIRMED_DELETION_KEY = "unconfirmedDeletion";

/**
 * Deleting an account revokes its token, so after a lost response a 401 is the only sign of success.
 * A stored marker records such a request until the server shows that the account still exists.
 */
export interface AccountDeletion {
  trackRequest(sendRequest: () => Promise<unknown>): Promise<void>;
  /** Waits for a request in flight, whose response can settle the question. */
  isUnconfirmed(): Promise<boolean>;
  /** Removes the marker if `sendAuthenticatedRequest` succeeds. Without a marker it sends nothing. */
  verifyOutcome(sendAuthenticatedRequest: () => Promise<unknown>): Promise<void>;
}

export function createAccountDeletion(storage: KeyValueStorage): AccountDeletion {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Operations run in order, so that an earlier check cannot remove the marker of a later request. */
  function queueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  const hasMarker = async (): Promise<boolean> => (await storage.getItem(UNCONFIRMED_DELETION_KEY)) !== null;

  return {
    trackRequest: (sendRequest) =>
      queueOperation(async () => {
        const isRetry = await hasMarker();
        await storage.setItem(UNCONFIRMED_DELETION_KEY, "true");
        try {
          await sendRequest();
        } catch (error) {
          const isRefused = error instanceof ApiError && error.status >= 400 && error.status < 500;
          const isDeletedByEarlierRequest = isRefused && isRetry && error.status === 401;
          if (isRefused && !isDeletedByEarlierRequest) await storage.removeItem(UNCONFIRMED_DELETION_KEY);
          throw error;
        }
      }),
    isUnconfirmed: () => queueOperation(hasMarker).catch(() => false),
    verifyOutcome: (sendAuthenticatedRequest) =>
      queueOperation(async () => {
        if (!(await hasMarker())) return;
        await sendAuthenticatedRequest();
        await storage.removeItem(UNCONFIRMED_DELETION_KEY);
      }),
  };
}
