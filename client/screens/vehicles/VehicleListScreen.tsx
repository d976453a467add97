import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Screen } from "@/components/Screen";
import { EmptyState, QueryContent, Skeleton } from "@/components/States";
import { useActiveVehicle, useVehicles } from "@/hooks/queries/vehicles";
import type { ScreenProps } from "@/navigation/types";
import { ActiveVehicleCard, InactiveVehicleCard } from "./VehicleCards";

export function VehicleListScreen({ navigation }: ScreenProps<"VehicleList">): ReactElement {
  const { t } = useTranslation(["vehicles", "common"]);
  const query = useVehicles();
  const activeVehicle = useActiveVehicle();
  const addAction = {
    label: t("common:vehicles.add"),
    icon: "plus",
    onPress: () => navigation.navigate("VehicleForm"),
  } as const;

  // Choosing another vehicle scrolls to the top, where it now is.
  return (
    <Screen
      title={t("title")}
      contentKey={activeVehicle?.id}
      footer={activeVehicle && <Button {...addAction} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<Skeleton hasSummary rowCount={2} />}>
        {(vehicles) =>
          activeVehicle ? (
            <>
              <OfflineBanner />
              <ActiveVehicleCard vehicle={activeVehicle} />
              <AppText variant="caption" tone="neutral" isCentered>
                {t("activeNote")}
              </AppText>
              {vehicles.length > 1 && (
                <Section title={t("others")}>
                  {vehicles
                    .filter(({ id }) => id !== activeVehicle.id)
                    .map((vehicle) => (
                      <InactiveVehicleCard key={vehicle.id} vehicle={vehicle} />
                    ))}
                </Section>
              )}
            </>
          ) : (
            <EmptyState icon="car" title={t("emptyTitle")} message={t("emptyMessage")} action={addAction} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
