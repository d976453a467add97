import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { ReminderType } from "@/lib/domain/reminder";
import type { Urgency } from "@/lib/domain/reminderSchedule";

export const TYPE_APPEARANCES: Record<ReminderType, { icon: IconName; tone: Tone }> = {
  license: { icon: "credit-card", tone: "accent" },
  registration: { icon: "file-text", tone: "warning" },
  plate_replacement: { icon: "hash", tone: "success" },
  parking: { icon: "parking", tone: "primary" },
  insurance: { icon: "shield", tone: "primary" },
  custom: { icon: "bell", tone: "neutral" },
};

export const URGENCY_TONES: Record<Urgency, Tone> = { overdue: "danger", due: "warning", upcoming: "neutral" };
