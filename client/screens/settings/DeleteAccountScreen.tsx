import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ExportExpensesButton } from "@/components/ExportExpensesButton";
import { Row, RowGroup } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryTitle } from "@/components/SummaryCard";
import { DeletionSheet } from "./DeletionSheet";

const OUTCOMES = [
  { name: "deleted", icon: "trash-2", tone: "danger" },
  { name: "kept", icon: "archive", tone: "primary" },
  { name: "policies", icon: "shield", tone: "success" },
  { name: "roadside", icon: "tow-truck", tone: "warning" },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t("deletion.title")}
      footer={<Button label={t("common:continue")} variant="danger" onPress={() => setIsConfirming(true)} />}
    >
      <SummaryCard>
        <Stack gap="xs">
          <SummaryTitle role="heading">{t("deletion.heading")}</SummaryTitle>
          <SummaryBody>{t("deletion.message")}</SummaryBody>
        </Stack>
      </SummaryCard>
      <OfflineBanner message={t("offline")} />
      <RowGroup>
        {OUTCOMES.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.outcomes.${name}.title`)}
            detail={t(`deletion.outcomes.${name}.detail`)}
          />
        ))}
      </RowGroup>
      <ExportExpensesButton />
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
