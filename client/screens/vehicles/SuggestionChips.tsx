import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Choices";
import { spacing } from "@/constants/theme";
import { suggestMakes, suggestModels } from "@/lib/domain/vehicleCatalog";
import type { VehicleForm } from "./useVehicleForm";

export type SuggestedFieldName = "make" | "model";

export function SuggestionChips({ form, name }: { form: VehicleForm; name: SuggestedFieldName }): ReactElement | null {
  const [make, model] = useWatch({ control: form.control, name: ["make", "model"] });
  const suggestions = name === "make" ? suggestMakes(make) : suggestModels(make, model);
  if (suggestions.length === 0) return null;

  function applySuggestion(suggestion: string): void {
    form.setValue(name, suggestion, { shouldDirty: true, shouldValidate: true });
    form.setFocus(name === "make" ? "model" : "year");
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} role="button" onPress={() => applySuggestion(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
