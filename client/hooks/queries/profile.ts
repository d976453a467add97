import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

export type Profile = Schemas["Profile"];

const PROFILE_QUERY_KEY = ["profile"];

export function useProfile() {
  const { api } = useAccount();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => readData(api.GET("/me")) });
}

export function useUpdateProfile(meta?: { isErrorHandled: true }) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas["ProfileChanges"]) => readData(api.PATCH("/me", { body })),
    // Each response holds the whole profile, so changes are sent one at a time.
    scope: { id: "profile" },
    meta,
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    },
  });
}

export function useChangePassword() {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (body: { password: string; newPassword: string }) => api.PUT("/me/password", { body }),
  });
}
