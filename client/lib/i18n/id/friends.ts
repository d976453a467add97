import type { friends as en } from "../en/friends";

export const friends: typeof en = {};
