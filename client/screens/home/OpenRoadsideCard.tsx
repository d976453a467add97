import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/Row";
import { useOpenRoadsideRequest } from "@/hooks/queries/roadside";
import { useServerNow } from "@/hooks/useServerNow";
import { getRemainingMinutes, isRequestStale } from "@/lib/domain/roadsideProgress";

export function OpenRoadsideCard(): ReactElement | null {
  const { t } = useTranslation("roadside");
  const navigation = useNavigation();
  const { data: request, dataUpdatedAt } = useOpenRoadsideRequest();
  const now = useServerNow(request?.serverTime, dataUpdatedAt);
  if (!request) return null;

  const minutes = getRemainingMinutes(request, now);
  const progressText = minutes ? t("live.minutes", { minutes }) : t(`live.headlines.${request.state}`);
  const statusText = isRequestStale(request, now) ? t("live.staleTitle") : progressText;
  return (
    <RowGroup>
      <Row
        icon="truck"
        tone="danger"
        title={t(`live.labels.${request.state}`)}
        detail={`${statusText} · ${request.unitName ?? t(`problems.${request.problem}`)}`}
        onPress={() => navigation.navigate("RoadsideDetail", { requestId: request.id })}
      />
    </RowGroup>
  );
}
