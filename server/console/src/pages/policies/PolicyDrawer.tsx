import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Plate } from "../../components/Badge";
import { Button } from "../../components/Button";
import { ConfirmButton } from "../../components/ConfirmButton";
import { DetailList, Drawer, DrawerSection } from "../../components/Drawer";
import { Form } from "../../components/Form";
import { ErrorNotice } from "../../components/Notice";
import { QueryContent } from "../../components/States";
import { useToast } from "../../components/Toast";
import { POLICY_ERROR_MESSAGES, PolicyStatusBadge, type Policy } from "./labels";
import { PeriodsSection } from "./PeriodsSection";
import { HolderFields, readHolderValues, type HolderValues } from "./policyFields";

function HolderSection({ policy }: { policy: Policy }): ReactElement {
  const showToast = useToast();
  // The form edits the values that it opened with; a background refetch must not hide a conflict.
  const [original, setOriginal] = useState<HolderValues | null>(null);
  const update = useMutation({
    mutationFn: (body: HolderValues & { original: HolderValues }) =>
      readData(api.PUT("/staff/policies/{id}", { params: { path: { id: policy.id } }, body })),
    onSuccess() {
      showToast("Policy saved");
      setOriginal(null);
    },
  });

  return (
    <DrawerSection title="Policy">
      {original ? (
        <Form
          submitLabel="Save policy"
          errorMessages={POLICY_ERROR_MESSAGES}
          actions={<Button onClick={() => setOriginal(null)}>Cancel</Button>}
          onSubmit={(values) => update.mutateAsync({ ...readHolderValues(values), original })}
        >
          <HolderFields policy={original} />
        </Form>
      ) : (
        <>
          <DetailList details={{ Holder: policy.holderName, Plate: <Plate plate={policy.plate} /> }} />
          <div className="row">
            <Button onClick={() => setOriginal(policy)}>Edit policy</Button>
          </div>
        </>
      )}
    </DrawerSection>
  );
}

function AccountSection({ policy: { id, account } }: { policy: Policy }): ReactElement {
  const showToast = useToast();
  const unlinking = useMutation({
    mutationFn: () => readData(api.DELETE("/staff/policies/{id}/link", { params: { path: { id } } })),
    onSuccess: () => showToast("Policy unlinked"),
  });

  return (
    <DrawerSection title="App account">
      {account ? (
        <>
          <DetailList details={{ Name: account.name, "E-mail": account.email }} />
          <ErrorNotice error={unlinking.error} />
          <div className="row">
            <ConfirmButton
              label="Unlink"
              question="The driver keeps past claims but cannot report new ones."
              isBusy={unlinking.isPending}
              onConfirm={unlinking.mutate}
            />
          </div>
        </>
      ) : (
        <p>Not linked. A driver links it in the app with the policy number and plate.</p>
      )}
    </DrawerSection>
  );
}

export function PolicyDrawer({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const query = useQuery({
    queryKey: ["policy", id],
    queryFn: () => readData(api.GET("/staff/policies/{id}", { params: { path: { id } } })),
  });

  return (
    <Drawer
      title={query.data?.policyNumber ?? "Policy"}
      subtitle={query.data && <PolicyStatusBadge status={query.data.status} />}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {(policy) => (
          <>
            <HolderSection policy={policy} />
            <PeriodsSection policy={policy} />
            <AccountSection policy={policy} />
          </>
        )}
      </QueryContent>
    </Drawer>
  );
}
