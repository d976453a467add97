import type { quotes as en } from "../en/quotes";

export const quotes: typeof en = {};
