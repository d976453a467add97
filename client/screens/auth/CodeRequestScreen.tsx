import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EmailField } from "@/components/AccountFields";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { useRequestCode } from "@/hooks/queries/auth";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import type { ScreenProps } from "@/navigation/types";
import { StepHeading } from "./StepHeading";

const FLOWS = {
  sign_in: { icon: "mail", nextRoute: "CodeSignIn" },
  sign_up: { icon: "user-plus", nextRoute: "SignUp" },
  password_reset: { icon: "key", nextRoute: "PasswordReset" },
} as const;

/** The first step of signing in by code, signing up and resetting a password. */
export function CodeRequestScreen({ navigation, route }: ScreenProps<"CodeRequest">): ReactElement {
  const { t } = useTranslation("auth");
  const { purpose } = route.params;
  const form = useForm({ defaultValues: { email: route.params.email } });
  const onError = useFieldErrorHandler(form);
  const requestCode = useRequestCode(purpose);
  const { icon, nextRoute } = FLOWS[purpose];

  const submitForm = form.handleSubmit((values) => {
    const email = values.email.trim();
    requestCode.mutate(email, { onError, onSuccess: () => navigation.navigate(nextRoute, { email }) });
  });

  return (
    <Screen
      title={t(`flows.${purpose}.title`)}
      gap="lg"
      footer={<Button label={t("code.send")} isBusy={requestCode.isPending} onPress={submitForm} />}
    >
      <StepHeading icon={icon} title={t(`flows.${purpose}.heading`)} message={t(`flows.${purpose}.message`)} />
      <OfflineBanner message={t("offlineStep")} />
      <EmailField control={form.control} name="email" autoFocus enterKeyHint="send" onSubmitEditing={submitForm} />
    </Screen>
  );
}
