import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { EmptyState, QueryContent } from "@/components/States";
import { useActiveVehicle, useVehicles } from "@/hooks/queries/vehicles";
import type { ScreenProps } from "@/navigation/types";
import { QuoteForm } from "./QuoteForm";

export function QuoteRequestScreen({ navigation }: ScreenProps<"QuoteRequest">): ReactElement {
  const { t } = useTranslation(["quotes", "common"]);
  const vehiclesQuery = useVehicles();
  const activeVehicle = useActiveVehicle();
  const header = {
    title: t("request.title"),
    headerRight: <IconButton label={t("list.title")} icon="list" onPress={() => navigation.navigate("QuoteList")} />,
  };

  if (activeVehicle) {
    return (
      <QuoteForm
        header={header}
        defaultVehicle={activeVehicle}
        onSent={({ id }) => navigation.replace("QuoteDetail", { quoteId: id })}
      />
    );
  }
  return (
    <Screen {...header}>
      <QueryContent query={vehiclesQuery}>
        {() => (
          <EmptyState
            icon="car"
            title={t("request.noVehicleTitle")}
            message={t("request.noVehicleMessage")}
            action={{
              label: t("common:vehicles.add"),
              icon: "plus",
              onPress: () => navigation.navigate("VehicleForm"),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
