import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { FormTextField } from "@/components/TextField";
import { useCreateGroup, useJoinGroup } from "@/hooks/queries/groups";
import { useFieldErrorHandler } from "@/hooks/useErrorText";
import { playSuccessHaptic } from "@/lib/haptics";

export type GroupEntryMode = "create" | "join";

const FIELDS: Record<GroupEntryMode, { name: "name" | "code" } & TextInputProps> = {
  create: { name: "name", maxLength: 40, autoCapitalize: "words" },
  join: { name: "code", maxLength: 12, autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
};

interface GroupEntrySheetProps {
  mode: GroupEntryMode;
  onEntered(groupId: string): void;
  onClose(): void;
}

/** Asks for a new group's name, or for an invite code. */
export function GroupEntrySheet({ mode, onEntered, onClose }: GroupEntrySheetProps): ReactElement {
  const { t } = useTranslation("friends");
  const mutation = { create: useCreateGroup(), join: useJoinGroup() }[mode];
  const form = useForm({ defaultValues: { name: "", code: "" } });
  const showFieldErrors = useFieldErrorHandler(form);
  const field = FIELDS[mode];

  const submitForm = form.handleSubmit((values) => {
    if (mutation.isPending) return;
    mutation.mutate(values[field.name], {
      onSuccess({ id }) {
        playSuccessHaptic();
        onEntered(id);
      },
      onError: showFieldErrors,
    });
  });

  return (
    <Sheet isOpen title={t(`${mode}.title`)} onClose={onClose}>
      <FormTextField
        {...field}
        control={form.control}
        rules={{ validate: (text) => text.trim() !== "" || t(`${mode}.required`) }}
        label={t(`${mode}.label`)}
        hint={t(`${mode}.hint`)}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t(`${mode}.submit`)} isBusy={mutation.isPending} onPress={submitForm} />
    </Sheet>
  );
}
