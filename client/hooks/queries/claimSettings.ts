import { useQuery } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import { readData } from "@/lib/api/client";

/** How many days after an incident a report is on time. Undefined until it has loaded once. */
export function useNoticeDayCount(): number | undefined {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ["claimSettings"],
    queryFn: () => readData(api.GET("/claim-settings")),
    staleTime: Infinity,
  });
  return data?.noticeDayCount;
}
