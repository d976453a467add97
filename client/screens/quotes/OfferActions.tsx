import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/Sheet";
import { useRespondToQuote, type Quote } from "@/hooks/queries/quotes";
import { playSuccessHaptic } from "@/lib/haptics";

export function OfferActions({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation("quotes");
  const response = useRespondToQuote(quote.id);
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);

  return (
    <>
      {quote.driverResponse === null && (
        <Button
          label={t("offer.contactMe")}
          icon="phone-incoming"
          isBusy={response.isPending && response.variables === "contact_me"}
          onPress={() => response.mutate("contact_me", { onSuccess: playSuccessHaptic })}
        />
      )}
      <Button
        label={t("offer.noThanks")}
        variant="surface"
        isDisabled={response.isPending}
        onPress={() => setIsConfirmingDecline(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmingDecline}
        title={t("offer.declineTitle")}
        message={t("offer.declineMessage")}
        confirmLabel={t("offer.decline")}
        cancelLabel={t("offer.keep")}
        isBusy={response.isPending}
        onConfirm={() => response.mutate("no_thanks")}
        onClose={() => setIsConfirmingDecline(false)}
      />
    </>
  );
}
