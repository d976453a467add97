import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, ApiError, readData, type Schemas } from "../../api/client";
import { describeError } from "../../api/errors";
import { Button } from "../../components/Button";
import { DrawerSection } from "../../components/Drawer";
import { Form, TextAreaField, TextField, type FormValues } from "../../components/Form";
import { useToast } from "../../components/Toast";
import type { QueueDetail } from "./display";

type Command = Schemas["RoadsideCommand"];
type Action = Command["action"];
type FormAction = Exclude<Action, "depart" | "arrive" | "complete">;

const ACTION_LABELS: Record<Action, string> = {
  assign: "Assign unit",
  reassign: "Reassign",
  update_eta: "Update ETA",
  depart: "Mark on the way",
  arrive: "Mark on site",
  complete: "Mark done",
  cancel: "Cancel request",
};

const ERROR_MESSAGES = {
  invalid_transition: "The driver or a colleague changed this request first. Nothing was saved.",
};

function buildCommand(action: FormAction, { getText }: FormValues): Command {
  if (action === "cancel") return { action, reason: getText("reason") };
  const etaMinutes = Number(getText("etaMinutes"));
  return action === "update_eta" ? { action, etaMinutes } : { action, etaMinutes, unitName: getText("unitName") };
}

function CommandFields({ action }: { action: FormAction }): ReactElement {
  if (action === "cancel") {
    return (
      <TextAreaField label="Reason" name="reason" hint="The driver reads this." maxLength={300} required autoFocus />
    );
  }
  const hasUnit = action !== "update_eta";
  return (
    <div className="columns">
      {hasUnit && <TextField label="Unit" name="unitName" maxLength={60} required autoFocus={action === "reassign"} />}
      <TextField
        label="ETA in minutes"
        name="etaMinutes"
        type="number"
        min={1}
        max={600}
        required
        autoFocus={!hasUnit}
      />
    </div>
  );
}

export function DispatchPanel({ request }: { request: QueueDetail }): ReactElement | null {
  const { id, allowedActions } = request;
  const showToast = useToast();
  const [selectedAction, setSelectedAction] = useState<FormAction | null>(null);
  const mutation = useMutation({
    mutationFn: (body: Command) =>
      readData(api.POST("/staff/roadside-requests/{id}/commands", { params: { path: { id } }, body })),
    onSuccess() {
      setSelectedAction(null);
      showToast("Saved. The driver is notified.");
    },
    // After a conflict the refetch can remove the form, and its error with it.
    onError(error) {
      const isFieldError = error instanceof ApiError && error.problem.errors.length > 0;
      if (!isFieldError) showToast(describeError(error, ERROR_MESSAGES));
    },
  });
  if (allowedActions.length === 0) return null;

  function selectAction(action: Action): void {
    if (action === "depart" || action === "arrive" || action === "complete") mutation.mutate({ action });
    else setSelectedAction(action);
  }

  const renderActionButton = (action: Action): ReactElement => (
    <Button
      key={action}
      variant={action === allowedActions[0] ? "primary" : "secondary"}
      disabled={mutation.isPending}
      onClick={() => selectAction(action)}
    >
      {ACTION_LABELS[action]}
    </Button>
  );

  const defaultAction = allowedActions.includes("assign") ? "assign" : null;
  const formAction = selectedAction && allowedActions.includes(selectedAction) ? selectedAction : defaultAction;

  return (
    <DrawerSection title="Dispatch">
      {formAction ? (
        <Form
          key={formAction}
          submitLabel={ACTION_LABELS[formAction]}
          isDestructive={formAction === "cancel"}
          errorMessages={ERROR_MESSAGES}
          onSubmit={(values) => mutation.mutateAsync(buildCommand(formAction, values))}
          actions={
            formAction === "assign" ? (
              renderActionButton("cancel")
            ) : (
              <Button onClick={() => setSelectedAction(null)}>Back</Button>
            )
          }
        >
          <CommandFields action={formAction} />
        </Form>
      ) : (
        <div className="row">{allowedActions.map(renderActionButton)}</div>
      )}
    </DrawerSection>
  );
}
