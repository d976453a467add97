import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Drawer } from "../../components/Drawer";
import { CheckboxGroup, Form, SelectField, TextField, type FormValues } from "../../components/Form";
import { useToast } from "../../components/Toast";
import { getToday, shiftDate } from "./dates";
import { useLocationOptions } from "./useLocationOptions";

// In ISO 8601 order, where Sunday is 7.
const WEEKDAYS = { 1: "Mon", 2: "Tue", 3: "Wed", 4: "Thu", 5: "Fri", 6: "Sat", 7: "Sun" };
const TIME_PATTERN = String.raw`([01]?\d|2[0-3])[:.][0-5]\d`;

const ERROR_MESSAGES = {
  invalid_date_range: "Choose a last day on or after the first, at most 92 days in all.",
  no_future_slot: "These days and times give no slot in the future.",
  unknown_location: "This location was archived. Choose another.",
  too_small: "Choose at least one.",
};

/** Reads `9.00, 13:30` as `["09:00", "13:30"]`. */
function parseTimes(text: string): string[] {
  return (text.match(new RegExp(TIME_PATTERN, "g")) ?? []).map((time) => time.replace(".", ":").padStart(5, "0"));
}

interface SlotBatchDrawerProps {
  locationId: string;
  onCreated(locationId: string, startDate: string): void;
  onClose(): void;
}

export function SlotBatchDrawer({ locationId, onCreated, onClose }: SlotBatchDrawerProps): ReactElement {
  const showToast = useToast();
  const locationOptions = useLocationOptions();
  const today = getToday();
  const { mutateAsync: createSlots } = useMutation({
    mutationFn: ({ getText, getList }: FormValues) =>
      readData(
        api.POST("/staff/survey-slots", {
          body: {
            locationId: getText("locationId"),
            startDate: getText("startDate"),
            endDate: getText("endDate"),
            weekdays: getList("weekdays").map((weekday) => Number(weekday) % 7),
            times: parseTimes(getText("times")),
            capacity: Number(getText("capacity")),
          },
        }),
      ),
    onSuccess({ createdCount, skippedCount }, { getText }) {
      const skipped = skippedCount > 0 ? ` Skipped ${skippedCount} that already exist or have passed.` : "";
      showToast(`Created ${createdCount} ${createdCount === 1 ? "slot" : "slots"}.${skipped}`);
      onCreated(getText("locationId"), getText("startDate"));
    },
  });

  return (
    <Drawer title="Create slots" subtitle="Drivers can book from 1 to 14 days ahead." onClose={onClose}>
      <Form submitLabel="Create slots" errorMessages={ERROR_MESSAGES} onSubmit={createSlots}>
        <SelectField
          label="Location"
          name="locationId"
          required
          defaultValue={locationId}
          options={{ "": "Choose a location", ...locationOptions }}
        />
        <div className="columns">
          <TextField
            label="First day"
            name="startDate"
            type="date"
            required
            min={today}
            defaultValue={shiftDate(today, 1)}
          />
          <TextField
            label="Last day"
            name="endDate"
            type="date"
            required
            min={today}
            defaultValue={shiftDate(today, 14)}
          />
        </div>
        <CheckboxGroup
          label="Days of the week"
          name="weekdays"
          options={WEEKDAYS}
          defaultValues={["1", "2", "3", "4", "5"]}
        />
        <TextField
          label="Start times"
          name="times"
          required
          pattern={String.raw`\s*(${TIME_PATTERN}[,;\s]*){1,24}`}
          title="Times such as 09:00, 13:30"
          defaultValue="09:00, 10:00, 13:00, 15:00"
          hint="In the location's time zone, separated by commas."
        />
        <TextField label="Cars per slot" name="capacity" type="number" required min={1} max={50} defaultValue={3} />
      </Form>
    </Drawer>
  );
}
