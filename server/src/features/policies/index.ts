import type { Feature } from "../feature";

export const policiesFeature: Feature = { routes: [] };
