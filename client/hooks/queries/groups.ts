import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useServerNow } from "@/hooks/useServerNow";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { eraseExpiredPositions, isShareExpired } from "@/lib/domain/friendPositions";

export type Group = Schemas["Group"];
export type GroupMember = Schemas["GroupMember"];
export type GroupSummary = Schemas["GroupSummary"];

export const GROUPS_QUERY_KEY = ["groups"];
const getGroupQueryKey = (id: string): string[] => [...GROUPS_QUERY_KEY, id];

const POLL_INTERVAL_MS = 15_000;
// Positions leave memory soon after their screen closes.
const GROUP_CACHE_TIME_MS = 5000;

export function useGroups() {
  const { api } = useAccount();
  return useQuery({ queryKey: GROUPS_QUERY_KEY, queryFn: () => readData(api.GET("/groups")) });
}

/** `group` is null once the user is no longer a member, and never holds an expired position. */
export function useGroup(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getGroupQueryKey(id),
    queryFn: () =>
      readData(api.GET("/groups/{id}", { params: { path: { id } } })).catch((error: unknown) => {
        if (!hasErrorCode(error, "not_found")) throw error;
        void queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY, exact: true });
        return null;
      }),
    refetchInterval: ({ state }) => state.data !== null && POLL_INTERVAL_MS,
    gcTime: GROUP_CACHE_TIME_MS,
    meta: { isPersisted: false },
  });
  const { data, dataUpdatedAt } = query;
  const now = useServerNow(data?.serverTime, dataUpdatedAt);
  const group = useMemo(() => {
    const hasExpiredPosition = data?.members.some((member) => isShareExpired(member, now));
    return data && hasExpiredPosition ? { ...data, members: eraseExpiredPositions(data.members, now) } : data;
  }, [data, now]);

  // Offline, no refetch replaces the cached positions.
  useEffect(() => {
    if (group !== data) queryClient.setQueryData(getGroupQueryKey(id), group, { updatedAt: dataUpdatedAt });
  }, [queryClient, id, group, data, dataUpdatedAt]);

  return { query, group, now };
}

function useEnterGroup(mutationFn: (text: string) => Promise<Group>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (group) => void queryClient.setQueryData(getGroupQueryKey(group.id), group),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY, exact: true }),
  });
}

export function useCreateGroup() {
  const { api } = useAccount();
  return useEnterGroup((name) => readData(api.POST("/groups", { body: { name } })));
}

export function useJoinGroup() {
  const { api } = useAccount();
  return useEnterGroup((code) => readData(api.POST("/groups/join", { body: { code } })));
}

export function useRenewInviteCode(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.POST("/groups/{id}/invite-code", { params: { path: { id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY }),
  });
}

export function useRemoveMember(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => api.DELETE("/groups/{id}/members/{userId}", { params: { path: { id, userId } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: GROUPS_QUERY_KEY }),
  });
}

export function useLeaveGroup(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE("/groups/{id}/membership", { params: { path: { id } } }),
    onSuccess: () =>
      void queryClient.setQueryData<GroupSummary[]>(GROUPS_QUERY_KEY, (groups) =>
        groups?.filter((group) => group.id !== id),
      ),
  });
}
