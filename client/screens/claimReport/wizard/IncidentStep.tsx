import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { ChoiceTiles } from "@/components/Choices";
import { DateField, TimeField } from "@/components/DateField";
import { Field } from "@/components/Field";
import { LocationPicker } from "@/components/LocationPicker";
import { Inline } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { useNow } from "@/hooks/useNow";
import { getIncidentInstant, type IncidentType } from "@/lib/domain/claimDraft";
import { getZonedDateTime } from "@/lib/domain/incidentTime";
import { INCIDENT_APPEARANCES } from "./incidentTypes";
import { OptionalDetails } from "./OptionalDetails";
import type { StepProps } from "./stepProps";

// After this long the driver may have left, so the phone's position is used only on request.
const AT_SCENE_MINUTES = 30;

export function IncidentStep({ draft, coverage, getError, onChange }: StepProps): ReactElement {
  const { t } = useTranslation(["claimReport", "claims"]);
  const now = useNow();
  const incidentAt = getIncidentInstant(draft);
  const typeChoices = (Object.keys(INCIDENT_APPEARANCES) as IncidentType[]).map((value) => ({
    value,
    label: t(`claims:types.${value}`),
    ...INCIDENT_APPEARANCES[value],
  }));

  return (
    <>
      <Field label={t("incident.type")} error={getError("typeMissing")}>
        <ChoiceTiles columnCount={2} choices={typeChoices} value={draft.type} onChange={(type) => onChange({ type })} />
      </Field>
      <TextField
        label={t("incident.description")}
        multiline
        hint={t("incident.descriptionHint")}
        error={getError("descriptionMissing")}
        maxLength={2000}
        value={draft.description}
        onChangeText={(description) => onChange({ description })}
      />
      <Inline gap="md" align="flex-start" isWrapping>
        <View style={styles.dateColumn}>
          <DateField
            label={t("incident.date")}
            value={draft.incidentDate ?? null}
            maxDate={getZonedDateTime(now, draft.timeZone).date}
            error={getError("dateMissing")}
            onChange={(incidentDate) => onChange({ incidentDate })}
          />
        </View>
        <View style={styles.dateColumn}>
          <TimeField
            label={t("incident.time", { zone: draft.timeZone })}
            value={draft.incidentTime ?? null}
            error={getError("timeMissing", "timeInFuture")}
            onChange={(incidentTime) => onChange({ incidentTime })}
          />
        </View>
      </Inline>
      {coverage.gap === "confirmed" && (
        <Banner tone="danger" icon="shield-off" message={t("problems.policyNotActive")} />
      )}
      {coverage.gap === "suspected" && <Banner tone="warning" icon="shield" message={t("incident.maybeUncovered")} />}
      <Field label={t("incident.location")} error={getError("positionMissing")}>
        <LocationPicker
          mapHeight={170}
          value={draft.position ?? null}
          shouldLocateOnMount={incidentAt !== undefined && differenceInMinutes(now, incidentAt) < AT_SCENE_MINUTES}
          onChange={(position) => onChange({ position })}
        />
      </Field>
      <TextField
        label={t("incident.landmark")}
        isOptional
        placeholder={t("incident.landmarkPlaceholder")}
        maxLength={200}
        value={draft.landmark}
        onChangeText={(landmark) => onChange({ landmark })}
      />
      <OptionalDetails {...{ draft, onChange }} />
    </>
  );
}

const styles = StyleSheet.create({ dateColumn: { flexGrow: 1, flexBasis: 160 } });
