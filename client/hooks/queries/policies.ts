import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

export type Policy = Schemas["Policy"];

const POLICIES_QUERY_KEY = ["policies"];

export function usePolicies() {
  const { api } = useAccount();
  return useQuery({ queryKey: POLICIES_QUERY_KEY, queryFn: () => readData(api.GET("/policies")) });
}

export function useLinkPolicy() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { policyNumber: string; plate: string }) => readData(api.POST("/policy-links", { body })),
    meta: { isErrorHandled: true },
    onSuccess(policy) {
      queryClient.setQueryData<Policy[]>(POLICIES_QUERY_KEY, (policies = []) => [
        ...policies.filter(({ id }) => id !== policy.id),
        policy,
      ]);
      void queryClient.invalidateQueries({ queryKey: POLICIES_QUERY_KEY });
    },
  });
}
