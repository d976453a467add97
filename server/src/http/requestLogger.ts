import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs one line per request. Query strings and headers are omitted: they hold coordinates and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const { method, path } = request;
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, "Request");
    });
    next();
  };
}
