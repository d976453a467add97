import { promisify } from "node:util";
import express, { type Express, type Request, type RequestHandler, type Response } from "express";
import type { Dependencies } from "../dependencies";
import { authenticateDriver } from "../features/auth/accessTokens";
import { recordAuditEntry } from "../features/staff/audit";
import { authenticateStaff } from "../features/staff/sessions";
import type { Context, Route } from "./route";
import { parseInput } from "./validation";

const DEFAULT_BODY_LIMIT_BYTES = 100_000;

type BodyReader = (request: Request, response: Response) => Promise<unknown>;

function createBodyReader(route: Route): BodyReader | undefined {
  const limit = route.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES;
  if (route.binaryBodyType) {
    const readBinary = promisify(express.raw({ type: () => true, limit, inflate: false }));
    return async (request, response) => {
      await readBinary(request, response);
      request.body ??= Buffer.alloc(0);
    };
  }
  return route.body && promisify(express.json({ limit }));
}

async function authenticateRequest(route: Route, context: Context, request: Request): Promise<object> {
  if (route.access === "driver") return authenticateDriver(context, request.headers.authorization);
  if (route.access === "staff") return authenticateStaff(context, request);
  return {};
}

function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const readBody = createBodyReader(route);

  return async (request, response) => {
    response.setHeader("Cache-Control", "no-store");
    const context: Context = { ...dependencies, now: dependencies.clock.getTime() };
    // Authentication comes first, so that an anonymous client cannot make the server buffer a large body.
    const principal = await authenticateRequest(route, context, request);
    await readBody?.(request, response);
    const handlerContext = {
      ...context,
      ...principal,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    };

    const result =
      "staffId" in principal && route.method !== "get"
        ? await context.db.transaction(async (db) => {
            const writeResult = await route.handle({ ...handlerContext, db });
            await recordAuditEntry(db, {
              staffId: principal.staffId as string,
              operationId: route.operationId,
              path: request.path,
              createdAt: context.now,
            });
            return writeResult;
          })
        : await route.handle(handlerContext);

    if (route.result) response.status(route.status ?? 200).json(route.result.parse(result));
    else if (!route.fileType) response.status(204).end();
  };
}

export function mountRoutes(app: Express, routes: Route[], dependencies: Dependencies): void {
  for (const route of routes) app[route.method](route.path, createRequestHandler(route, dependencies));
}
