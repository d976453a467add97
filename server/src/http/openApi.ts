import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { STAFF_COOKIE_NAME } from "../features/staff/sessions";
import type { Route } from "./route";

const problemSchema = z
  .object({
    title: z.string(),
    status: z.number(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
  })
  .meta({ id: "Problem" });

const binarySchema = { type: "string", format: "binary" } as const;

function describeRequestBody({ body, binaryBodyType }: Route): NonNullable<RouteConfig["request"]>["body"] {
  if (binaryBodyType) return { required: true, content: { [binaryBodyType]: { schema: binarySchema } } };
  return body && { required: true, content: { "application/json": { schema: body } } };
}

function describeSuccess({ result, fileType, status }: Route): RouteConfig["responses"] {
  if (result)
    return { [status ?? 200]: { description: "Success", content: { "application/json": { schema: result } } } };
  if (fileType) return { 200: { description: "File", content: { [fileType]: { schema: binarySchema } } } };
  return { 204: { description: "Success" } };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "driver", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "staff", { type: "apiKey", in: "cookie", name: STAFF_COOKIE_NAME });

  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path.replace(/:(\w+)/g, "{$1}"),
      security: route.access === "public" ? [] : [{ [route.access]: [] }],
      request: { params: route.params, query: route.query, body: describeRequestBody(route) },
      responses: {
        ...describeSuccess(route),
        default: { description: "Error", content: { "application/problem+json": { schema: problemSchema } } },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Kemudi API", version: "1.0.0" },
  });
}
