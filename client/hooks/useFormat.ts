import { useTranslation } from "react-i18next";
import type { Language } from "@/lib/i18n";
import { createFormatter, type Formatter } from "@/lib/i18n/format";

const formatters: Record<Language, Formatter> = { en: createFormatter("en"), id: createFormatter("id") };

/** The language that the app is shown in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === "id" ? "id" : "en";
}

export function useFormat(): Formatter {
  return formatters[useLanguage()];
}
