import { addMinutes } from "date-fns";
import type { RoadsideCommand } from "./schemas";
import type { RoadsideAction, RoadsideRequest, RoadsideState } from "./tables";

export const STALE_AFTER_MINUTES = 10;

export const STAFF_ACTIONS_BY_STATE: Record<RoadsideState, RoadsideAction[]> = {
  pending: ["assign", "cancel"],
  assigned: ["depart", "arrive", "update_eta", "reassign", "cancel"],
  en_route: ["arrive", "update_eta", "reassign", "cancel"],
  on_site: ["complete", "reassign", "cancel"],
  done: [],
  cancelled: [],
};

export function getStaleTime({ state, updatedAt }: Pick<RoadsideRequest, "state" | "updatedAt">): Date | null {
  return state === "done" || state === "cancelled" ? null : addMinutes(updatedAt, STALE_AFTER_MINUTES);
}

/** Returns the columns that `command` changes. */
export function getCommandChanges(command: RoadsideCommand, now: Date): Partial<RoadsideRequest> {
  const buildEta = (etaMinutes: number): Partial<RoadsideRequest> => ({
    etaMinutes,
    etaAt: addMinutes(now, etaMinutes),
  });
  const noEta = { etaMinutes: null, etaAt: null };

  switch (command.action) {
    case "assign":
    case "reassign":
      return { state: "assigned", unitName: command.unitName, ...buildEta(command.etaMinutes) };
    case "update_eta":
      return buildEta(command.etaMinutes);
    case "depart":
      return { state: "en_route" };
    case "arrive":
      return { state: "on_site", ...noEta };
    case "complete":
      return { state: "done" };
    case "cancel":
      return { state: "cancelled", cancelReason: command.reason, ...noEta };
  }
}
