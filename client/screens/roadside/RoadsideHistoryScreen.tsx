import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { SectionLabel } from "@/components/Card";
import { ListScreen } from "@/components/ListScreen";
import { Row } from "@/components/Row";
import { Stack } from "@/components/Stack";
import { EmptyState, QueryPlaceholder } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { useRoadsideHistory, type RoadsideRequest } from "@/hooks/queries/roadside";
import { useFormat } from "@/hooks/useFormat";
import { isRequestOpen } from "@/lib/domain/roadsideProgress";
import type { ScreenProps } from "@/navigation/types";
import { PROBLEM_APPEARANCES, STATE_APPEARANCES } from "./appearance";

export function RoadsideHistoryScreen({ navigation }: ScreenProps<"RoadsideHistory">): ReactElement {
  const { t } = useTranslation("roadside");
  const { formatDate } = useFormat();
  const query = useRoadsideHistory();
  const requests = query.data ?? [];
  const openRequest = requests.find(isRequestOpen);
  const showRequest = (requestId: string): void => navigation.navigate("RoadsideDetail", { requestId });

  function renderRequest({ id, problem, state, createdAt, vehicleName }: RoadsideRequest): ReactElement {
    const title = t(`problems.${problem}`);
    const detail = `${formatDate(createdAt)} · ${vehicleName}`;
    const stateName = t(`states.${state}`);
    return (
      <Row
        {...PROBLEM_APPEARANCES[problem]}
        title={title}
        detail={detail}
        label={[title, detail, stateName].join(", ")}
        trailing={<Badge label={stateName} tone={STATE_APPEARANCES[state].tone} />}
        onPress={() => showRequest(id)}
      />
    );
  }

  return (
    <ListScreen
      title={t("title")}
      items={requests}
      renderItem={renderRequest}
      pager={query}
      onRefresh={query.refetch}
      header={
        <>
          <SummaryCard>
            <Stack gap="xs">
              <SummaryLabel>{t(openRequest ? "history.openLabel" : "history.label")}</SummaryLabel>
              <SummaryTitle>{openRequest ? t(`live.labels.${openRequest.state}`) : t("history.headline")}</SummaryTitle>
              <SummaryBody>{t(openRequest ? "history.openMessage" : "history.message")}</SummaryBody>
            </Stack>
            <Button
              label={t(openRequest ? "alreadyOpen.action" : "history.action")}
              icon="truck"
              variant="onSummary"
              onPress={() => (openRequest ? showRequest(openRequest.id) : navigation.navigate("Roadside"))}
            />
          </SummaryCard>
          {query.data && <OfflineBanner />}
          {requests.length > 0 && <SectionLabel title={t("history.requests")} />}
        </>
      }
      placeholder={
        query.data ? (
          <EmptyState icon="tow-truck" title={t("history.emptyTitle")} message={t("history.emptyMessage")} />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
