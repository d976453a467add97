import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/Button";
import { Section } from "@/components/Card";
import { RowGroup } from "@/components/Row";
import { SlotPicker } from "../SlotPicker";
import { SurveyRow } from "../SurveyRow";
import type { StepProps } from "./stepProps";

export function SurveyStep({ draft: { position, survey }, onChange }: StepProps): ReactElement {
  const { t } = useTranslation("claimReport");
  return (
    <>
      <SlotPicker
        origin={{ lat: position?.lat, lng: position?.lng }}
        initialLocationId={survey?.location.id}
        unavailableMessage={t("survey.unavailable")}
        value={survey}
        onChange={(choice) => onChange({ survey: choice })}
      />
      {survey && (
        <Section title={t("survey.choice")}>
          <RowGroup>
            <SurveyRow
              survey={survey}
              trailing={
                <IconButton label={t("survey.clear")} icon="x" onPress={() => onChange({ survey: undefined })} />
              }
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
