import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { useLeaveForm } from "@/components/DiscardGuard";
import { ExportExpensesButton } from "@/components/ExportExpensesButton";
import { ConfirmSheet } from "@/components/Sheet";
import { getVehicleName } from "@/components/VehicleSheet";
import { useDeleteVehicle, type Vehicle } from "@/hooks/queries/vehicles";
import { useToast } from "@/hooks/useToast";

export function DeleteVehicleButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation(["vehicles", "common"]);
  const showToast = useToast();
  const leaveForm = useLeaveForm();
  const deleteVehicle = useDeleteVehicle(vehicle.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getVehicleName(vehicle);

  function finishDeletion(): void {
    setIsConfirming(false);
    showToast({ message: t("deletion.done", { vehicle: name }) });
    leaveForm();
  }

  return (
    <>
      <Button label={t("deletion.action")} icon="trash-2" variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("deletion.title", { vehicle: name })}
        message={t("deletion.message")}
        confirmLabel={t("common:delete")}
        isBusy={deleteVehicle.isPending}
        onConfirm={() => deleteVehicle.mutate(undefined, { onSuccess: finishDeletion })}
        onClose={() => setIsConfirming(false)}
      >
        <ExportExpensesButton vehicleId={vehicle.id} />
      </ConfirmSheet>
    </>
  );
}
