import { useMutation } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";

export function useSendFeedback() {
  const { api } = useAccount();
  return useMutation({ mutationFn: (body: { subject: string; text: string }) => api.POST("/feedback", { body }) });
}
