import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardGuard } from "@/components/DiscardGuard";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { FormTextField } from "@/components/TextField";
import { useSendFeedback } from "@/hooks/queries/feedback";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import { playSuccessHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/types";

export function FeedbackScreen({ navigation }: ScreenProps<"Feedback">): ReactElement {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const form = useForm({ defaultValues: { subject: "", text: "" } });
  const { isDirty } = useFormState({ control: form.control });
  const onError = useFieldErrorHandler(form);
  const sendFeedback = useSendFeedback();
  const submitForm = form.handleSubmit((values) =>
    sendFeedback.mutate(values, { onError, onSuccess: playSuccessHaptic }),
  );
  const rules = { required: t("common:errors.required") };

  if (sendFeedback.isSuccess) {
    return (
      <Screen title={t("feedback.title")} footer={<Button label={t("common:done")} onPress={navigation.goBack} />}>
        <EmptyState icon="check" tone="success" title={t("feedback.sentTitle")} message={t("feedback.sentMessage")} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t("feedback.title")}
      gap="lg"
      footer={<Button label={t("feedback.send")} icon="send" isBusy={sendFeedback.isPending} onPress={submitForm} />}
    >
      <OfflineBanner message={t("auth:offlineStep")} />
      <FormTextField
        control={form.control}
        name="subject"
        label={t("feedback.subject")}
        placeholder={t("feedback.subjectPlaceholder")}
        rules={rules}
        maxLength={120}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t("feedback.text")}
        placeholder={t("feedback.textPlaceholder")}
        rules={rules}
        multiline
        maxLength={4000}
        style={styles.message}
      />
      <Banner message={t("feedback.note")} />
      <DiscardGuard isDirty={isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 180 } });
