import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./Sheet";

/**
 * Asks before the back button or gesture drops unsaved input.
 * After a save, leave with `popTo`, `replace` or `useLeaveForm`, which pass without a question.
 */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    const isBackAction = action.type === "GO_BACK" || action.type === "POP";
    if (isBackAction && !("isSaved" in (action.payload ?? {}))) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardInput(): void {
    // On iOS the screen stays mounted during its transition, and an open sheet would cover that.
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.keep")}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardInput}
    />
  );
}

/** Returns a function that goes back past a `DiscardGuard`. */
export function useLeaveForm(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch({ type: "GO_BACK", payload: { isSaved: true } });
}
