import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PlateBadge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CarIllustration } from "@/components/CarIllustration";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/Stack";
import { SkeletonBlock } from "@/components/States";
import { SummaryBody, SummaryCard, SummaryLabel, SummaryTitle } from "@/components/SummaryCard";
import { Touchable } from "@/components/Touchable";
import { getVehicleName, VehicleSheet } from "@/components/VehicleSheet";
import { fixedColors, spacing } from "@/constants/theme";
import { useActiveVehicle, useChooseActiveVehicle, useVehicles, type Vehicle } from "@/hooks/queries/vehicles";
import { useErrorText } from "@/hooks/useErrorText";
import { VehicleStats } from "./VehicleStats";

function AddVehiclePrompt(): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  return (
    <SummaryCard style={styles.prompt}>
      <Stack gap="sm" align="center">
        <CarIllustration />
        <SummaryTitle role="heading" isCentered>
          {t("addCarTitle")}
        </SummaryTitle>
        <SummaryBody isCentered>{t("addCarMessage")}</SummaryBody>
      </Stack>
      <Button
        label={t("common:vehicles.add")}
        icon="plus"
        variant="onSummary"
        onPress={() => navigation.navigate("VehicleForm")}
      />
    </SummaryCard>
  );
}

function ActiveVehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation("home");
  const chooseActiveVehicle = useChooseActiveVehicle();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = getVehicleName(vehicle);

  return (
    <SummaryCard>
      <Touchable
        label={t("switchVehicle", { vehicle: `${name}, ${vehicle.plate}` })}
        onPress={() => setIsChoosing(true)}
      >
        <Inline isWrapping justify="space-between">
          <Stack style={styles.shrinking}>
            <SummaryLabel>{t("activeVehicle")}</SummaryLabel>
            <Inline gap="xs">
              <SummaryTitle style={styles.shrinking}>{name}</SummaryTitle>
              <Icon name="chevron-down" color={fixedColors.white} />
            </Inline>
          </Stack>
          <PlateBadge plate={vehicle.plate} />
        </Inline>
      </Touchable>
      <VehicleStats vehicle={vehicle} />
      <VehicleSheet
        isOpen={isChoosing}
        selectedId={vehicle.id}
        onSelect={chooseActiveVehicle}
        onClose={() => setIsChoosing(false)}
      />
    </SummaryCard>
  );
}

export function VehicleSummary(): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { data: vehicles, error, isPaused, refetch } = useVehicles();
  const activeVehicle = useActiveVehicle();
  if (activeVehicle) return <ActiveVehicleCard vehicle={activeVehicle} />;
  if (vehicles) return <AddVehiclePrompt />;
  if (isPaused) return null;
  if (error)
    return (
      <Banner
        tone="danger"
        icon="cloud-off"
        message={getErrorText(error)}
        action={{ label: t("retry"), onPress: refetch }}
      />
    );
  return <SkeletonBlock height={150} />;
}

const styles = StyleSheet.create({
  prompt: { padding: spacing.xxl, paddingTop: spacing.xxxl, gap: spacing.lg },
  shrinking: { flexShrink: 1 },
});
