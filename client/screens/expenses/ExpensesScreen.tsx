import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button, FloatingButton } from "@/components/Button";
import { SectionLabel } from "@/components/Card";
import { ListScreen } from "@/components/ListScreen";
import { Row, RowGroup } from "@/components/Row";
import { EmptyState, QueryPlaceholder, Skeleton } from "@/components/States";
import { RefusedRecordsBanner } from "@/components/SyncNotices";
import { useActiveVehicle } from "@/hooks/queries/vehicles";
import { useExpenseFormat } from "@/hooks/useExpenseFormat";
import { useExpenseSummary } from "@/hooks/useExpenseSummary";
import { useNow } from "@/hooks/useNow";
import { useSyncStatus } from "@/hooks/useSyncedRecords";
import { EMPTY_MONTH, getMainCurrency } from "@/lib/domain/expenseSummary";
import { getLocalDate } from "@/lib/i18n/format";
import { ExpenseRow } from "./ExpenseRow";
import { ExpensesTitle } from "./ExpensesTitle";
import { MonthCard } from "./MonthCard";
import { NoVehiclePlaceholder } from "./NoVehiclePlaceholder";
import { useSelectedMonth } from "./SelectedMonth";
import { SpendingChart } from "./SpendingChart";

function NoExpensesPlaceholder(): ReactElement {
  const { t } = useTranslation("expenses");
  const { navigate } = useNavigation();
  const syncStatus = useSyncStatus();
  if (!syncStatus.hasPulled) return <QueryPlaceholder query={syncStatus} skeleton={<Skeleton hasSummary />} />;
  return (
    <EmptyState
      icon="fuel"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("empty.action"), icon: "plus", onPress: () => navigate("ExpenseForm") }}
    >
      <Button label={t("transfer.import")} variant="plain" onPress={() => navigate("ExpenseImport")} />
    </EmptyState>
  );
}

function EmptyMonthPlaceholder({ latestMonth }: { latestMonth: string }): ReactElement {
  const { t } = useTranslation("expenses");
  const { formatMonth } = useExpenseFormat();
  const { month, selectMonth } = useSelectedMonth();
  return (
    <RowGroup>
      <Row
        icon="calendar"
        tone="neutral"
        title={t("empty.monthTitle", { month: formatMonth(month) })}
        detail={t("empty.showLatest", { month: formatMonth(latestMonth) })}
        onPress={() => selectMonth(latestMonth)}
      />
    </RowGroup>
  );
}

function SyncFailureBanner(): ReactElement | null {
  const { t } = useTranslation(["expenses", "common"]);
  const { error, isPaused, refetch } = useSyncStatus();
  if (!error || isPaused) return null;
  const action = { label: t("common:retry"), onPress: refetch };
  return <Banner tone="warning" icon="cloud-off" message={t("syncFailed")} action={action} />;
}

export function ExpensesScreen(): ReactElement {
  const { t } = useTranslation("expenses");
  const { navigate } = useNavigation();
  const { hasPulled, refetch } = useSyncStatus();
  const vehicle = useActiveVehicle();
  const summary = useExpenseSummary(vehicle?.id);
  const { month } = useSelectedMonth();
  const today = getLocalDate(useNow());
  const [latestMonth, latestSummary = EMPTY_MONTH] = [...summary.months].at(-1) ?? [];
  const currency = getMainCurrency(summary.months.get(month) ?? latestSummary);
  const hasAddButton = vehicle && (latestMonth || !hasPulled);

  function renderPlaceholder(): ReactElement {
    if (!vehicle) return <NoVehiclePlaceholder />;
    return latestMonth ? <EmptyMonthPlaceholder latestMonth={latestMonth} /> : <NoExpensesPlaceholder />;
  }

  return (
    <ListScreen
      items={[...(summary.months.get(month)?.expenses ?? [])].reverse()}
      renderItem={(expense) => (
        <ExpenseRow expense={expense} fillResult={summary.fillResults.get(expense.id)} today={today} />
      )}
      header={
        <>
          <ExpensesTitle vehicle={vehicle} />
          <RefusedRecordsBanner />
          {latestMonth && (
            <>
              <OfflineBanner message={t("offline")} />
              <SyncFailureBanner />
              <MonthCard summary={summary} currency={currency} />
              <SpendingChart summary={summary} currency={currency} />
              <SectionLabel title={t("entries")} />
            </>
          )}
        </>
      }
      placeholder={renderPlaceholder()}
      floatingAction={hasAddButton && <FloatingButton label={t("add")} onPress={() => navigate("ExpenseForm")} />}
      onRefresh={refetch}
    />
  );
}
