import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { formatPhone } from "@/lib/i18n/format";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Sheet } from "./Sheet";

interface CallActionProps {
  phone: string;
  /** Renders the control that starts the call. */
  children(startCall: () => void): ReactElement;
}

/** Opens the dialer. If that fails or is cancelled, it shows the number with Copy. */
export function CallAction({ phone, children }: CallActionProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showToast = useToast();
  const [isNumberShown, setIsNumberShown] = useState(false);

  function startCall(): void {
    system.openUrl(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() => setIsNumberShown(true));
  }

  async function copyNumber(): Promise<void> {
    await system.copyText(phone);
    showToast({ message: t("call.copied") });
  }

  return (
    <>
      {children(startCall)}
      <Sheet
        isOpen={isNumberShown}
        title={t("call.numberTitle")}
        message={t("call.numberMessage")}
        onClose={() => setIsNumberShown(false)}
      >
        <Card>
          <AppText variant="title" isCentered selectable>
            {formatPhone(phone)}
          </AppText>
        </Card>
        <Button label={t("call.copy")} icon="copy" onPress={copyNumber} />
      </Sheet>
    </>
  );
}

export function CallAssistanceButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <CallAction phone={useAdapters().settings.assistancePhone}>
      {(startCall) => <Button label={t("call.assistance")} icon="phone" variant="emergency" onPress={startCall} />}
    </CallAction>
  );
}
