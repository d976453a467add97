import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { Banner } from "@/components/Banner";
import { CallAction } from "@/components/CallButton";
import { SectionLabel } from "@/components/Card";
import { ChoiceChips } from "@/components/Choices";
import { Field } from "@/components/Field";
import { Row, RowGroup } from "@/components/Row";
import { TextField } from "@/components/TextField";
import { EMERGENCY_NUMBERS } from "../emergencyNumbers";
import type { StepProps } from "./stepProps";

const OTHER_PARTY_INPUTS = {
  otherPartyName: { maxLength: 100, autoCapitalize: "words" },
  otherPartyPhone: { maxLength: 30, inputMode: "tel" },
  otherPartyPlate: { maxLength: 20, autoCapitalize: "characters" },
  otherPartyInsurer: { maxLength: 100, autoCapitalize: "words" },
} satisfies Record<string, TextInputProps>;

const OTHER_PARTY_FIELDS = Object.keys(OTHER_PARTY_INPUTS) as (keyof typeof OTHER_PARTY_INPUTS)[];

export function OptionalDetails({ draft, onChange }: Pick<StepProps, "draft" | "onChange">): ReactElement {
  const { t } = useTranslation("claimReport");
  const [isOtherPartyShown, setIsOtherPartyShown] = useState(OTHER_PARTY_FIELDS.some((field) => draft[field] !== ""));

  function renderQuestion(field: "hasInjuries" | "isDrivable"): ReactElement {
    const choices = [
      { value: true, label: t(`details.${field}.yes`) },
      { value: false, label: t(`details.${field}.no`) },
    ];
    return (
      <Field label={t(`details.${field}.question`)} isOptional>
        <ChoiceChips
          choices={choices}
          value={draft[field]}
          onChange={(answer) => onChange({ [field]: answer === draft[field] ? undefined : answer })}
        />
      </Field>
    );
  }

  return (
    <>
      {renderQuestion("hasInjuries")}
      {draft.hasInjuries && (
        <CallAction phone={EMERGENCY_NUMBERS.ambulance}>
          {(startCall) => (
            <Banner
              tone="danger"
              icon="heart"
              message={t("details.ambulance")}
              action={{ label: t("details.call", { phone: EMERGENCY_NUMBERS.ambulance }), onPress: startCall }}
            />
          )}
        </CallAction>
      )}
      {renderQuestion("isDrivable")}
      {isOtherPartyShown ? (
        <>
          <SectionLabel title={t("details.otherParty")} />
          {OTHER_PARTY_FIELDS.map((field) => (
            <TextField
              key={field}
              label={t(`details.${field}`)}
              isOptional
              // Autofill would offer the driver's own details.
              autoComplete="off"
              autoCorrect={false}
              value={draft[field]}
              onChangeText={(text) => onChange({ [field]: text })}
              {...OTHER_PARTY_INPUTS[field]}
            />
          ))}
        </>
      ) : (
        <RowGroup>
          <Row
            icon="user-plus"
            title={t("details.addOtherParty")}
            detail={t("details.addOtherPartyDetail")}
            onPress={() => setIsOtherPartyShown(true)}
          />
        </RowGroup>
      )}
    </>
  );
}
