import type { Feature } from "../feature";

export const insurerLocationsFeature: Feature = { routes: [] };
