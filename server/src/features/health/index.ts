import { ApiError } from "../../http/errors";
import { defineRoute } from "../../http/route";
import type { Feature } from "../feature";

const checkHealth = defineRoute({
  operationId: "checkHealth",
  method: "get",
  path: "/health",
  access: "public",
  handle: () => Promise.resolve(),
});

const checkReadiness = defineRoute({
  operationId: "checkReadiness",
  method: "get",
  path: "/ready",
  access: "public",
  async handle({ pool }) {
    await pool.query("select 1").catch(() => {
      throw new ApiError(503, "database_unavailable", "The database does not respond");
    });
  },
});

export const healthFeature: Feature = { routes: [checkHealth, checkReadiness] };
