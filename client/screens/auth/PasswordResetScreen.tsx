import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NewPasswordField } from "@/components/AccountFields";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { useResetPassword } from "@/hooks/queries/auth";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import type { ScreenProps } from "@/navigation/types";
import { EmailedCodeField } from "./EmailedCodeField";

export function PasswordResetScreen({ route }: ScreenProps<"PasswordReset">): ReactElement {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const form = useForm({ defaultValues: { code: "", password: "" } });
  const onError = useFieldErrorHandler(form);
  const resetPassword = useResetPassword();
  const submitForm = form.handleSubmit((values) => resetPassword.mutate({ ...values, email }, { onError }));

  return (
    <Screen
      title={t("flows.password_reset.title")}
      gap="lg"
      footer={<Button label={t("saveAndSignIn")} isBusy={resetPassword.isPending} onPress={submitForm} />}
    >
      <EmailedCodeField
        control={form.control}
        name="code"
        purpose="password_reset"
        email={email}
        onComplete={() => form.setFocus("password")}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t("fields.newPassword")}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
