import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DateField } from "@/components/DateField";
import { Sheet } from "@/components/Sheet";
import { useErrorText } from "@/hooks/useErrorText";
import { useFormat } from "@/hooks/useFormat";
import { useReminders, useSyncStatus } from "@/hooks/useSyncedRecords";
import { chooseDueDate } from "@/lib/domain/reminderRenewal";
import type { RenewalFlow, RenewalPrompt } from "./useRenewal";

interface PromptSheetProps extends RenewalPrompt {
  renewal: RenewalFlow;
}

function NewDateSheet({ reminder, plan, renewal }: PromptSheetProps): ReactElement {
  const { t } = useTranslation("reminders");
  const isLicense = plan.kind === "confirmLicenseDate";
  const [dueDate, setDueDate] = useState(isLicense ? plan.suggestedDate : null);
  return (
    <Sheet
      isOpen
      title={t(isLicense ? "renewal.licenseTitle" : "renewal.askTitle")}
      message={isLicense ? t("renewal.licenseMessage") : reminder.title}
      onClose={renewal.closePrompt}
    >
      <DateField label={t(isLicense ? "renewal.licenseDate" : "renewal.newDate")} value={dueDate} onChange={setDueDate} />
      <Button
        label={t("renewal.confirm")}
        isDisabled={!dueDate}
        onPress={() => dueDate && renewal.applyRenewal(reminder, chooseDueDate(dueDate))}
      />
    </Sheet>
  );
}

/** Shows only the end date that the registry holds, and never writes one. */
function RegistrySheet({ reminder, renewal }: PromptSheetProps): ReactElement {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getErrorText = useErrorText();
  const syncStatus = useSyncStatus();
  const check = useMutation({ mutationFn: () => syncStatus.refetch() });
  const { dueDate, policyId } = useReminders().find(({ id }) => id === reminder.id) ?? reminder;
  const date = formatDate(dueDate);
  const isRenewed = dueDate > reminder.dueDate;

  return (
    <Sheet isOpen title={t("renewal.policyTitle")} message={t("renewal.policyMessage", { date })} onClose={renewal.closePrompt}>
      {isRenewed && <Banner tone="success" icon="check-circle" message={t("renewal.done", { date })} />}
      {!isRenewed && check.isSuccess && (
        <Banner tone="warning" message={check.data ? t("renewal.notRecorded") : getErrorText(syncStatus.error)} />
      )}
      {!isRenewed && (
        <Button label={t("renewal.checkAgain")} icon="refresh-cw" isBusy={check.isPending} onPress={() => check.mutate()} />
      )}
      {policyId && (
        <Button
          label={t("renewal.viewPolicy")}
          variant="surface"
          onPress={() => {
            renewal.closePrompt();
            navigation.navigate("PolicyDetail", { policyId });
          }}
        />
      )}
    </Sheet>
  );
}

export function RenewalSheet({ renewal }: { renewal: RenewalFlow }): ReactElement | null {
  const { prompt } = renewal;
  if (!prompt) return null;
  const PromptSheet = prompt.plan.kind === "followRegistry" ? RegistrySheet : NewDateSheet;
  return <PromptSheet {...prompt} renewal={renewal} />;
}
