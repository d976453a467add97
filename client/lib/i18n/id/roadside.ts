import type { roadside as en } from "../en/roadside";

export const roadside: typeof en = {};
