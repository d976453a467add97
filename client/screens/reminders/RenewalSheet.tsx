import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DateField, DatePicker } from "@/components/DateField";
import { IconTile } from "@/components/Icon";
import { Sheet } from "@/components/Sheet";
import { Inline, Stack } from "@/components/Stack";
import { useErrorText } from "@/hooks/useErrorText";
import { useFormat } from "@/hooks/useFormat";
import { useReminders, useSyncStatus } from "@/hooks/useSyncedRecords";
import type { Reminder } from "@/lib/domain/reminder";
import { chooseDueDate, type DueDateChange } from "@/lib/domain/reminderRenewal";
import type { RenewalFlow } from "./useRenewal";

interface StepProps {
  reminder: Reminder;
  renewal: RenewalFlow;
}

function RenewedStep({ reminder, renewal, change }: StepProps & { change: DueDateChange }): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const { formatDate } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Card>
        <Inline gap="lg" aria-live="polite">
          <IconTile name="check" tone="success" size={52} />
          <Stack isFlexible>
            <AppText variant="small" tone="neutral">
              {t("renewal.nextDue", { title: reminder.title })}
            </AppText>
            <AppText variant="heading">{formatDate(change.dueDate)}</AppText>
          </Stack>
        </Inline>
      </Card>
      <Inline isWrapping>
        <Button
          label={t("common:undo")}
          variant="secondary"
          style={styles.action}
          onPress={() => renewal.undoRenewal(reminder)}
        />
        <Button
          label={t("renewal.changeDate")}
          variant="secondary"
          style={styles.action}
          onPress={() => setIsPickerOpen(true)}
        />
      </Inline>
      <Button label={t("common:done")} onPress={renewal.closeSheet} />
      {isPickerOpen && (
        <DatePicker
          label={t("renewal.newDate")}
          value={change.dueDate}
          onChange={(date) => renewal.applyRenewal(reminder, chooseDueDate(date, change))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** A license has a `suggestedDate` to confirm. */
function NewDateStep({ reminder, renewal, suggestedDate }: StepProps & { suggestedDate?: string }): ReactElement {
  const { t } = useTranslation("reminders");
  const [dueDate, setDueDate] = useState(suggestedDate ?? null);
  return (
    <>
      <AppText tone="neutral">{suggestedDate ? t("renewal.licenseMessage") : reminder.title}</AppText>
      <DateField
        label={t(suggestedDate ? "renewal.licenseDate" : "renewal.newDate")}
        value={dueDate}
        onChange={setDueDate}
      />
      <Button
        label={t("renewal.confirm")}
        isDisabled={!dueDate}
        onPress={() => dueDate && renewal.applyRenewal(reminder, chooseDueDate(dueDate))}
      />
    </>
  );
}

/** Shows only the end date that the registry holds, and never writes one. */
function RegistryStep({ reminder, renewal }: StepProps): ReactElement {
  const { t } = useTranslation("reminders");
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const getErrorText = useErrorText();
  const syncStatus = useSyncStatus();
  const check = useMutation({ mutationFn: () => syncStatus.refetch() });
  const { dueDate, policyId } = useReminders().find(({ id }) => id === reminder.id) ?? reminder;
  const date = formatDate(dueDate);

  return (
    <>
      {dueDate > reminder.dueDate ? (
        <Banner tone="success" icon="check-circle" message={t("renewal.recorded", { date })} />
      ) : (
        <>
          <AppText tone="neutral">{t("renewal.policyMessage", { date })}</AppText>
          {check.isSuccess && (
            <Banner tone="warning" message={check.data ? t("renewal.notRecorded") : getErrorText(syncStatus.error)} />
          )}
          <Button
            label={t("renewal.checkAgain")}
            icon="refresh-cw"
            isBusy={check.isPending}
            onPress={() => check.mutate()}
          />
        </>
      )}
      {policyId && (
        <Button
          label={t("renewal.viewPolicy")}
          variant="surface"
          onPress={() => {
            renewal.closeSheet();
            navigation.navigate("PolicyDetail", { policyId });
          }}
        />
      )}
    </>
  );
}

/** The steps share one sheet, because iOS cannot present a modal while another is being dismissed. */
export function RenewalSheet({ renewal }: { renewal: RenewalFlow }): ReactElement | null {
  const { t } = useTranslation("reminders");
  if (!renewal.step) return null;
  const { reminder, plan } = renewal.step;
  const stepProps = { reminder, renewal };
  return (
    <Sheet isOpen title={t(`renewal.titles.${plan.kind}`)} onClose={renewal.closeSheet}>
      {plan.kind === "advance" && <RenewedStep {...stepProps} change={plan.change} />}
      {plan.kind === "askForDate" && <NewDateStep {...stepProps} />}
      {plan.kind === "confirmLicenseDate" && <NewDateStep {...stepProps} suggestedDate={plan.suggestedDate} />}
      {plan.kind === "followRegistry" && <RegistryStep {...stepProps} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
