import createClient from "openapi-fetch";
import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

export class ApiError extends Error {
  constructor(readonly problem: Schemas["Problem"]) {
    super(problem.detail);
  }
}

export const api = createClient<paths>();

/** Returns the body of a successful response, and throws an `ApiError` for a problem document. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: Schemas["Problem"]; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (response.ok) return data as Data;
  throw error?.code ? new ApiError(error) : new Error(`Unexpected response: status=${response.status}`);
}
