import type { Feature } from "../feature";

export const surveySlotsFeature: Feature = { routes: [] };
