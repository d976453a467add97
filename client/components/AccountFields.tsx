import type { ReactElement } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { FormTextField } from "./TextField";

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export interface AccountFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  "autoFocus" | "enterKeyHint" | "onSubmitEditing"
> {
  control: Control<Values>;
  name: Path<Values>;
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  return (
    <FormTextField
      label={t("fields.email")}
      placeholder={t("fields.emailPlaceholder")}
      rules={{ validate: (email) => EMAIL_PATTERN.test(email) || t("common:errors.invalid_email") }}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values> & { label: string },
): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      isPassword
      rules={{ required: t("fields.passwordRequired") }}
      autoComplete="current-password"
      maxLength={MAX_PASSWORD_LENGTH}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values> & { label: string },
): ReactElement {
  const { t } = useTranslation("auth");
  const lengthRule = t("fields.passwordLength", { minLength: MIN_PASSWORD_LENGTH });
  return (
    <FormTextField
      isPassword
      hint={lengthRule}
      rules={{ validate: (password) => password.length >= MIN_PASSWORD_LENGTH || lengthRule }}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      maxLength={MAX_PASSWORD_LENGTH}
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  return (
    <FormTextField
      label={t("fields.name")}
      rules={{ required: t("common:errors.required") }}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={100}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(
  props: AccountFieldProps<Values> & { hint?: string; editable?: boolean },
): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  return (
    <FormTextField
      label={t("fields.phone")}
      placeholder="0812 3456 7890"
      hint={t("fields.phoneHint")}
      rules={{ required: t("common:errors.invalid_phone") }}
      inputMode="tel"
      autoComplete="tel"
      maxLength={30}
      {...props}
    />
  );
}
