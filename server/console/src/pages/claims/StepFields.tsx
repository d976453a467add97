import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, readData } from "../../api/client";
import { SelectField, TextAreaField, TextField } from "../../components/Form";
import { MoneyField } from "../../components/MoneyField";
import { ErrorNotice } from "../../components/Notice";
import { QueryContent } from "../../components/States";
import { formatMoney, formatTime } from "../../format";
import { getToday, shiftDate } from "../surveySlots/dates";
import { useLocationOptions } from "../surveySlots/useLocationOptions";
import type { Claim } from "./labels";
import type { Step } from "./steps";

const MAX_DAY_SLOT_COUNT = 100;

function SurveyFields({ claim }: { claim: Claim }): ReactElement {
  const locationOptions = useLocationOptions();
  const [locationId, setLocationId] = useState(claim.survey?.location.id ?? "");
  const [date, setDate] = useState(() => shiftDate(getToday(), 1));
  const query = { date, locationId: locationId || undefined, limit: MAX_DAY_SLOT_COUNT };
  const slots = useQuery({
    queryKey: ["claimSurveySlots", query],
    queryFn: () => readData(api.GET("/staff/survey-slots", { params: { query } })),
    enabled: date !== "",
  });
  const slotOptions = (slots.data?.items ?? [])
    .filter(({ isCancelled, hasStarted, booked, capacity }) => !isCancelled && !hasStarted && booked < capacity)
    .map(({ id, start, location, booked, capacity }) => [
      id,
      `${formatTime(start, location.timeZone)} · ${location.name} · ${capacity - booked} free`,
    ]);

  return (
    <>
      <div className="columns">
        <SelectField
          autoFocus
          label="Location"
          name="locationId"
          options={{ "": "Any location", ...locationOptions }}
          value={locationId}
          onChange={(event) => setLocationId(event.target.value)}
        />
        <TextField
          label="Date"
          name="date"
          type="date"
          required
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
      </div>
      <SelectField
        label="Slot"
        name="surveySlotId"
        required
        options={{ "": "Choose a slot", ...Object.fromEntries(slotOptions) }}
        hint={slots.isSuccess && slotOptions.length === 0 && "No seat is free. Choose another date or location."}
      />
      <ErrorNotice error={slots.error} />
    </>
  );
}

function RepairFields({ claim }: { claim: Claim }): ReactElement {
  const locationsQuery = useQuery({
    queryKey: ["repairLocations"],
    queryFn: () => readData(api.GET("/staff/locations", { params: { query: { status: "all" } } })),
  });

  return (
    <QueryContent query={locationsQuery}>
      {(locations) => {
        const workshops = locations.filter(
          ({ id, kind, isArchived }) => id === claim.workshop?.id || (kind !== "branch" && !isArchived),
        );
        return (
          <div className="columns">
            <SelectField
              autoFocus
              label="Workshop"
              name="workshopId"
              required
              defaultValue={claim.workshop?.id}
              options={{ "": "Choose a workshop", ...Object.fromEntries(workshops.map(({ id, name }) => [id, name])) }}
              hint={workshops.length === 0 && "Add a workshop under Locations first."}
            />
            <TextField label="Estimated finish" name="repairEta" type="date" defaultValue={claim.repairEta ?? ""} />
          </div>
        );
      }}
    </QueryContent>
  );
}

function ApprovalFields({ claim }: { claim: Claim }): ReactElement {
  return (
    <div className="columns">
      <MoneyField
        autoFocus
        label="Approved amount"
        name="approvedAmount"
        hint={`In rupiah, up to ${formatMoney(claim.sumInsured)}`}
      />
      <MoneyField
        label="Own risk"
        name="deductible"
        defaultAmount={Math.round(claim.deductible)}
        hint="The driver's share of the amount"
      />
    </div>
  );
}

export function StepFields({ claim, step }: { claim: Claim; step: Step }): ReactElement {
  if (step === "book_survey") return <SurveyFields claim={claim} />;
  if (step === "rejected") {
    return (
      <TextAreaField
        autoFocus
        label="Reason"
        name="note"
        required
        maxLength={1000}
        hint="The driver sees this reason. A rejection cannot be undone."
      />
    );
  }

  const isRepairStep = step === "in_repair" || step === "update_repair";
  return (
    <>
      {step === "approved" && <ApprovalFields claim={claim} />}
      {isRepairStep && <RepairFields claim={claim} />}
      <TextAreaField
        autoFocus={step !== "approved" && !isRepairStep}
        label="Note to the driver"
        name="note"
        rows={2}
        maxLength={1000}
        hint="Optional. It appears in the driver's timeline."
      />
    </>
  );
}
