import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { useClaimReporting } from "@/hooks/useClaimDrafts";

export function CloseWizardButton({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation("claimReport");
  const navigation = useNavigation();
  const { store } = useClaimReporting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function leaveWizard(): void {
    setIsSheetOpen(false);
    navigation.dispatch(StackActions.popToTop());
  }

  function deleteDraft(): void {
    leaveWizard();
    void store.getState().removeDraft(draftId);
  }

  return (
    <>
      <IconButton label={t("wizard.close")} icon="x" onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        title={t("wizard.closeTitle")}
        message={t("wizard.closeMessage")}
        onClose={() => setIsSheetOpen(false)}
      >
        <Button label={t("wizard.keepDraft")} onPress={leaveWizard} />
        <Button label={t("wizard.deleteDraft")} variant="danger" onPress={deleteDraft} />
      </Sheet>
    </>
  );
}
