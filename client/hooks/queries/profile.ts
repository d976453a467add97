import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";

export const PROFILE_QUERY_KEY = ["profile"];

export function useProfile() {
  const { api } = useAccount();
  return useQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => readData(api.GET("/me")) });
}
