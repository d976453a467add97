import path from "node:path";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies";
import { routes } from "./features";
import { createErrorHandler, handleUnknownRoute } from "./http/errorHandler";
import { createRequestLogger } from "./http/requestLogger";
import { mountRoutes } from "./http/router";
import { consoleBuildDirectory } from "./paths";

export interface AppOptions {
  /** Browser origins that may call the API. A phone and the console need none. */
  allowedOrigins?: cors.CorsOptions["origin"];
}

function createConsoleRouter(isHttps: boolean): express.Router {
  const router = express.Router();
  router.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          "font-src": ["'self'"],
          "style-src": ["'self'"],
          "img-src": ["'self'", "blob:", "data:"],
          "upgrade-insecure-requests": isHttps ? [] : null,
        },
      },
    }),
  );
  router.use("/assets", express.static(path.join(consoleBuildDirectory, "assets"), { immutable: true, maxAge: "1y" }));
  router.get("/{*page}", (_request, response) => response.sendFile("index.html", { root: consoleBuildDirectory }));
  return router;
}

export function createApp(dependencies: Dependencies, { allowedOrigins }: AppOptions = {}): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);
  app.disable("x-powered-by");
  // API responses are no-store, so no client revalidates them.
  app.disable("etag");

  app.use(createRequestLogger(logger));
  app.use("/console", createConsoleRouter(config.PUBLIC_URL.startsWith("https:")));
  if (allowedOrigins) app.use(cors({ origin: allowedOrigins, exposedHeaders: ["Date"] }));
  app.use(helmet.xContentTypeOptions(), helmet.strictTransportSecurity());
  mountRoutes(app, routes, dependencies);
  app.use(handleUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
