import type { policies as en } from "../en/policies";

export const policies: typeof en = {};
