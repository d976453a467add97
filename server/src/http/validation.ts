import type { z } from "zod";
import { ApiError, type FieldError } from "./errors";

const MAX_REPORTED_ERROR_COUNT = 20;

/** A refinement names its own code: `.refine(check, { error: "...", params: { code: "future_date" } })`. */
function getErrorCode(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case "custom":
      return String(issue.params?.code ?? "invalid_value");
    case "too_small":
      if (issue.origin !== "string") return "too_small";
      return issue.minimum === 1 ? "required" : "too_short";
    case "too_big":
      return issue.origin === "string" ? "too_long" : "too_large";
    case "invalid_format":
      return issue.format === "email" ? "invalid_email" : "invalid_value";
    default:
      return "invalid_value";
  }
}

export function listFieldErrors(error: z.ZodError): FieldError[] {
  return error.issues
    .slice(0, MAX_REPORTED_ERROR_COUNT)
    .map((issue) => ({ field: issue.path.join("."), code: getErrorCode(issue), message: issue.message }));
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError(422, "validation_failed", "Request validation failed", listFieldErrors(result.error));
}
