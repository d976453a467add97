import { useMutation } from "@tanstack/react-query";
import { useLanguage } from "@/hooks/useFormat";
import { useAccount, useServices, useSession } from "@/hooks/useServices";
import { readData, type ApiClient } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { playSuccessHaptic } from "@/lib/haptics";

export type CodePurpose = "sign_in" | "sign_up" | "password_reset";

interface CodeCredentials {
  email: string;
  code: string;
}

export function useRequestCode(purpose: CodePurpose) {
  const { publicApi } = useServices();
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => publicApi.POST("/auth/codes", { body: { email, purpose, language } }),
  });
}

/** A mutation that starts the session which `sendRequest` returns. */
function useSessionMutation<Body>(
  sendRequest: (api: ApiClient, body: Body) => Promise<{ data?: Schemas["Session"] }>,
  meta?: { isErrorHandled: true },
) {
  const { publicApi } = useServices();
  const { startSession } = useSession();
  return useMutation({
    async mutationFn(body: Body) {
      const { accessToken, profile } = await readData(sendRequest(publicApi, body));
      await startSession({ userId: profile.id, accessToken });
    },
    meta,
    onSuccess: playSuccessHaptic,
  });
}

export function useSignInByPassword() {
  return useSessionMutation((api, body: { email: string; password: string }) => api.POST("/auth/sign-in", { body }), {
    isErrorHandled: true,
  });
}

export function useSignInByCode() {
  return useSessionMutation((api, body: CodeCredentials) => api.POST("/auth/code-sign-in", { body }));
}

export function useSignUp() {
  const language = useLanguage();
  return useSessionMutation((api, details: CodeCredentials & { name: string; phone: string; password: string }) =>
    api.POST("/auth/sign-up", { body: { ...details, language } }),
  );
}

export function useResetPassword() {
  return useSessionMutation((api, body: CodeCredentials & { password: string }) =>
    api.POST("/auth/password-reset", { body }),
  );
}

/** Signs out at once, also offline. A token that the server was not told to revoke expires unused. */
export function useSignOut(): () => void {
  const { api } = useAccount();
  const { endSession } = useSession();
  return () => void Promise.allSettled([api.DELETE("/auth/session"), endSession("signed_out")]);
}
