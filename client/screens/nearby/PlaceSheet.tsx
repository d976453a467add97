import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAction } from "@/components/CallButton";
import { Row, RowGroup } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import type { Place } from "@/hooks/queries/places";
import { useMapApp } from "@/hooks/useMapApp";
import { CATEGORY_STYLES } from "./categories";
import { useDistanceText } from "./useDistanceText";

interface PlaceSheetProps {
  place: Place;
  /** Says what the distance is measured from. */
  originText: string;
  onClose(): void;
}

export function PlaceSheet({ place, originText, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation("nearby");
  const getDistanceText = useDistanceText();
  const { openDirections } = useMapApp();
  const { name, category, address, phone, isApproximate } = place;

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <RowGroup>
        <Row
          {...CATEGORY_STYLES[category]}
          title={t(`categories.${category}`)}
          detail={address ?? t("place.noAddress")}
        />
        <Row icon="navigation" title={getDistanceText(place)} detail={originText} />
      </RowGroup>
      {isApproximate && <Banner tone="neutral" message={t("place.approximate")} />}
      <Button label={t("place.directions")} icon="corner-up-right" onPress={() => openDirections(place)} />
      {phone && (
        <CallAction phone={phone}>
          {(startCall) => <Button label={t("place.call")} icon="phone" variant="secondary" onPress={startCall} />}
        </CallAction>
      )}
    </Sheet>
  );
}
