import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Row, RowGroup } from "@/components/Row";
import { QueryPlaceholder, type QueryState } from "@/components/States";
import type { Place } from "@/hooks/queries/places";
import { useIsOnline } from "@/hooks/useIsOnline";
import { CATEGORY_STYLES } from "./categories";
import { useDistanceText } from "./useDistanceText";

interface PlaceListProps {
  query: QueryState;
  places: Place[] | undefined;
  onOpen(place: Place): void;
  onSearchInMapApp(): void;
}

export function PlaceList({ query, places, onOpen, onSearchInMapApp }: PlaceListProps): ReactElement {
  const { t } = useTranslation(["nearby", "common"]);
  const getDistanceText = useDistanceText();
  const isOnline = useIsOnline();
  const mapAppButton = (
    <Button label={t("searchInMapApp")} icon="external-link" variant="secondary" isCompact onPress={onSearchInMapApp} />
  );

  if (!places) {
    return (
      <>
        <QueryPlaceholder query={query} />
        {(query.isPaused || query.error) && mapAppButton}
      </>
    );
  }
  return (
    <>
      <OfflineBanner message={t("offline")} />
      {query.error && isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={t("refreshFailed")}
          action={{ label: t("common:retry"), onPress: query.refetch }}
        />
      )}
      {places.length === 0 && (
        <>
          <RowGroup>
            <Row icon="map" tone="neutral" title={t("empty.title")} detail={t("empty.message")} />
          </RowGroup>
          {mapAppButton}
        </>
      )}
      <RowGroup>
        {places.map((place) => (
          <Row
            key={place.id}
            {...CATEGORY_STYLES[place.category]}
            title={place.name}
            label={`${place.name}, ${getDistanceText(place)}`}
            onPress={() => onOpen(place)}
          >
            <AppText variant="caption" tone="neutral" numberOfLines={2}>
              <AppText variant="captionMedium" tone="primary">
                {getDistanceText(place)}
              </AppText>
              {` · ${place.address ?? t(`categories.${place.category}`)}`}
            </AppText>
          </Row>
        ))}
      </RowGroup>
      {places.some(({ source }) => source === "provider") && (
        <>
          {mapAppButton}
          <AppText variant="caption" tone="neutral" isCentered>
            {t("credit")}
          </AppText>
        </>
      )}
    </>
  );
}
