import { useCallback } from "react";
import type { Toast } from "@/lib/stores/toast";
import { useServices } from "./useServices";

export function useToast(): (toast: Toast) => void {
  const { toastStore } = useServices();
  return useCallback((toast) => toastStore.setState({ toast }), [toastStore]);
}
