import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PasswordField } from "@/components/AccountFields";
import { Button } from "@/components/Button";
import { CodeField } from "@/components/CodeField";
import { Sheet } from "@/components/Sheet";
import { useDeleteAccount, useRequestDeletionCode } from "@/hooks/queries/accountDeletion";
import { useFieldErrorHandler } from "@/hooks/useErrorText";

/** Takes the password or an e-mailed code, and deletes the account. */
export function DeletionSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const [isUsingCode, setIsUsingCode] = useState(false);
  // Unregistering keeps the hidden field's rules from blocking the submit.
  const form = useForm({ defaultValues: { password: "", code: "" }, shouldUnregister: true });
  const onError = useFieldErrorHandler(form);
  const requestCode = useRequestDeletionCode();
  const deleteAccount = useDeleteAccount();
  const submitForm = form.handleSubmit(({ password, code }) =>
    deleteAccount.mutate(isUsingCode ? { code } : { password }, { onError }),
  );

  return (
    <Sheet
      isOpen
      title={t("deletion.confirmTitle")}
      message={t(isUsingCode ? "deletion.codeMessage" : "deletion.passwordMessage")}
      onClose={onClose}
    >
      {isUsingCode ? (
        <CodeField
          control={form.control}
          name="code"
          resend={{ isPending: requestCode.isPending, send: (callbacks) => requestCode.mutate(undefined, callbacks) }}
        />
      ) : (
        <PasswordField control={form.control} name="password" label={t("auth:fields.password")} />
      )}
      <Button label={t("deletion.confirm")} variant="danger" isBusy={deleteAccount.isPending} onPress={submitForm} />
      {!isUsingCode && (
        <Button
          label={t("deletion.useCode")}
          icon="mail"
          variant="surface"
          isBusy={requestCode.isPending}
          onPress={() => requestCode.mutate(undefined, { onSuccess: () => setIsUsingCode(true) })}
        />
      )}
    </Sheet>
  );
}
