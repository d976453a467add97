import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NewPasswordField, PasswordField } from "@/components/AccountFields";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { useChangePassword } from "@/hooks/queries/profile";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/navigation/types";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactElement {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const showToast = useToast();
  const form = useForm({ defaultValues: { password: "", newPassword: "" } });
  const onError = useFieldErrorHandler(form);
  const changePassword = useChangePassword();

  function finishChange(): void {
    showToast({ message: t("password.saved") });
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) => changePassword.mutate(values, { onError, onSuccess: finishChange }));

  return (
    <Screen
      title={t("password.title")}
      gap="lg"
      footer={<Button label={t("common:save")} isBusy={changePassword.isPending} onPress={submitForm} />}
    >
      <OfflineBanner message={t("offline")} />
      <PasswordField control={form.control} name="password" label={t("password.current")} autoFocus />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t("auth:fields.newPassword")}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Banner icon="key" message={t("password.forgotten")} />
    </Screen>
  );
}
