import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { PlateBadge } from "@/components/Badge";
import { Button, IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { CarIllustration } from "@/components/CarIllustration";
import { IconTile } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { SummaryCard, SummaryLabel, SummaryStats, SummaryTitle } from "@/components/SummaryCard";
import { getVehicleName } from "@/components/VehicleSheet";
import { fixedColors } from "@/constants/theme";
import { useChooseActiveVehicle, type Vehicle } from "@/hooks/queries/vehicles";
import { useFormat } from "@/hooks/useFormat";
import { useVehicleOdometer } from "@/hooks/useSyncedRecords";

function useOdometerText(vehicle: Vehicle): string | null {
  const { t } = useTranslation("vehicles");
  const { formatNumber } = useFormat();
  const odometerKm = useVehicleOdometer(vehicle);
  return odometerKm ? t("kilometers", { value: formatNumber(odometerKm) }) : null;
}

function EditButton({ vehicle, color }: { vehicle: Vehicle; color?: string }): ReactElement {
  const { t } = useTranslation("vehicles");
  const navigation = useNavigation();
  return (
    <IconButton
      label={t("editVehicle", { vehicle: getVehicleName(vehicle) })}
      icon="edit-2"
      variant="tinted"
      color={color}
      onPress={() => navigation.navigate("VehicleForm", { vehicleId: vehicle.id })}
    />
  );
}

export function ActiveVehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation("vehicles");
  const odometerText = useOdometerText(vehicle);
  return (
    <SummaryCard>
      <Inline align="flex-start">
        <Stack isFlexible>
          <SummaryLabel>{t("active")}</SummaryLabel>
          <SummaryTitle>{getVehicleName(vehicle)}</SummaryTitle>
        </Stack>
        <EditButton vehicle={vehicle} color={fixedColors.white} />
      </Inline>
      <Inline isWrapping justify="space-between" align="flex-end">
        <CarIllustration width={136} />
        <PlateBadge plate={vehicle.plate} />
      </Inline>
      <SummaryStats
        stats={[
          { label: t("form.year"), value: String(vehicle.year) },
          { label: t("form.odometer"), value: odometerText ?? "—" },
        ]}
      />
    </SummaryCard>
  );
}

export function InactiveVehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation("vehicles");
  const chooseActiveVehicle = useChooseActiveVehicle();
  const odometerText = useOdometerText(vehicle);
  return (
    <Card>
      <Inline gap="md">
        <IconTile name="car" />
        <Stack isFlexible>
          <AppText variant="bodyMedium">{getVehicleName(vehicle)}</AppText>
          <AppText variant="caption" tone="neutral">
            {[vehicle.year, odometerText].filter(Boolean).join(" · ")}
          </AppText>
        </Stack>
        <EditButton vehicle={vehicle} />
      </Inline>
      <Inline isWrapping justify="space-between">
        <PlateBadge plate={vehicle.plate} />
        <Button
          label={t("makeActive")}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => chooseActiveVehicle(vehicle.id)}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexShrink: 1 } });
