import { useMutation } from "@tanstack/react-query";
import { addDays, addYears, formatISO, parseISO } from "date-fns";
import { useState, type ReactElement } from "react";
import { RefreshCw } from "react-feather";
import { api, readData } from "../../api/client";
import { Button } from "../../components/Button";
import { ConfirmButton } from "../../components/ConfirmButton";
import { DetailList, DrawerSection } from "../../components/Drawer";
import { Form, type FormValues } from "../../components/Form";
import { ErrorNotice } from "../../components/Notice";
import { useToast } from "../../components/Toast";
import { formatMoney } from "../../format";
import {
  COVERAGE_LABELS,
  EXTENSION_LABELS,
  formatPeriod,
  POLICY_ERROR_MESSAGES,
  type Period,
  type Policy,
} from "./labels";
import { PeriodFields, readPeriodValues, type PeriodValues } from "./policyFields";

/** The year after `period`, on the same terms. */
function buildRenewal(period: Period): PeriodValues {
  const endDate = parseISO(period.endDate);
  return {
    ...period,
    startDate: formatISO(addDays(endDate, 1), { representation: "date" }),
    endDate: formatISO(addYears(endDate, 1), { representation: "date" }),
  };
}

interface PeriodFormProps {
  initialValues: PeriodValues;
  savePeriod(body: PeriodValues): Promise<unknown>;
  onClose(): void;
}

function PeriodForm({ initialValues, savePeriod, onClose }: PeriodFormProps): ReactElement {
  const showToast = useToast();
  const saving = useMutation({
    mutationFn: (values: FormValues) => savePeriod(readPeriodValues(values)),
    onSuccess() {
      showToast("Period saved");
      onClose();
    },
  });

  return (
    <Form
      submitLabel="Save period"
      errorMessages={POLICY_ERROR_MESSAGES}
      actions={<Button onClick={onClose}>Cancel</Button>}
      onSubmit={saving.mutateAsync}
    >
      <PeriodFields period={initialValues} />
    </Form>
  );
}

function PeriodItem({ policy, period }: { policy: Policy; period: Period }): ReactElement {
  const [original, setOriginal] = useState<Period | null>(null);
  const params = { path: { id: policy.id, periodId: period.id } };
  const deletion = useMutation({
    mutationFn: () => readData(api.DELETE("/staff/policies/{id}/periods/{periodId}", { params })),
  });

  return (
    <div className="stack policy-period" role="group" aria-label={formatPeriod(period)}>
      <strong>{formatPeriod(period)}</strong>
      {original ? (
        <PeriodForm
          initialValues={original}
          savePeriod={(values) =>
            readData(api.PUT("/staff/policies/{id}/periods/{periodId}", { params, body: { ...values, original } }))
          }
          onClose={() => setOriginal(null)}
        />
      ) : (
        <>
          <DetailList
            details={{
              Coverage: COVERAGE_LABELS[period.coverage],
              "Sum insured": formatMoney(period.sumInsured),
              "Own risk": formatMoney(period.deductible),
              Extensions: period.extensions.map((extension) => EXTENSION_LABELS[extension]).join(", ") || "None",
            }}
          />
          <ErrorNotice error={deletion.error} messages={POLICY_ERROR_MESSAGES} />
          <div className="row">
            <Button onClick={() => setOriginal(period)}>Edit period</Button>
            {policy.periods.length > 1 && (
              <ConfirmButton
                label="Delete period"
                question="These dates will no longer be covered."
                isBusy={deletion.isPending}
                onConfirm={deletion.mutate}
              />
            )}
          </div>
        </>
      )}
    </div>
  );
}

export function PeriodsSection({ policy }: { policy: Policy }): ReactElement {
  const [isRenewing, setIsRenewing] = useState(false);
  const params = { path: { id: policy.id } };

  return (
    <DrawerSection title="Periods">
      {isRenewing ? (
        <PeriodForm
          initialValues={buildRenewal(policy.periods.at(-1) ?? policy.currentPeriod)}
          savePeriod={(body) => readData(api.POST("/staff/policies/{id}/periods", { params, body }))}
          onClose={() => setIsRenewing(false)}
        />
      ) : (
        <div className="row">
          <Button variant="primary" icon={RefreshCw} onClick={() => setIsRenewing(true)}>
            Renew
          </Button>
        </div>
      )}
      {policy.periods.toReversed().map((period) => (
        <PeriodItem key={period.id} policy={policy} period={period} />
      ))}
    </DrawerSection>
  );
}
