import type { Schemas } from "./types";

const RETRYABLE_STATUSES = [0, 401, 408, 429];

/** A `status` of 0 means that no response arrived, so the server may or may not have acted. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fieldErrors: Schemas["Problem"]["errors"] = [],
  ) {
    super(`API request failed: status=${status} code=${code}`);
  }
}

export function parseProblem(status: number, body: string): ApiError {
  try {
    const problem: Schemas["Problem"] = JSON.parse(body);
    return new ApiError(status, problem.code, problem.errors);
  } catch {
    // A proxy answered in place of the server.
    return new ApiError(status, "internal_error");
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later. Otherwise the server has refused it. */
export function isRetryableError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500 || RETRYABLE_STATUSES.includes(error.status);
}
