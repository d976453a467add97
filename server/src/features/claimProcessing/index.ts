import type { Feature } from "../feature";

export const claimProcessingFeature: Feature = { routes: [] };
