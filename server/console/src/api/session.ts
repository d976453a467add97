import { useMutation, useQuery } from "@tanstack/react-query";
import { api, readData, type Schemas } from "./client";
import { clearSession, isUnauthenticated, SESSION_QUERY_KEY } from "./queryClient";

async function fetchSession(): Promise<Schemas["StaffProfile"] | null> {
  try {
    return await readData(api.GET("/staff/session"));
  } catch (error) {
    if (isUnauthenticated(error)) return null;
    throw error;
  }
}

/** The data is null while nobody is signed in. */
export function useSession() {
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSession });
}

export function useSignIn() {
  return useMutation({
    mutationFn: (body: { email: string; password: string }) => readData(api.POST("/staff/session", { body })),
  });
}

export function useSignOut() {
  return useMutation({ mutationFn: () => readData(api.DELETE("/staff/session")), onSuccess: clearSession });
}
