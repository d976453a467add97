import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ProgressSegments } from "@/components/ProgressSegments";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryTitle } from "@/components/SummaryCard";
import { useFormat } from "@/hooks/useFormat";
import type { ScreenProps } from "@/navigation/types";
import { ImportPreview } from "./ImportPreview";
import { ImportStart } from "./ImportStart";
import { UndoImportButton } from "./UndoImportButton";
import { useImportFlow } from "./useImportFlow";
import { useTransferText } from "./useTransferText";

export function ExpenseImportScreen({ navigation }: ScreenProps<"ExpenseImport">): ReactElement {
  const { t } = useTranslation("expenseTransfer");
  const { formatNumber } = useFormat();
  const { limitValues, getCountValues } = useTransferText();
  const flow = useImportFlow();
  const { step } = flow;

  switch (step.name) {
    case "start":
    case "reading":
      return <ImportStart isReading={step.name === "reading"} onChooseFile={flow.chooseFile} />;
    case "preview":
      return <ImportPreview step={step} flow={flow} />;
    case "refused":
      return (
        <Screen title={t("start.title")}>
          <EmptyState
            icon="file-minus"
            tone="danger"
            title={t("refusals.title")}
            message={t(`refusals.${step.reason}`, { ...limitValues, line: step.line })}
            action={{ label: t("start.chooseAnother"), icon: "folder", onPress: flow.chooseFile }}
          />
        </Screen>
      );
    case "saving":
      return (
        <Screen title={t("start.title")}>
          <SummaryCard>
            <SummaryTitle>{t("saving.title")}</SummaryTitle>
            <ProgressSegments
              label={t("saving.title")}
              segmentCount={1}
              progress={step.savedCount / step.totalCount}
              isOnSummary
            />
            <SummaryBody>
              {t("saving.progress", { completed: formatNumber(step.savedCount), total: formatNumber(step.totalCount) })}
            </SummaryBody>
          </SummaryCard>
        </Screen>
      );
    case "done":
      return (
        <Screen
          title={t("start.title")}
          footer={
            <>
              <Button label={t("done.view")} onPress={() => navigation.popTo("Tabs", { screen: "Expenses" })} />
              <UndoImportButton expenseIds={step.expenseIds} onUndone={() => flow.setStep({ name: "start" })} />
            </>
          }
        >
          <EmptyState
            icon="check"
            tone="success"
            title={t("done.title", getCountValues(step.expenseIds.length))}
            message={t("done.message")}
          />
        </Screen>
      );
  }
}
