import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Drawer } from "../../components/Drawer";
import { Form, SelectField, TextAreaField, TextField, type FormValues } from "../../components/Form";
import { MapLink } from "../../components/MapLink";
import { useToast } from "../../components/Toast";
import { formatPhone } from "../../format";
import { KIND_LABELS, type InsurerLocation } from "./labels";

const TIME_ZONE_LABELS: Record<InsurerLocation["timeZone"], string> = {
  WIB: "WIB (Sumatra, Java, West and Central Kalimantan)",
  WITA: "WITA (Bali, Nusa Tenggara, Sulawesi, other Kalimantan)",
  WIT: "WIT (Maluku, Papua)",
};

const OUTSIDE_INDONESIA = "This is outside Indonesia. Check the sign and the order.";

const ERROR_MESSAGES = {
  too_small: OUTSIDE_INDONESIA,
  too_large: OUTSIDE_INDONESIA,
  version_conflict:
    "A colleague changed this location, so nothing was saved. Close and reopen it to see their version.",
};

type LocationValues = Omit<InsurerLocation, "id" | "version">;

function readLocation({ getText }: FormValues): LocationValues {
  return {
    kind: getText("kind") as InsurerLocation["kind"],
    name: getText("name"),
    address: getText("address"),
    phone: getText("phone") || null,
    lat: Number(getText("lat")),
    lng: Number(getText("lng")),
    timeZone: getText("timeZone") as InsurerLocation["timeZone"],
    isArchived: getText("status") === "archived",
  };
}

/** Edits `initialLocation`, or adds a location if it is undefined. */
export function LocationDrawer({
  initialLocation,
  onClose,
}: {
  initialLocation?: InsurerLocation;
  onClose(): void;
}): ReactElement {
  // The form edits the version that it opened with; a background refetch must not hide a conflict.
  const [location] = useState(initialLocation);
  const showToast = useToast();
  const saveMutation = useMutation({
    mutationFn: (body: LocationValues) =>
      readData(
        location
          ? api.PUT("/staff/locations/{id}", {
              params: { path: { id: location.id } },
              body: { ...body, version: location.version },
            })
          : api.POST("/staff/locations", { body }),
      ),
    onSuccess: ({ name }) => {
      showToast(`Saved ${name}`);
      onClose();
    },
  });
  const coordinateProps = { type: "number", step: "any", required: true };

  return (
    <Drawer title={location?.name ?? "Add location"} subtitle={location && <MapLink {...location} />} onClose={onClose}>
      <Form
        submitLabel="Save location"
        errorMessages={ERROR_MESSAGES}
        onSubmit={(values) => saveMutation.mutateAsync(readLocation(values))}
      >
        <SelectField label="Type" name="kind" options={KIND_LABELS} defaultValue={location?.kind} />
        <TextField label="Name" name="name" required maxLength={120} defaultValue={location?.name} />
        <TextAreaField
          label="Address"
          name="address"
          required
          rows={2}
          maxLength={300}
          defaultValue={location?.address}
        />
        <TextField label="Phone (optional)" name="phone" type="tel" defaultValue={formatPhone(location?.phone ?? "")} />
        <div className="columns">
          <TextField
            label="Latitude"
            name="lat"
            hint="Such as -6.2607"
            defaultValue={location?.lat}
            {...coordinateProps}
          />
          <TextField
            label="Longitude"
            name="lng"
            hint="Such as 106.8137"
            defaultValue={location?.lng}
            {...coordinateProps}
          />
        </div>
        <SelectField
          label="Time zone"
          name="timeZone"
          hint="Survey times at this location are shown in this zone."
          options={TIME_ZONE_LABELS}
          defaultValue={location?.timeZone}
        />
        {location && (
          <SelectField
            label="Status"
            name="status"
            hint="An archived location is no longer offered. Surveys that are already booked there stay booked."
            options={{ open: "Open", archived: "Archived" }}
            defaultValue={location.isArchived ? "archived" : "open"}
          />
        )}
      </Form>
    </Drawer>
  );
}
