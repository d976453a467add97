import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/Choices";
import { spacing } from "@/constants/theme";

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect(suggestion: string): void;
}

export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} role="button" onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
