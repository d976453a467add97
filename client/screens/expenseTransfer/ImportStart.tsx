import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useFormat } from "@/hooks/useFormat";
import { useExpenses } from "@/hooks/useSyncedRecords";
import { listImports } from "@/lib/import/importHistory";
import { UndoImportButton } from "./UndoImportButton";
import { useTransferText } from "./useTransferText";

export function ImportStart({ isReading, onChooseFile }: { isReading: boolean; onChooseFile(): void }): ReactElement {
  const { t } = useTranslation("expenseTransfer");
  const { formatDateTime } = useFormat();
  const { limitValues, getCountValues } = useTransferText();
  const imports = listImports(useExpenses());

  return (
    <Screen
      title={t("start.title")}
      footer={
        <Button
          label={t(isReading ? "start.reading" : "start.choose")}
          icon="folder"
          isBusy={isReading}
          onPress={onChooseFile}
        />
      }
    >
      <SummaryCard>
        <Stack gap="xs">
          <SummaryLabel>{t("start.label")}</SummaryLabel>
          <SummaryTitle>{t("start.headline")}</SummaryTitle>
          <SummaryBody>{t("start.message")}</SummaryBody>
        </Stack>
      </SummaryCard>
      <Section title={t("start.sources")}>
        <RowGroup>
          <Row icon="fuel" title={t("start.apps")} detail={t("start.appsDetail")} />
          <Row icon="grid" tone="success" title={t("start.spreadsheet")} detail={t("start.spreadsheetDetail")} />
          <Row icon="steering-wheel" tone="accent" title={t("start.ownExport")} detail={t("start.ownExportDetail")} />
        </RowGroup>
        <AppText variant="caption" tone="neutral" isCentered>
          {t("start.limit", limitValues)}
        </AppText>
      </Section>
      {imports.length > 0 && (
        <Section title={t("undo.history")}>
          <RowGroup>
            {imports.map(({ importId, importedAt, expenseIds }) => (
              <Row
                key={importId}
                icon="download"
                title={t("expenseCount", getCountValues(expenseIds.length))}
                detail={formatDateTime(new Date(importedAt), "full")}
                trailing={<UndoImportButton expenseIds={expenseIds} isCompact />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
