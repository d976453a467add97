import type { ReactElement } from "react";
import { CheckboxGroup, SelectField, TextField, type FormValues } from "../../components/Form";
import { MoneyField } from "../../components/MoneyField";
import { parseMoney } from "../../format";
import { COVERAGE_LABELS, EXTENSION_LABELS, type Period, type Policy } from "./labels";

export type HolderValues = Pick<Policy, "policyNumber" | "holderName" | "plate">;
export type PeriodValues = Omit<Period, "id">;

export function HolderFields({ policy }: { policy?: HolderValues }): ReactElement {
  return (
    <>
      <div className="columns">
        <TextField
          label="Policy number"
          name="policyNumber"
          required
          maxLength={40}
          defaultValue={policy?.policyNumber}
        />
        <TextField label="Plate" name="plate" required maxLength={20} defaultValue={policy?.plate} />
      </div>
      <TextField label="Holder" name="holderName" required maxLength={120} defaultValue={policy?.holderName} />
    </>
  );
}

export function readHolderValues({ getText }: FormValues): HolderValues {
  return { policyNumber: getText("policyNumber"), holderName: getText("holderName"), plate: getText("plate") };
}

export function PeriodFields({ period }: { period?: PeriodValues }): ReactElement {
  return (
    <>
      <div className="columns">
        <TextField label="Start date" name="startDate" type="date" required defaultValue={period?.startDate} />
        <TextField
          label="End date"
          name="endDate"
          type="date"
          hint="The last covered day."
          required
          defaultValue={period?.endDate}
        />
      </div>
      <SelectField label="Coverage" name="coverage" options={COVERAGE_LABELS} defaultValue={period?.coverage} />
      <div className="columns">
        <MoneyField label="Sum insured (Rp)" name="sumInsured" defaultAmount={period?.sumInsured} />
        <MoneyField label="Own risk (Rp)" name="deductible" defaultAmount={period?.deductible} />
      </div>
      <CheckboxGroup
        label="Extensions"
        name="extensions"
        options={EXTENSION_LABELS}
        defaultValues={period?.extensions}
      />
    </>
  );
}

export function readPeriodValues({ getText, getList }: FormValues): PeriodValues {
  return {
    startDate: getText("startDate"),
    endDate: getText("endDate"),
    coverage: getText("coverage") as Period["coverage"],
    sumInsured: parseMoney(getText("sumInsured")),
    deductible: parseMoney(getText("deductible")),
    extensions: getList("extensions") as Period["extensions"],
  };
}
