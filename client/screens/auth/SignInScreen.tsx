import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { EmailField, PasswordField } from "@/components/AccountFields";
import { AppText } from "@/components/AppText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAssistanceButton } from "@/components/CallButton";
import { Screen } from "@/components/Screen";
import { Inline, Stack } from "@/components/Stack";
import { spacing } from "@/constants/theme";
import { useSignInByPassword, type CodePurpose } from "@/hooks/queries/auth";
import { useErrorText, useFieldErrorHandler } from "@/hooks/useErrorText";
import { useSession } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { hasErrorCode } from "@/lib/api/errors";
import type { ScreenProps } from "@/navigation/types";
import { WelcomeCard } from "./WelcomeCard";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation("auth");
  const { endReason } = useSession();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const getErrorText = useErrorText();
  const showToast = useToast();
  const form = useForm({ defaultValues: { email: "", password: "" } });
  const showFieldErrors = useFieldErrorHandler(form);
  const signIn = useSignInByPassword();

  function showError(error: Error): void {
    const message = getErrorText(error);
    showFieldErrors(error);
    if (hasErrorCode(error, "invalid_credentials")) form.setError("password", { message });
    else showToast({ message, isError: true });
  }

  function openCodeRequest(purpose: CodePurpose): void {
    navigation.navigate("CodeRequest", { purpose, email: form.getValues("email") });
  }

  const submitForm = form.handleSubmit((credentials) => signIn.mutate(credentials, { onError: showError }));
  const submitButton = <Button label={t("signIn")} isBusy={signIn.isPending} onPress={submitForm} />;

  // Above the keyboard, the thumb expects to submit, not to call the emergency line.
  return (
    <Screen gap="lg" footer={isKeyboardVisible ? submitButton : <CallAssistanceButton />}>
      <WelcomeCard onLanguageChange={() => form.clearErrors()} />
      {endReason === "expired" && <Banner tone="warning" icon="lock" message={t("sessionExpired")} />}
      {endReason === "account_deleted" && <Banner tone="success" icon="check" message={t("accountDeleted")} />}
      <OfflineBanner message={t("offline")} />
      <EmailField control={form.control} name="email" />
      <Stack>
        <PasswordField
          control={form.control}
          name="password"
          label={t("fields.password")}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t("forgotPassword")}
          variant="plain"
          isCompact
          style={styles.forgotPassword}
          onPress={() => openCodeRequest("password_reset")}
        />
      </Stack>
      <Stack gap="md">
        {!isKeyboardVisible && submitButton}
        <Button label={t("signInByCode")} icon="mail" variant="secondary" onPress={() => openCodeRequest("sign_in")} />
        <Inline isWrapping gap="xs" justify="center">
          <AppText variant="small" tone="neutral">
            {t("newHere")}
          </AppText>
          <Button
            label={t("createAccount")}
            variant="plain"
            isCompact
            style={styles.link}
            onPress={() => openCodeRequest("sign_up")}
          />
        </Inline>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: "flex-end", marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
  link: { paddingHorizontal: spacing.xs },
});
