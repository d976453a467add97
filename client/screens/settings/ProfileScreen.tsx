import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NameField, PhoneField } from "@/components/AccountFields";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardGuard, useLeaveForm } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { QueryPlaceholder, Skeleton } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useProfile, useUpdateProfile, type Profile } from "@/hooks/queries/profile";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import { useToast } from "@/hooks/useToast";
import { formatPhone } from "@/lib/i18n/format";

function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const form = useForm({ defaultValues: { name: profile.name, phone: formatPhone(profile.phone) } });
  const { isDirty } = useFormState({ control: form.control });
  const onError = useFieldErrorHandler(form);
  const updateProfile = useUpdateProfile();

  function finishSave(): void {
    showToast({ message: t("profile.saved") });
    leaveForm();
  }

  const submitForm = form.handleSubmit((changes) => updateProfile.mutate(changes, { onError, onSuccess: finishSave }));

  return (
    <Screen
      title={t("profile.title")}
      gap="lg"
      footer={<Button label={t("common:save")} isBusy={updateProfile.isPending} onPress={submitForm} />}
    >
      <SummaryCard>
        <Stack gap="xs">
          <SummaryLabel>{t("auth:fields.email")}</SummaryLabel>
          <SummaryTitle variant="subheading">{profile.email}</SummaryTitle>
          <SummaryBody>{t("profile.emailNote")}</SummaryBody>
        </Stack>
      </SummaryCard>
      <OfflineBanner message={t("offline")} />
      <NameField control={form.control} name="name" />
      <PhoneField control={form.control} name="phone" enterKeyHint="done" onSubmitEditing={submitForm} />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const query = useProfile();
  if (query.data) return <ProfileForm profile={query.data} />;
  return (
    <Screen title={t("profile.title")}>
      <QueryPlaceholder query={query} skeleton={<Skeleton hasSummary rowCount={2} />} />
    </Screen>
  );
}
