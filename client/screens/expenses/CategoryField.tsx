import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Selectable } from "@/components/Choices";
import { Icon } from "@/components/Icon";
import { radii, sizes, spacing } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useTheme } from "@/hooks/useTheme";
import { EXPENSE_CATEGORIES } from "@/lib/domain/expense";
import type { ExpenseFormValues } from "@/lib/domain/expenseForm";
import { CATEGORY_APPEARANCES } from "./categories";

/** One row, which leaves the space above the keyboard to the numbers. */
export function CategoryField({ control }: { control: Control<ExpenseFormValues> }): ReactElement {
  const { t } = useTranslation("expenses");
  const { colors } = useTheme();
  const flexBasis = useHasLargeText() ? "30%" : "auto";
  const { value, onChange } = useController({ control, name: "category" }).field;

  return (
    <Card role="radiogroup" style={styles.group}>
      {EXPENSE_CATEGORIES.map((category) => {
        const { icon, tone } = CATEGORY_APPEARANCES[category];
        const label = t(`categories.${category}`);
        const isSelected = category === value;
        const selectedColor = isSelected ? colors.onPrimary : undefined;
        return (
          <Selectable
            key={category}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(category)}
            style={[styles.choice, { flexBasis }, isSelected && { backgroundColor: colors.primary }]}
          >
            <Icon name={icon} tone={tone} color={selectedColor} />
            <AppText variant="captionMedium" color={selectedColor}>
              {label}
            </AppText>
          </Selectable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: spacing.xs },
  choice: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
