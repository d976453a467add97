import type { Request, Response } from "express";
import type { z } from "zod";
import type { Dependencies } from "../dependencies";

interface PrincipalByAccess {
  public: object;
  driver: { userId: string; tokenHash: string };
  staff: { staffId: string };
}

export type Access = keyof PrincipalByAccess;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** What handlers and services work with. In a staff write, `db` is the transaction that holds the audit row. */
export interface Context extends Dependencies {
  now: Date;
}

export interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  operationId: string;
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express syntax: `/vehicles/:id`. */
  path: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** A JSON body, limited to `bodyLimitBytes`. */
  body?: Body;
  /** The media type of a binary body, which the handler reads as a Buffer from `request.body`. */
  binaryBodyType?: string;
  /** Defaults to 100 kB. */
  bodyLimitBytes?: number;
  /** The JSON result. Properties that it does not list are removed. A route without one responds with 204. */
  result?: Result;
  /** The media type of a file that the handler writes to `response` itself. */
  fileType?: string;
  /** Defaults to 200. */
  status?: 201;
  handle(
    context: Context &
      PrincipalByAccess[RouteAccess] & {
        params: Parsed<Params>;
        query: Parsed<Query>;
        body: Parsed<Body>;
        request: Request;
        response: Response;
      },
  ): Promise<Result extends z.ZodType ? z.input<Result> : void>;
}

export type Route = Omit<RouteDefinition<Access, z.ZodObject, z.ZodObject, z.ZodType, z.ZodType>, "handle"> & {
  handle(context: object): Promise<unknown>;
};

/** One definition gives a route's access level, validation, handler types and OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition;
}
