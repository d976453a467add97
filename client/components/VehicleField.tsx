import { useState, type ReactElement } from "react";
import { useVehicles } from "@/hooks/queries/vehicles";
import { PickerField, type FieldProps } from "./Field";
import { getVehicleName, VehicleSheet } from "./VehicleSheet";

interface VehicleFieldProps extends FieldProps {
  value: string | null;
  /** What a null `value` means, such as "No vehicle". */
  emptyLabel: string;
  onChange(vehicleId: string | null): void;
}

export function VehicleField({ value, emptyLabel, onChange, ...fieldProps }: VehicleFieldProps): ReactElement {
  const vehicle = useVehicles().data?.find(({ id }) => id === value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={vehicle && `${getVehicleName(vehicle)} · ${vehicle.plate}`}
        placeholder={emptyLabel}
        onPress={() => setIsOpen(true)}
      />
      <VehicleSheet
        isOpen={isOpen}
        selectedId={value}
        emptyChoice={{ label: emptyLabel, onClear: () => onChange(null) }}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
