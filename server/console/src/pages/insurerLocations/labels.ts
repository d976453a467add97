import type { Schemas } from "../../api/client";

export type InsurerLocation = Schemas["InsurerLocation"];

export const KIND_LABELS: Record<InsurerLocation["kind"], string> = {
  branch: "Branch",
  service_center: "Service center",
  workshop: "Partner workshop",
};
