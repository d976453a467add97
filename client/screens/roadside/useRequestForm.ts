import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useProfile } from "@/hooks/queries/profile";
import { useCreateRoadsideRequest, useOpenRoadsideRequest } from "@/hooks/queries/roadside";
import { useActiveVehicle, useVehicles } from "@/hooks/queries/vehicles";
import type { Position } from "@/lib/adapters/types";
import { ApiError, isRetryableError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { isFixPoor } from "@/lib/domain/roadsideProgress";
import { playSuccessHaptic } from "@/lib/haptics";
import { formatPhone } from "@/lib/i18n/format";
import type { RoadsideProblem } from "./appearance";

/** A property is absent until the driver or the GPS sets it. */
interface RequestEdits {
  problem?: RoadsideProblem;
  position?: Position;
  vehicleId?: string;
  callbackPhone?: string;
  note?: string;
}

export type RequestForm = ReturnType<typeof useRequestForm>;

/** Lives above the form's fields, so that the input survives a lost connection. */
export function useRequestForm(onSent: (requestId: string) => void) {
  const { data: profile } = useProfile();
  const { data: vehicles } = useVehicles();
  const activeVehicle = useActiveVehicle();
  const openRequestQuery = useOpenRoadsideRequest();
  const creation = useCreateRoadsideRequest();
  const [id] = useState(randomUUID);
  const [edits, setEdits] = useState<RequestEdits>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingPosition, setIsConfirmingPosition] = useState(false);
  const [unansweredAtMs, setUnansweredAtMs] = useState<number | null>(null);

  const { problem, position, note = "", callbackPhone = formatPhone(profile?.phone ?? "") } = edits;
  const vehicle = vehicles?.find((candidate) => candidate.id === edits.vehicleId) ?? activeVehicle;
  // After a call without an answer, only a later load of the open request shows whether it arrived.
  const isOutcomeUnknown = unansweredAtMs !== null && openRequestQuery.dataUpdatedAt < unansweredAtMs;
  const serverErrors = creation.error instanceof ApiError ? creation.error.fieldErrors : [];

  function sendInput(input: Schemas["RoadsideRequestInput"]): void {
    creation.mutate(input, {
      onSuccess() {
        playSuccessHaptic();
        onSent(id);
      },
      onError: (error) => setUnansweredAtMs(isRetryableError(error) ? Date.now() : null),
    });
  }

  function submitForm({ isPositionConfirmed = false } = {}): void {
    if (isOutcomeUnknown && creation.variables) return sendInput(creation.variables);
    setHasSubmitted(true);
    if (!problem || !position || !vehicle) return;
    const needsConfirmation = isFixPoor(position) && !isPositionConfirmed;
    setIsConfirmingPosition(needsConfirmation);
    if (needsConfirmation) return;
    sendInput({ id, vehicleId: vehicle.id, problem, ...position, callbackPhone, note: note.trim() || null });
  }

  return {
    values: { problem, position, vehicle, callbackPhone, note },
    hasSubmitted,
    isPhoneRefused:
      serverErrors.some(({ field }) => field === "callbackPhone") &&
      creation.variables?.callbackPhone === callbackPhone,
    isSending: creation.isPending,
    isSent: creation.isSuccess,
    isOutcomeUnknown,
    isConfirmingPosition,
    editValues: (changes: RequestEdits) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    closeConfirmation: () => setIsConfirmingPosition(false),
    submitForm,
  };
}
