import type { vehicles as en } from "../en/vehicles";

export const vehicles: typeof en = {};
