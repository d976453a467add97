import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { OfflineBanner } from "@/components/Banner";
import { Section } from "@/components/Card";
import { formatCoordinates } from "@/components/LocationPicker";
import { Photo } from "@/components/Photo";
import { Row, RowGroup } from "@/components/Row";
import { Inline } from "@/components/Stack";
import { radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { getIncidentInstant } from "@/lib/domain/claimDraft";
import { SurveyRow } from "../SurveyRow";
import { INCIDENT_APPEARANCES } from "./incidentTypes";
import { PolicyNotes } from "./PolicyNotes";
import type { StepProps } from "./stepProps";

const joinParts = (parts: (string | false | undefined)[]): string =>
  parts.filter((part) => part && part.trim()).join(" · ");

export function ReviewStep({ draft, coverage, onEditStep }: StepProps): ReactElement {
  const { t } = useTranslation(["claimReport", "claims"]);
  const { formatDateTime } = useFormat();
  const { type = "other", position, survey, photos, hasInjuries, isDrivable } = draft;
  const incidentAt = getIncidentInstant(draft);
  const otherParty = joinParts([
    draft.otherPartyName,
    draft.otherPartyPhone,
    draft.otherPartyPlate,
    draft.otherPartyInsurer,
  ]);
  const answers = joinParts([
    hasInjuries !== undefined && t(`details.hasInjuries.${hasInjuries ? "yes" : "no"}`),
    isDrivable !== undefined && t(`details.isDrivable.${isDrivable ? "yes" : "no"}`),
  ]);

  return (
    <>
      <OfflineBanner message={t("review.offline")} />
      {coverage.policy && <PolicyNotes {...{ draft, coverage }} />}
      <Section title={t("review.report")}>
        <RowGroup>
          {coverage.policy && (
            <Row
              icon="shield"
              tone="success"
              title={coverage.policy.plate}
              detail={coverage.policy.policyNumber}
              onPress={() => onEditStep("policy")}
            />
          )}
          <Row
            {...INCIDENT_APPEARANCES[type]}
            title={t(`claims:types.${type}`)}
            detail={joinParts([incidentAt && formatDateTime(incidentAt, "full", draft.timeZone), answers])}
            onPress={() => onEditStep("incident")}
          >
            <AppText variant="small" style={styles.addition}>
              {draft.description.trim()}
            </AppText>
          </Row>
          <Row
            icon="map-pin"
            tone="warning"
            title={draft.landmark.trim() || t("incident.location")}
            detail={position && formatCoordinates(position)}
            onPress={() => onEditStep("incident")}
          />
          {otherParty !== "" && (
            <Row
              icon="user"
              tone="neutral"
              title={t("details.otherParty")}
              detail={otherParty}
              onPress={() => onEditStep("incident")}
            />
          )}
          <Row
            icon="camera"
            tone="accent"
            title={t("review.photoCount", { count: photos.length })}
            onPress={() => onEditStep("photos")}
          >
            <Inline gap="xs" isWrapping style={styles.addition}>
              {photos.map((photo) => (
                <Photo
                  key={photo.id}
                  photo={photo}
                  label={t(`photos.prompts.${photo.prompt}`)}
                  style={styles.thumbnail}
                />
              ))}
            </Inline>
          </Row>
          {survey ? (
            <SurveyRow survey={survey} onPress={() => onEditStep("survey")} />
          ) : (
            <Row
              icon="calendar"
              title={t("review.noSurvey")}
              detail={t("review.noSurveyDetail")}
              onPress={() => onEditStep("survey")}
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  addition: { marginTop: spacing.xs },
  thumbnail: { width: 44, height: 44, borderRadius: radii.tile },
});
