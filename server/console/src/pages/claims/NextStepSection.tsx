import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { ApiError } from "../../api/client";
import { Button } from "../../components/Button";
import { DetailList, DrawerSection } from "../../components/Drawer";
import { Form, type FormValues } from "../../components/Form";
import { useToast } from "../../components/Toast";
import { formatAge, formatDate, formatDateTime, formatMoney } from "../../format";
import { buildClaimQuery } from "./claimQuery";
import { ACTION_LABELS, ACTOR_LABELS, CLAIM_ERROR_MESSAGES, type Claim } from "./labels";
import { StepFields } from "./StepFields";
import { listSteps, STEP_LABELS, submitStep, type Step } from "./steps";

interface StepFormProps {
  claim: Claim;
  step: Step;
  onClose(): void;
}

function StepForm({ claim, step, onClose }: StepFormProps): ReactElement {
  const queryClient = useQueryClient();
  const showToast = useToast();
  // The claim refreshes in the background. The edit stays on the version that the form opened with, to detect a conflict.
  const [version, setVersion] = useState(claim.version);
  const mutation = useMutation({ mutationFn: (values: FormValues) => submitStep(claim.id, step, version, values) });

  async function submitForm(values: FormValues): Promise<void> {
    try {
      await mutation.mutateAsync(values);
    } catch (error) {
      if (error instanceof ApiError && error.problem.code === "claim_changed") {
        setVersion(queryClient.getQueryData(buildClaimQuery(claim.id).queryKey)?.version ?? version);
      }
      throw error;
    }
    showToast(STEP_LABELS[step].success);
    onClose();
  }

  return (
    <Form
      submitLabel={STEP_LABELS[step].action}
      isDestructive={step === "rejected"}
      errorMessages={CLAIM_ERROR_MESSAGES}
      actions={<Button onClick={onClose}>Cancel</Button>}
      onSubmit={submitForm}
    >
      <StepFields claim={claim} step={step} />
    </Form>
  );
}

export function NextStepSection({ claim }: { claim: Claim }): ReactElement {
  const [openStep, setOpenStep] = useState<Step | null>(null);
  const { nextActor, nextAction, survey, approvedAmount } = claim;
  const steps = listSteps(claim);

  return (
    <DrawerSection title="Next step">
      <h4 className="claim-next-action">{ACTION_LABELS[nextAction]}</h4>
      <DetailList
        details={{
          "Who acts next":
            nextActor !== "none" && `${ACTOR_LABELS[nextActor]}, waiting for ${formatAge(claim.waitingSince)}`,
          Survey: survey && `${formatDateTime(survey.start, survey.location.timeZone)} · ${survey.location.name}`,
          Approved: approvedAmount && `${formatMoney(approvedAmount)}, own risk ${formatMoney(claim.deductible)}`,
          "Rejected because": claim.rejectionReason,
          Workshop: claim.workshop?.name,
          "Estimated finish": claim.status === "in_repair" && claim.repairEta && formatDate(claim.repairEta),
        }}
      />
      {openStep && <StepForm claim={claim} step={openStep} onClose={() => setOpenStep(null)} />}
      {!openStep && steps.length > 0 && (
        <div className="row">
          {steps.map((step, index) => (
            <Button key={step} variant={index === 0 ? "primary" : "secondary"} onClick={() => setOpenStep(step)}>
              {step === "book_survey" && survey ? "Rebook survey" : STEP_LABELS[step].action}
            </Button>
          ))}
        </div>
      )}
    </DrawerSection>
  );
}
