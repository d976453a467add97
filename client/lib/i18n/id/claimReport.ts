import type { claimReport as en } from "../en/claimReport";

export const claimReport: typeof en = {};
