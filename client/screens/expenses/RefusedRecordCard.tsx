import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Inline, Stack } from "@/components/Stack";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { RefusedRecord } from "@/lib/sync/types";
import { CATEGORY_APPEARANCES } from "./categories";
import { useExpenseTitle } from "./ExpenseRow";

interface RefusedRecordCardProps {
  refused: RefusedRecord;
  onMove(): void;
  onDiscard(): void;
}

export function RefusedRecordCard({ refused, onMove, onDiscard }: RefusedRecordCardProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const { navigate } = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const getExpenseTitle = useExpenseTitle();
  const { kind, record, refusal } = refused;

  function openForm(): void {
    if (kind === "expense") navigate("ExpenseForm", { expenseId: record.id });
    else navigate("ReminderForm", { reminderId: record.id });
  }

  const fixAction =
    refusal.code === "vehicle_not_found"
      ? { label: t("refused.move"), onPress: onMove }
      : { label: t("common:edit"), onPress: openForm };

  return (
    <Card style={styles.card}>
      {kind === "expense" ? (
        <Row
          {...CATEGORY_APPEARANCES[record.category]}
          title={getExpenseTitle(record)}
          detail={`${formatDate(record.date)} · ${formatMoney(record.amount, record.currency)}`}
        />
      ) : (
        <Row icon="bell" tone="warning" title={record.title} detail={formatDate(record.dueDate)} />
      )}
      <Stack gap="md" style={styles.body}>
        <Banner tone="danger" icon="alert-circle" message={t(`refused.reasons.${refusal.code}`)} />
        <Inline isWrapping>
          {refusal.code !== "managed_by_policy" && (
            <Button {...fixAction} variant="secondary" isCompact style={styles.button} />
          )}
          <Button label={t("refused.discard")} variant="plain" isCompact style={styles.button} onPress={onDiscard} />
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.xs, gap: 0 },
  body: { padding: spacing.lg, paddingTop: spacing.xs },
  button: { flexGrow: 1 },
});
