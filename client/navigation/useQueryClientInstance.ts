import type { QueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/hooks/useServices";
import { ApiError } from "@/lib/api/errors";
import { createQueryClient } from "@/lib/api/queryClient";
import { translateErrorCode } from "@/lib/i18n";

function getToastCode(error: Error): string {
  if (!(error instanceof ApiError)) return "internal_error";
  // The form shows the details under its fields.
  return error.fieldErrors.length > 0 && error.code !== "photo_missing" ? "validation_failed" : error.code;
}

/** Creates a cache that lives as long as the calling component, and reports errors in a toast. */
export function useQueryClientInstance(): QueryClient {
  const { i18n, toastStore } = useServices();
  const [queryClient] = useState(() =>
    createQueryClient((error) =>
      toastStore.setState({ toast: { message: translateErrorCode(i18n, getToastCode(error)), isError: true } }),
    ),
  );
  return queryClient;
}
