import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { AccountFieldProps } from "@/components/AccountFields";
import { CodeField } from "@/components/CodeField";
import { useRequestCode, type CodePurpose } from "@/hooks/queries/auth";
import { StepHeading } from "./StepHeading";

interface EmailedCodeFieldProps<Values extends FieldValues> extends Pick<
  AccountFieldProps<Values>,
  "control" | "name"
> {
  purpose: CodePurpose;
  email: string;
  onComplete?(): void;
}

/** Says where the code went, takes it, and offers another. */
export function EmailedCodeField<Values extends FieldValues>({
  purpose,
  email,
  ...fieldProps
}: EmailedCodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation("auth");
  const { isPending, mutate } = useRequestCode(purpose);
  return (
    <>
      <StepHeading icon="inbox" title={t("code.sentTitle")} message={t("code.sentMessage", { email })} />
      <CodeField resend={{ isPending, send: (callbacks) => mutate(email, callbacks) }} {...fieldProps} />
    </>
  );
}
