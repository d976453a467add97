import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ApiError } from "@/lib/api/errors";
import { translateErrorCode } from "@/lib/i18n";

/** Returns a function that gives the driver's text for an error, or for an error code. */
export function useErrorText(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return (error) => {
    if (typeof error === "string") return translateErrorCode(i18n, error);
    return translateErrorCode(i18n, error instanceof ApiError ? error.code : "internal_error");
  };
}

/** Returns a mutation's `onError`, which shows each field error of the server under its field. */
export function useFieldErrorHandler<Values extends FieldValues>(form: UseFormReturn<Values>): (error: Error) => void {
  const getErrorText = useErrorText();
  return (error) => {
    if (!(error instanceof ApiError)) return;
    for (const { field, code } of error.fieldErrors)
      form.setError(field as Path<Values>, { message: getErrorText(code) });
  };
}
