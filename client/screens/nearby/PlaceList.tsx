import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Row, RowGroup } from "@/components/Row";
import { Skeleton, type QueryState } from "@/components/States";
import type { Place } from "@/hooks/queries/places";
import { useErrorText } from "@/hooks/useErrorText";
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
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const mapAppButton = (
    <Button label={t("searchInMapApp")} icon="external-link" variant="secondary" isCompact onPress={onSearchInMapApp} />
  );

  // Banners, because the full-size offline and error states do not fit under the map.
  const statusBanners = (
    <>
      <OfflineBanner message={t(places ? "offline" : "offlineUnsaved")} />
      {query.error && isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={places ? t("refreshFailed") : getErrorText(query.error)}
          action={{ label: t("common:retry"), onPress: query.refetch }}
        />
      )}
    </>
  );

  if (!places) {
    return (
      <>
        {statusBanners}
        {query.isPaused || query.error ? mapAppButton : <Skeleton />}
      </>
    );
  }
  return (
    <>
      {statusBanners}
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
            <AppText variant="caption" tone="neutral" numberOfLines={1}>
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
