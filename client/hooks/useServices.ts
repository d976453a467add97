import { createContext, use } from "react";
import { useStore } from "zustand";
import type { Adapters } from "@/lib/adapters/types";
import type { Services } from "@/lib/services";
import type { Account } from "@/lib/session/account";
import type { SessionState } from "@/lib/stores/session";

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}

export function useSession(): SessionState {
  return useStore(useServices().sessionStore);
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires a signed-in session");
  return account;
}
