import { ApiError } from "./client";

/** Text for staff, by problem code or field error code. */
export type ErrorMessages = Record<string, string>;

const COMMON_MESSAGES: ErrorMessages = {
  validation_failed: "Check the marked fields.",
  not_found: "This record no longer exists.",
  rate_limited: "Too many attempts. Try again in a few minutes.",
  payload_too_large: "This file is too large.",
  unsupported_image: "Choose a JPEG, PNG or WebP image.",
  invalid_credentials: "The e-mail or password is wrong.",
  required: "Fill this in.",
  too_short: "This is too short.",
  too_long: "This is too long.",
  too_small: "Enter a larger value.",
  too_large: "Enter a smaller value.",
  invalid_value: "Check this value.",
  invalid_email: "Enter an e-mail address, such as name@company.co.id.",
  invalid_phone: "Enter a phone number, such as 021 555 0123.",
  invalid_plate: "Enter a plate, such as B 1234 ABC.",
};

export function isNotFound(error: Error | null): boolean {
  return error instanceof ApiError && error.problem.status === 404;
}

function findMessage(code: string, messages: ErrorMessages): string | undefined {
  return messages[code] ?? COMMON_MESSAGES[code];
}

export function describeError(error: Error, messages: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return "The server cannot be reached. Check the connection and try again.";
  return findMessage(error.problem.code, messages) ?? "The server could not complete this. Try again.";
}

/** Returns the message for each field that the server refused. */
export function describeFieldErrors(error: Error | null, messages: ErrorMessages = {}): Record<string, string> {
  const fieldErrors = error instanceof ApiError ? error.problem.errors : [];
  return Object.fromEntries(
    fieldErrors.map(({ field, code, message }) => [field, findMessage(code, messages) ?? message]),
  );
}
