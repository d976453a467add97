import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/Row";
import { ConfirmSheet } from "@/components/Sheet";
import { useSignOut } from "@/hooks/queries/auth";
import { useUnsyncedCount } from "@/hooks/useSyncedRecords";
import { useUnsentClaimCount } from "@/hooks/useUnsentClaimCount";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation("settings");
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  const unsentClaimCount = useUnsentClaimCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentData = unsyncedCount + unsentClaimCount > 0;

  return (
    <>
      <Row icon="log-out" tone="neutral" title={t("signOut.action")} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(hasUnsentData ? "signOut.unsentTitle" : "signOut.title")}
        message={t(hasUnsentData ? "signOut.unsentMessage" : "signOut.message")}
        confirmLabel={t(hasUnsentData ? "signOut.anyway" : "signOut.action")}
        isDestructive={hasUnsentData}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {hasUnsentData && (
          <RowGroup>
            {unsyncedCount > 0 && (
              <Row icon="upload-cloud" tone="warning" title={t("signOut.unsyncedRecords", { count: unsyncedCount })} />
            )}
            {unsentClaimCount > 0 && (
              <Row icon="file-text" tone="warning" title={t("signOut.unsentClaims", { count: unsentClaimCount })} />
            )}
          </RowGroup>
        )}
      </ConfirmSheet>
    </>
  );
}
