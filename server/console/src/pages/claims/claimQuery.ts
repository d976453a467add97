import { queryOptions } from "@tanstack/react-query";
import { api, readData } from "../../api/client";

export const REFRESH_INTERVAL_MS = 10_000;

export function buildClaimQuery(id: string) {
  return queryOptions({
    queryKey: ["claim", id],
    queryFn: () => readData(api.GET("/staff/claims/{id}", { params: { path: { id } } })),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
