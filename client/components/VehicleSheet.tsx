import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useVehicles, type Vehicle } from "@/hooks/queries/vehicles";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row, RowGroup } from "./Row";
import { Sheet } from "./Sheet";

export function getVehicleName({ make, model }: Pick<Vehicle, "make" | "model">): string {
  return `${make} ${model}`;
}

interface VehicleSheetProps {
  isOpen: boolean;
  selectedId: string | null | undefined;
  /** Adds a choice for "no vehicle", which calls `onClear`. */
  emptyChoice?: { label: string; onClear(): void };
  onSelect(vehicleId: string): void;
  onClose(): void;
}

export function VehicleSheet({ isOpen, selectedId, emptyChoice, onSelect, onClose }: VehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: vehicles = [] } = useVehicles();
  const renderMark = (isSelected: boolean): ReactElement => (
    <Icon name={isSelected ? "check-circle" : "circle"} tone={isSelected ? "primary" : "neutral"} />
  );

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} title={t("vehicles.choose")} onClose={onClose}>
      <RowGroup>
        {vehicles.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon="car"
            title={getVehicleName(vehicle)}
            detail={vehicle.plate}
            trailing={renderMark(vehicle.id === selectedId)}
            onPress={() => closeAndRun(() => onSelect(vehicle.id))}
          />
        ))}
        {emptyChoice && (
          <Row
            icon="minus"
            tone="neutral"
            title={emptyChoice.label}
            trailing={renderMark(!selectedId)}
            onPress={() => closeAndRun(emptyChoice.onClear)}
          />
        )}
      </RowGroup>
      <Button
        label={t("vehicles.add")}
        icon="plus"
        variant="surface"
        onPress={() => closeAndRun(() => navigation.navigate("VehicleForm"))}
      />
    </Sheet>
  );
}
