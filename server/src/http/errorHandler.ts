import { STATUS_CODES } from "node:http";
import { DrizzleQueryError } from "drizzle-orm";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { ApiError } from "./errors";

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, "not_found", `No route: method=${request.method} path=${request.path}`);
};

/** Express and its body parsers report bad input as errors with a 4xx `status`. */
function convertClientError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error && "status" in error && typeof error.status === "number" && error.status < 500)) {
    return undefined;
  }
  if (error.status === 413) return new ApiError(413, "payload_too_large", "Request body exceeds the route's limit");
  if (error.status === 404) return new ApiError(404, "not_found", "File not found");
  return new ApiError(error.status, "malformed_request", "Request path or body cannot be decoded");
}

/** Omits query parameters and row values, which can hold tokens and coordinates. */
function describeError(error: unknown): { query?: string; stack?: string } {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...describeError(error.cause) };
  return { stack: error instanceof Error ? error.stack : String(error) };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, fieldErrors } =
      convertClientError(error) ?? new ApiError(500, "internal_error", "Unexpected server error");
    if (status >= 500) logger.error({ path: request.path, code, ...describeError(error) }, "Request failed");
    response
      .status(status)
      .set("Cache-Control", "no-store")
      .type("application/problem+json")
      .json({ title: STATUS_CODES[status], status, code, detail: message, errors: fieldErrors });
  };
}
