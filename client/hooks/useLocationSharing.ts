import { createContext, use } from "react";
import { useStore } from "zustand";
import type { LocationSharing, SharingState } from "@/lib/sharing/locationSharing";

export const LocationSharingContext = createContext<LocationSharing | null>(null);

export function useLocationSharing(): LocationSharing & SharingState {
  const sharing = use(LocationSharingContext);
  if (!sharing) throw new Error("useLocationSharing requires a LocationSharingContext provider");
  return { ...sharing, ...useStore(sharing.store) };
}

/** The end of the user's sharing in a group, or null while it is off. This phone's state overrides the server's. */
export function useShareUntil(groupId: string, serverShareUntil: string | null): string | null {
  const session = useLocationSharing().sessions.find((candidate) => candidate.groupId === groupId);
  if (session?.status === "active") return session.shareUntil;
  return session?.shareUntil === serverShareUntil ? null : serverShareUntil;
}
