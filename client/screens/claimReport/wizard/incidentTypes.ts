import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { IncidentType } from "@/lib/domain/claimDraft";

export const INCIDENT_APPEARANCES: Record<IncidentType, { icon: IconName; tone: Tone }> = {
  collision: { icon: "car", tone: "danger" },
  theft: { icon: "unlock", tone: "accent" },
  flood: { icon: "cloud-rain", tone: "primary" },
  other: { icon: "more-horizontal", tone: "neutral" },
};
