import { onlineManager, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount, useSession } from "@/hooks/useServices";
import { ApiError } from "@/lib/api/errors";

const DELETION_CHECK_QUERY_KEY = ["deletionCheck"];
const DELETION_CHECK_RETRY_INTERVAL_MS = 15_000;

export function useRequestDeletionCode() {
  const { api } = useAccount();
  return useMutation({ mutationFn: () => api.POST("/me/deletion-code") });
}

export function useDeleteAccount() {
  const { api, deletion } = useAccount();
  const { endSession } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body: { password: string } | { code: string }) {
      // A request that is never sent has a known outcome.
      if (!onlineManager.isOnline()) throw new ApiError(0, "network");
      await deletion.trackRequest(() => api.POST("/me/deletion", { body }));
    },
    onSuccess: () => endSession("account_deleted"),
    onError: () => void queryClient.invalidateQueries({ queryKey: DELETION_CHECK_QUERY_KEY }),
  });
}

/** Asks the server whether a deletion that got no response took place. A 401 then ends the session. */
export function useDeletionCheck(): void {
  const { api, deletion } = useAccount();
  useQuery({
    queryKey: DELETION_CHECK_QUERY_KEY,
    queryFn: async () => {
      await deletion.verifyOutcome(() => api.GET("/me"));
      return null;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => state.status === "error" && DELETION_CHECK_RETRY_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}
