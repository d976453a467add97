import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccount } from "@/hooks/useServices";
import type { LocalPhoto } from "@/lib/adapters/types";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

export type ClaimSummary = Schemas["ClaimSummary"];
export type ClaimDetail = Schemas["ClaimDetail"];
export type ClaimDocument = Schemas["ClaimDocument"];
export type ClaimMessage = Schemas["ClaimMessage"];

export const CLAIMS_QUERY_KEY = ["claims"];

const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};

function useInvalidateClaims(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: CLAIMS_QUERY_KEY });
}

/** The data is the loaded claims, newest first. */
export function useClaims() {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...CLAIMS_QUERY_KEY, "list"],
    queryFn: ({ pageParam: cursor }) => readData(api.GET("/claims", { params: { query: { cursor } } })),
    ...PAGING_OPTIONS,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useClaim(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...CLAIMS_QUERY_KEY, "detail", id],
    queryFn: () => readData(api.GET("/claims/{id}", { params: { path: { id } } })),
    // A tapped notification can open the claim before the socket has reconnected and invalidated it.
    staleTime: 0,
  });
}

export function useSubmitClaimDocument(id: string, documentId: string) {
  const { api, photos } = useAccount();
  return useMutation({
    async mutationFn({ photo, onProgress }: { photo: LocalPhoto; onProgress(fraction: number): void }) {
      await photos.uploadPhoto(photo, onProgress);
      const request = { params: { path: { id, documentId } }, body: { photoId: photo.id } };
      await readData(api.PUT("/claims/{id}/documents/{documentId}", request));
    },
    meta: { isErrorHandled: true },
    onSuccess: useInvalidateClaims(),
  });
}

/** The data is the loaded messages, newest first. */
export function useClaimMessages(id: string) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...CLAIMS_QUERY_KEY, "messages", id],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET("/claims/{id}/messages", { params: { path: { id }, query: { cursor } } })),
    ...PAGING_OPTIONS,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
  });
}

export function useSendClaimMessage(id: string) {
  const { api } = useAccount();
  const invalidateClaims = useInvalidateClaims();
  return useMutation({
    mutationFn: (body: Pick<ClaimMessage, "id" | "body">) =>
      readData(api.POST("/claims/{id}/messages", { params: { path: { id } }, body })),
    // After a lost response, the thread shows whether the message arrived. Offline, that refetch does not settle.
    onSettled: () => void invalidateClaims(),
  });
}

export function useMarkClaimMessagesRead(id: string) {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (lastMessageId: string) =>
      readData(api.PUT("/claims/{id}/read-mark", { params: { path: { id } }, body: { lastMessageId } })),
    // After a failure the messages stay unread until the next visit.
    meta: { isErrorHandled: true },
    onSuccess: useInvalidateClaims(),
  });
}
