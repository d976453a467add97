import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Drawer } from "../../components/Drawer";
import { Form, type FormValues } from "../../components/Form";
import { useToast } from "../../components/Toast";
import { POLICY_ERROR_MESSAGES } from "./labels";
import { HolderFields, PeriodFields, readHolderValues, readPeriodValues } from "./policyFields";

interface NewPolicyDrawerProps {
  onCreated(id: string): void;
  onClose(): void;
}

export function NewPolicyDrawer({ onCreated, onClose }: NewPolicyDrawerProps): ReactElement {
  const showToast = useToast();
  const creation = useMutation({
    mutationFn: (values: FormValues) =>
      readData(api.POST("/staff/policies", { body: { ...readHolderValues(values), ...readPeriodValues(values) } })),
    onSuccess({ id }) {
      showToast("Policy added");
      onCreated(id);
    },
  });

  return (
    <Drawer title="Add policy" onClose={onClose}>
      <div className="card">
        <Form submitLabel="Save policy" errorMessages={POLICY_ERROR_MESSAGES} onSubmit={creation.mutateAsync}>
          <HolderFields />
          <PeriodFields />
        </Form>
      </div>
    </Drawer>
  );
}
