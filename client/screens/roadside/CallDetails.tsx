import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlateBadge } from "@/components/Badge";
import { formatCoordinates } from "@/components/LocationPicker";
import { Row, RowGroup } from "@/components/Row";
import { Stack } from "@/components/Stack";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { getVehicleName } from "@/components/VehicleSheet";
import type { RequestForm } from "./useRequestForm";

/** What the driver reads out to the assistance line when the request cannot be sent. */
export function CallDetails({ position, vehicle }: RequestForm["values"]): ReactElement {
  const { t } = useTranslation("roadside");
  return (
    <>
      <SummaryCard>
        <Stack gap="xs">
          <SummaryLabel>{t("call.position")}</SummaryLabel>
          <SummaryTitle selectable>{position ? formatCoordinates(position) : t("call.noPosition")}</SummaryTitle>
        </Stack>
        <SummaryBody>{t(position ? "call.readOut" : "call.describe")}</SummaryBody>
      </SummaryCard>
      {vehicle && (
        <RowGroup>
          <Row icon="car" title={getVehicleName(vehicle)} trailing={<PlateBadge plate={vehicle.plate} />} />
        </RowGroup>
      )}
    </>
  );
}
