import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NameField, NewPasswordField, PhoneField } from "@/components/AccountFields";
import { Button } from "@/components/Button";
import { DiscardGuard } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { useSignUp } from "@/hooks/queries/auth";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import type { ScreenProps } from "@/navigation/types";
import { EmailedCodeField } from "./EmailedCodeField";

export function SignUpScreen({ route }: ScreenProps<"SignUp">): ReactElement {
  const { t } = useTranslation("auth");
  const { email } = route.params;
  const form = useForm({ defaultValues: { code: "", name: "", phone: "", password: "" } });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const onError = useFieldErrorHandler(form);
  const signUp = useSignUp();
  const submitForm = form.handleSubmit((values) => signUp.mutate({ ...values, email }, { onError }));

  return (
    <Screen
      title={t("flows.sign_up.title")}
      gap="lg"
      footer={<Button label={t("createAccount")} isBusy={signUp.isPending} onPress={submitForm} />}
    >
      <EmailedCodeField
        control={control}
        name="code"
        purpose="sign_up"
        email={email}
        onComplete={() => form.setFocus("name")}
      />
      <NameField control={control} name="name" />
      <PhoneField control={control} name="phone" />
      <NewPasswordField
        control={control}
        name="password"
        label={t("fields.password")}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}
