import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryContent, Skeleton } from "@/components/States";
import { useVehicles } from "@/hooks/queries/vehicles";

/** Shown while the vehicles load, and when the driver has none. */
export function NoVehiclePlaceholder(): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const navigation = useNavigation();
  return (
    <QueryContent query={useVehicles()} skeleton={<Skeleton hasSummary />}>
      {() => (
        <EmptyState
          icon="car"
          title={t("empty.noVehicleTitle")}
          message={t("empty.noVehicleMessage")}
          action={{ label: t("common:vehicles.add"), icon: "plus", onPress: () => navigation.navigate("VehicleForm") }}
        />
      )}
    </QueryContent>
  );
}
