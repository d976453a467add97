import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { LocationFailureBanner } from "@/components/LocationPicker";
import { Sheet } from "@/components/Sheet";
import { Skeleton } from "@/components/States";
import { SEARCH_RADIUS_METERS, usePlaces, type Place, type PlaceFilter } from "@/hooks/queries/places";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useMapApp } from "@/hooks/useMapApp";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useAdapters } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { CitySearch } from "./CitySearch";
import { KeywordSheet } from "./KeywordSheet";
import { PlaceList } from "./PlaceList";
import { PlaceSheet } from "./PlaceSheet";
import { PlacesMap } from "./PlacesMap";
import { ResultsPanel } from "./ResultsPanel";
import { SearchControls } from "./SearchControls";
import { useSearchOrigin } from "./useSearchOrigin";

const PANEL_HEIGHT_RATIO = 0.36;
const LARGE_TEXT_PANEL_HEIGHT_RATIO = 0.5;

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation(["nearby", "common"]);
  const { colors } = useTheme();
  const hasMap = useAdapters().MapView !== null;
  const insets = useScreenInsets({ hasHeader: false });
  const panelHeightRatio = useHasLargeText() ? LARGE_TEXT_PANEL_HEIGHT_RATIO : PANEL_HEIGHT_RATIO;
  const panelHeight = useWindowDimensions().height * panelHeightRatio + insets.bottom;
  const { openSearch } = useMapApp();
  const { origin, failure, ...locator } = useSearchOrigin();
  const [filter, setFilter] = useState<PlaceFilter>({ category: "gas_station" });
  const { query, places } = usePlaces(filter, origin);
  const [openSheet, setOpenSheet] = useState<"city" | "keyword" | null>(null);
  const [openPlace, setOpenPlace] = useState<Place | null>(null);
  const [isListExpanded, setIsListExpanded] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);

  const closeSheet = (): void => setOpenSheet(null);
  const cityName = origin?.source === "city" ? origin.name : undefined;
  const filterName = filter.category === "other" ? (filter.keyword ?? "") : t(`categories.${filter.category}`);
  const isInsurerCategory = filter.category === "branch" || filter.category === "service_center";
  const mapAppSearchText = isInsurerCategory ? `${filterName} ${t("common:appName")}` : filterName;

  function getResultsDetail(): string {
    if (!origin) return t("common:location.locating");
    if (!places?.length) return t("radius", { kilometers: SEARCH_RADIUS_METERS / 1000 });
    return t("resultCount", { count: places.length });
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.mapLand }]}>
      {hasMap && (
        <PlacesMap
          cameraKey={locator.recenterCount}
          origin={origin}
          places={places ?? []}
          padding={{ top: controlsHeight, bottom: panelHeight }}
          onOpen={setOpenPlace}
          onSearchArea={locator.chooseArea}
        />
      )}
      <View
        style={{ paddingTop: insets.top }}
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
      >
        <SearchControls
          originName={origin ? t(`origins.${origin.source}`, { cityName }) : t("common:location.chooseCity")}
          filter={filter}
          isLocating={locator.isLocating}
          onFilterChange={setFilter}
          onChooseCity={() => setOpenSheet("city")}
          onChooseKeyword={() => setOpenSheet("keyword")}
          onLocate={locator.locateDriver}
        />
      </View>
      {!origin && failure ? (
        <ResultsPanel title={t("city.promptTitle")} detail={t("city.promptMessage")}>
          <LocationFailureBanner failure={failure} onRetry={locator.locateDriver} />
          <CitySearch onChoose={locator.chooseCity} />
        </ResultsPanel>
      ) : (
        <ResultsPanel
          title={filterName}
          detail={getResultsDetail()}
          height={hasMap && !isListExpanded ? panelHeight : undefined}
          action={
            hasMap && (
              <Button
                label={t(isListExpanded ? "showMap" : "showList")}
                icon={isListExpanded ? "map" : "list"}
                variant="surface"
                isCompact
                onPress={() => setIsListExpanded(!isListExpanded)}
              />
            )
          }
        >
          {origin ? (
            <PlaceList
              query={query}
              places={places}
              onOpen={setOpenPlace}
              onSearchInMapApp={() => openSearch(mapAppSearchText, origin)}
            />
          ) : (
            <Skeleton />
          )}
        </ResultsPanel>
      )}
      <Sheet isOpen={openSheet === "city"} title={t("common:location.chooseCity")} onClose={closeSheet}>
        <CitySearch
          onChoose={(city) => {
            locator.chooseCity(city);
            closeSheet();
          }}
        />
      </Sheet>
      {openSheet === "keyword" && (
        <KeywordSheet
          onClose={closeSheet}
          onSearch={(keyword) => {
            setFilter({ category: "other", keyword });
            closeSheet();
          }}
        />
      )}
      {openPlace && origin && (
        <PlaceSheet
          place={openPlace}
          originText={t(`place.from.${origin.source}`, { cityName })}
          onClose={() => setOpenPlace(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: "space-between" } });
