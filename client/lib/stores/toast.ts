import { createStore, type StoreApi } from "zustand";

export interface Toast {
  title?: string;
  message: string;
  isError?: boolean;
  actions?: { label: string; onPress(): void }[];
}

export interface ToastState {
  toast: Toast | null;
  /** The mounted hosts. The last one shows the toast, because a sheet covers the app's own host. */
  hostIds: string[];
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null, hostIds: [] }));
}
