import type { nearby as en } from "../en/nearby";

export const nearby: typeof en = {};
