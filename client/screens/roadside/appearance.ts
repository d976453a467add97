import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { RoadsideRequest } from "@/hooks/queries/roadside";

export type RoadsideProblem = RoadsideRequest["problem"];

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const PROBLEM_APPEARANCES: Record<RoadsideProblem, Appearance> = {
  flat_tire: { icon: "tire", tone: "primary" },
  battery: { icon: "battery-charging", tone: "success" },
  towing: { icon: "tow-truck", tone: "danger" },
  fuel: { icon: "fuel", tone: "warning" },
  locked_out: { icon: "key", tone: "accent" },
  other: { icon: "tool", tone: "neutral" },
};

export const STATE_APPEARANCES: Record<RoadsideRequest["state"], Appearance> = {
  pending: { icon: "radio", tone: "primary" },
  assigned: { icon: "truck", tone: "primary" },
  en_route: { icon: "truck", tone: "primary" },
  on_site: { icon: "tool", tone: "success" },
  done: { icon: "check-circle", tone: "success" },
  cancelled: { icon: "x-circle", tone: "neutral" },
};
