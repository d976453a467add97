import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CallAssistanceButton } from "@/components/CallButton";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { usePolicies } from "@/hooks/queries/policies";
import { useClaimDraftStore, useClaimReporting } from "@/hooks/useClaimDrafts";
import { useErrorText } from "@/hooks/useErrorText";
import { useToast } from "@/hooks/useToast";
import {
  listDraftProblems,
  WIZARD_STEPS,
  type ClaimDraft,
  type DraftProblem,
  type WizardStep,
} from "@/lib/domain/claimDraft";
import { useDraftCoverage } from "../useDraftCoverage";
import { CloseWizardButton } from "./CloseWizardButton";
import { IncidentStep } from "./IncidentStep";
import { PhotosStep } from "./PhotosStep";
import { PolicyStep } from "./PolicyStep";
import { ReviewStep } from "./ReviewStep";
import { StepIndicator } from "./StepIndicator";
import type { StepProps } from "./stepProps";
import { SurveyStep } from "./SurveyStep";

const STEP_COMPONENTS: Record<WizardStep, ComponentType<StepProps>> = {
  policy: PolicyStep,
  incident: IncidentStep,
  photos: PhotosStep,
  survey: SurveyStep,
  review: ReviewStep,
};

export function ClaimWizard({ draft }: { draft: ClaimDraft }): ReactElement {
  const { t } = useTranslation(["claimReport", "common"]);
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const { store, outbox } = useClaimReporting();
  const hasSaveFailed = useClaimDraftStore((state) => state.hasSaveFailed);
  const coverage = useDraftCoverage(draft);
  // The time of the last blocked attempt to continue. Problems stay hidden until there is one.
  const [blockedAt, setBlockedAt] = useState<Date | null>(null);
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const hasPolicies = Boolean(usePolicies().data?.length);
  const { step } = draft;
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const StepComponent = STEP_COMPONENTS[step];

  const changeDraft = (changes: Partial<ClaimDraft>): void => void store.getState().updateDraft(draft.id, changes);
  const listProblems = (now: Date): Record<WizardStep, DraftProblem[]> =>
    listDraftProblems(draft, { now, isKnownUncovered: coverage.gap === "confirmed" });

  function showStep(nextStep: WizardStep): void {
    Keyboard.dismiss();
    setBlockedAt(null);
    setIsEditingFromReview(false);
    changeDraft({ step: nextStep, refusalCode: undefined });
  }

  function editStep(earlierStep: WizardStep): void {
    showStep(earlierStep);
    setIsEditingFromReview(true);
  }

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    const previousStep = WIZARD_STEPS[stepIndex - 1];
    if (previousStep && (action.type === "GO_BACK" || action.type === "POP")) showStep(previousStep);
    else navigation.dispatch(action);
  });

  async function submitReport(): Promise<void> {
    await store.getState().updateDraft(draft.id, { state: "queued", refusalCode: undefined });
    await outbox.flush();
  }

  function continueWizard(): void {
    const now = new Date();
    const problems = listProblems(now);
    const blockedStep = WIZARD_STEPS.slice(0, stepIndex + 1).find((candidate) => problems[candidate].length > 0);
    const firstProblem = blockedStep && problems[blockedStep][0];
    const nextStep = WIZARD_STEPS[stepIndex + 1];
    if (firstProblem) {
      changeDraft({ step: blockedStep });
      setBlockedAt(now);
      showToast({ message: t(`problems.${firstProblem}`), isError: true });
    } else if (nextStep) showStep(isEditingFromReview ? "review" : nextStep);
    else void submitReport();
  }

  function getError(...candidates: DraftProblem[]): string | undefined {
    const problem = blockedAt ? listProblems(blockedAt)[step].find((found) => candidates.includes(found)) : undefined;
    return problem && t(`problems.${problem}`);
  }

  function renderFooter(): ReactElement {
    if (step === "policy" && !hasPolicies && !draft.policyId) return <CallAssistanceButton />;
    if (step === "review") return <Button label={t("review.submit")} icon="send" onPress={continueWizard} />;
    if (step === "survey" && !draft.survey)
      return <Button label={t("survey.bookLater")} variant="secondary" onPress={continueWizard} />;
    return <Button label={t("common:continue")} onPress={continueWizard} />;
  }

  const textKey = step === "photos" && draft.type === "theft" ? "theftPhotos" : step;
  return (
    <Screen
      title={t("title")}
      gap="lg"
      contentKey={step}
      headerRight={<CloseWizardButton draftId={draft.id} />}
      footer={renderFooter()}
    >
      <StepIndicator stepIndex={stepIndex} />
      <Stack gap="xs">
        <AppText variant="heading" role="heading" aria-live="polite">
          {t(`${textKey}.heading`)}
        </AppText>
        <AppText variant="small" tone="neutral">
          {t(`${textKey}.message`)}
        </AppText>
      </Stack>
      {draft.refusalCode && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          message={t("wizard.refused", { reason: getErrorText(draft.refusalCode) })}
        />
      )}
      <StepComponent {...{ draft, coverage, getError }} onChange={changeDraft} onEditStep={editStep} />
      {hasSaveFailed ? (
        <Banner tone="danger" icon="hard-drive" message={t("wizard.saveFailed")} />
      ) : (
        (step === "incident" || step === "photos") && <Banner tone="success" icon="save" message={t("wizard.saved")} />
      )}
    </Screen>
  );
}
