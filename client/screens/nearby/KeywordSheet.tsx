import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Choices";
import { Sheet } from "@/components/Sheet";
import { Inline } from "@/components/Stack";
import { TextField } from "@/components/TextField";
import { CATEGORY_STYLES, SUGGESTED_CATEGORIES } from "./categories";

/** Render it while it should be open. */
export function KeywordSheet({
  onSearch,
  onClose,
}: {
  onSearch(keyword: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation("nearby");
  const [text, setText] = useState("");
  const keyword = text.trim();

  return (
    <Sheet isOpen title={t("keyword.title")} onClose={onClose}>
      <TextField
        label={t("keyword.label")}
        placeholder={t("keyword.placeholder")}
        value={text}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setText}
        onSubmitEditing={() => keyword && onSearch(keyword)}
      />
      <Inline isWrapping>
        {SUGGESTED_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="button"
            label={t(`categories.${category}`)}
            icon={CATEGORY_STYLES[category].icon}
            onPress={() => onSearch(t(`categories.${category}`))}
          />
        ))}
      </Inline>
      <Button label={t("keyword.search")} icon="search" isDisabled={!keyword} onPress={() => onSearch(keyword)} />
    </Sheet>
  );
}
