import { readFileSync } from "node:fs";

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  default?: unknown;
  minimum?: number;
  minLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  oneOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  allOf?: JsonSchema[];
}

interface OperationObject {
  operationId: string;
  security: object[];
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Operation {
  operationId: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  access: string;
  querySchema: JsonSchema;
  bodyType: string | undefined;
  bodySchema: JsonSchema | undefined;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"));

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return document.components.schemas[schema.$ref?.split("/").at(-1) ?? ""] ?? schema;
}

/** Every route of openapi.json. */
export const operations: Operation[] = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId, security, parameters = [], requestBody }]) => {
    const queryParameters = parameters.filter((parameter) => parameter.in === "query");
    return {
      operationId,
      method: method as Operation["method"],
      path,
      access: Object.keys(security[0] ?? {})[0] ?? "public",
      querySchema: {
        type: "object",
        properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
        required: queryParameters.filter(({ required }) => required).map(({ name }) => name),
      },
      bodyType: Object.keys(requestBody?.content ?? {})[0],
      bodySchema: requestBody?.content["application/json"]?.schema,
    };
  }),
);

/** Replaces each path parameter with the ID that is listed under the segment before it. */
export function fillPath(path: string, idsBySegment: Record<string, string>): string {
  return path.replace(/([\w-]+)\/\{\w+\}/g, (_match, segment: string) => {
    if (!idsBySegment[segment]) throw new Error(`No ID for a path parameter: path=${path} segment=${segment}`);
    return `${segment}/${idsBySegment[segment]}`;
  });
}
