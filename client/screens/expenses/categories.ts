import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { ExpenseCategory } from "@/lib/domain/expense";

export const CATEGORY_APPEARANCES: Record<ExpenseCategory, { icon: IconName; tone: Tone }> = {
  fuel: { icon: "fuel", tone: "primary" },
  service: { icon: "tool", tone: "accent" },
  parts: { icon: "settings", tone: "warning" },
  wash: { icon: "cloud-drizzle", tone: "success" },
  other: { icon: "tag", tone: "neutral" },
};
