import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button, IconButton } from "@/components/Button";
import { Section, SectionLabel } from "@/components/Card";
import { CurrencyField } from "@/components/CurrencyField";
import { ListScreen } from "@/components/ListScreen";
import { Row } from "@/components/Row";
import { Stack } from "@/components/Stack";
import { VehicleField } from "@/components/VehicleField";
import { useActiveVehicle, useVehicles } from "@/hooks/queries/vehicles";
import { useNow } from "@/hooks/useNow";
import { useExpenses, useSyncStatus } from "@/hooks/useSyncedRecords";
import { getLocalDate } from "@/lib/i18n/format";
import { planImport, type ImportPlan } from "@/lib/import/planImport";
import type { SkipReason } from "@/lib/import/types";
import { listVehicleNames, matchVehicles } from "@/lib/import/vehicleMatching";
import { ImportQuestions } from "./ImportQuestions";
import { ImportSummary } from "./ImportSummary";
import { buildPreviewStep, type ImportFlow, type PreviewStep } from "./useImportFlow";
import { useTransferText } from "./useTransferText";

const REPLACEMENT_CHARACTER = "\uFFFD";

interface OmittedRow {
  id: string;
  line: number;
  reason: SkipReason | "duplicate";
}

function listOmittedRows({ skippedRows, duplicateLines }: ImportPlan): OmittedRow[] {
  const duplicates = duplicateLines.map((line) => ({ line, reason: "duplicate" as const }));
  return [...skippedRows, ...duplicates].map((row, index) => ({ ...row, id: String(index) }));
}

function useImportPlan({ file, currency, chosenVehicleIdByName }: PreviewStep): {
  vehicleIdByName: Map<string, string | null>;
  plan: ImportPlan | null;
} {
  const { data: vehicles } = useVehicles();
  const activeVehicleId = useActiveVehicle()?.id;
  const existingExpenses = useExpenses();
  const today = getLocalDate(useNow());
  return useMemo(() => {
    if (file.status !== "parsed") return { vehicleIdByName: new Map(), plan: null };
    const matches = matchVehicles(listVehicleNames(file.rows), vehicles ?? [], activeVehicleId);
    const vehicleIdByName = new Map([...matches, ...chosenVehicleIdByName]);
    return { vehicleIdByName, plan: planImport(file, { vehicleIdByName, currency, existingExpenses, today }) };
  }, [file, vehicles, activeVehicleId, chosenVehicleIdByName, currency, existingExpenses, today]);
}

export function ImportPreview({ step, flow }: { step: PreviewStep; flow: ImportFlow }): ReactElement {
  const { t } = useTranslation("expenseTransfer");
  const { getCountValues } = useTransferText();
  const { hasPulled } = useSyncStatus();
  const { vehicleIdByName, plan } = useImportPlan(step);
  const { file } = step;
  const newExpenses = plan?.newExpenses ?? [];
  const omittedRows = plan ? listOmittedRows(plan) : [];
  const needsCurrency = file.status === "parsed" && file.rows.some((row) => row.currency === null);

  function chooseVehicle(name: string, vehicleId: string | null): void {
    flow.setStep({ ...step, chosenVehicleIdByName: new Map(step.chosenVehicleIdByName).set(name, vehicleId) });
  }

  const header = (
    <>
      <ImportSummary step={step} plan={plan} />
      {!hasPulled && <Banner tone="warning" icon="cloud-off" message={t("preview.notSyncedYet")} />}
      {step.text.includes(REPLACEMENT_CHARACTER) && (
        <Banner tone="warning" message={t("preview.unreadableCharacters")} />
      )}
      <ImportQuestions
        questions={file.questions}
        answers={step.answers}
        onChange={(answers) => flow.setStep(buildPreviewStep({ ...step, answers }))}
      />
      {vehicleIdByName.size > 0 && (
        <Section title={t("preview.destination")}>
          <Stack gap="lg">
            {[...vehicleIdByName].map(([name, vehicleId]) => (
              <VehicleField
                key={name}
                label={name ? t("preview.vehicleFor", { name }) : t("preview.vehicle")}
                emptyLabel={t("preview.leaveOut")}
                hint={vehicleId ? undefined : t("preview.chooseVehicle")}
                value={vehicleId}
                onChange={(chosenId) => chooseVehicle(name, chosenId)}
              />
            ))}
            {needsCurrency && (
              <CurrencyField
                label={t("preview.currency")}
                hint={t("preview.currencyHint")}
                value={step.currency}
                onChange={(currency) => flow.setStep({ ...step, currency })}
              />
            )}
          </Stack>
        </Section>
      )}
      {omittedRows.length > 0 && <SectionLabel title={t("preview.leftOut")} />}
    </>
  );

  return (
    <ListScreen
      title={t("preview.title")}
      headerRight={<IconButton label={t("start.chooseAnother")} icon="folder" onPress={flow.chooseFile} />}
      header={header}
      items={omittedRows}
      renderItem={({ line, reason }) => (
        <Row
          icon={reason === "duplicate" ? "copy" : "alert-triangle"}
          tone={reason === "duplicate" ? "neutral" : "warning"}
          title={t("preview.line", { line })}
          detail={t(`skipReasons.${reason}`)}
        />
      )}
      placeholder={plan ? <Banner tone="success" icon="check-circle" message={t("preview.allRead")} /> : <></>}
      footer={
        <>
          {needsCurrency && newExpenses.length > 0 && (
            <AppText variant="caption" tone="neutral" isCentered>
              {t("preview.confirmCurrency", { currency: step.currency })}
            </AppText>
          )}
          <Button
            label={
              newExpenses.length > 0
                ? t("preview.confirm", getCountValues(newExpenses.length))
                : t("preview.confirmDisabled")
            }
            isDisabled={newExpenses.length === 0}
            onPress={() => flow.saveExpenses(newExpenses)}
          />
        </>
      }
    />
  );
}
