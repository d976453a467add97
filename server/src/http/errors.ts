export interface FieldError {
  /** Dot-separated path in the request, such as `plate` or `otherParty.phone`. */
  field: string;
  code: string;
  message: string;
}

/** Becomes an RFC 9457 problem document. Clients translate `code`; `detail` is for programmers. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly fieldErrors: FieldError[] = [],
  ) {
    super(detail);
  }
}

/** A 422 that a form shows under `field`. */
export function createFieldError(field: string, code: string, message: string): ApiError {
  return new ApiError(422, code, message, [{ field, code, message }]);
}

/** Also the response for another user's record, so that IDs reveal nothing. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, "not_found", `${resourceName} not found: id=${id}`);
}

export function createIdConflictError(resourceName: string, id: string): ApiError {
  return new ApiError(409, "id_conflict", `${resourceName} ID is in use with other content: id=${id}`);
}
