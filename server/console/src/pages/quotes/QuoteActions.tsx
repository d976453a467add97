import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, readData } from "../../api/client";
import type { ErrorMessages } from "../../api/errors";
import type { operations } from "../../api/schema";
import { Button } from "../../components/Button";
import { DrawerSection } from "../../components/Drawer";
import { Form, TextAreaField, type FormValues } from "../../components/Form";
import { MoneyField } from "../../components/MoneyField";
import { ErrorNotice, Notice } from "../../components/Notice";
import { useToast } from "../../components/Toast";
import { formatMoney } from "../../format";
import { formatRange, type QuoteDetail } from "./labels";

type Transition = operations["transitionQuote"]["requestBody"]["content"]["application/json"];

const ERROR_MESSAGES: ErrorMessages = {
  version_conflict: "Someone else changed this quote, so nothing was saved. Read its history, then try again.",
  premium_too_large: "The premium is larger than the sum insured.",
};

const SUCCESS_MESSAGES = { in_review: "Review started", offered: "Offer sent to the driver", closed: "Quote closed" };

function useQuoteTransition(id: string) {
  const showToast = useToast();
  return useMutation({
    mutationFn: (body: Transition) =>
      readData(api.POST("/staff/quotes/{id}/transitions", { params: { path: { id } }, body })),
    onSuccess: (_result, { state }) => showToast(SUCCESS_MESSAGES[state]),
  });
}

function NoteField(): ReactElement {
  return <TextAreaField label="Note to the driver (optional)" name="note" maxLength={1000} />;
}

function OfferForm({ quote, onStartClosing }: { quote: QuoteDetail; onStartClosing(): void }): ReactElement {
  const { id, version, estimate } = quote;
  const offering = useQuoteTransition(id);
  const reviewing = useQuoteTransition(id);
  const [premiumOffer, setPremiumOffer] = useState(NaN);
  const isOutsideRange = premiumOffer < estimate.min || premiumOffer > estimate.max;

  async function sendOffer({ getText }: FormValues): Promise<void> {
    await offering.mutateAsync({ state: "offered", version, premiumOffer, note: getText("note") });
    setPremiumOffer(NaN);
  }

  return (
    <Form
      submitLabel={quote.premiumOffer ? "Send new offer" : "Send offer"}
      errorMessages={ERROR_MESSAGES}
      onSubmit={sendOffer}
      actions={
        <>
          {quote.nextStates.includes("in_review") && (
            <Button isBusy={reviewing.isPending} onClick={() => reviewing.mutate({ state: "in_review", version })}>
              Start review
            </Button>
          )}
          <Button onClick={onStartClosing}>Close quote</Button>
        </>
      }
    >
      <MoneyField
        label="Yearly premium (Rp)"
        name="premiumOffer"
        hint={quote.premiumOffer && `The current offer is ${formatMoney(quote.premiumOffer)}.`}
        onAmountChange={setPremiumOffer}
      />
      {isOutsideRange && (
        <Notice tone="warning">
          {formatMoney(premiumOffer)} is {premiumOffer < estimate.min ? "below" : "above"} the regulator&apos;s range of{" "}
          {formatRange(estimate)}. You can still send it.
        </Notice>
      )}
      <NoteField />
      <ErrorNotice error={reviewing.error} messages={ERROR_MESSAGES} />
    </Form>
  );
}

function ClosingForm({ quote: { id, version }, onCancel }: { quote: QuoteDetail; onCancel(): void }): ReactElement {
  const closing = useQuoteTransition(id);
  return (
    <Form
      submitLabel="Close and tell the driver"
      isDestructive
      errorMessages={ERROR_MESSAGES}
      actions={<Button onClick={onCancel}>Keep open</Button>}
      onSubmit={({ getText }) => closing.mutateAsync({ state: "closed", version, note: getText("note") })}
    >
      <NoteField />
    </Form>
  );
}

export function QuoteActions({ quote }: { quote: QuoteDetail }): ReactElement {
  const [isClosing, setIsClosing] = useState(false);
  if (quote.nextStates.length === 0)
    return <Notice tone="neutral">This quote is closed and takes no more offers.</Notice>;
  return (
    <DrawerSection title={isClosing ? "Close quote" : "Offer"}>
      {isClosing ? (
        <ClosingForm quote={quote} onCancel={() => setIsClosing(false)} />
      ) : (
        <OfferForm quote={quote} onStartClosing={() => setIsClosing(true)} />
      )}
    </DrawerSection>
  );
}
