import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { useSignInByCode } from "@/hooks/queries/auth";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import type { ScreenProps } from "@/navigation/types";
import { EmailedCodeField } from "./EmailedCodeField";

export function CodeSignInScreen({ route }: ScreenProps<"CodeSignIn">): ReactElement {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const form = useForm({ defaultValues: { code: "" } });
  const onError = useFieldErrorHandler(form);
  const signIn = useSignInByCode();
  const submitForm = form.handleSubmit(({ code }) => signIn.mutate({ email, code }, { onError }));

  return (
    <Screen
      title={t("flows.sign_in.title")}
      gap="lg"
      footer={<Button label={t("signIn")} isBusy={signIn.isPending} onPress={submitForm} />}
    >
      <EmailedCodeField control={form.control} name="code" purpose="sign_in" email={email} onComplete={submitForm} />
    </Screen>
  );
}
