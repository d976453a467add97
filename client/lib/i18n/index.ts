// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import * as en from "./en";
import * as id from "./id";

export type Language = "en" | "id";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

/** Each namespace translates its own error codes. The `errors` namespace joins them. */
function buildResource(namespaces: typeof en): Record<string, object> {
  const errors = Object.assign(
    {},
    ...Object.values(namespaces).map((namespace) => "errors" in namespace && namespace.errors),
  );
  return { ...namespaces, errors };
}

export async function createI18n(): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: "en",
    fallbackLng: "en",
    defaultNS: "common",
    resources: { en: buildResource(en), id: buildResource(id) },
    // React Native renders text as text. Users' text may also contain `$t(...)` and `{{...}}`.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}

/** Returns the driver's text for a problem code or field error code. */
export function translateErrorCode(i18n: I18n, code: string): string {
  const language = i18n.resolvedLanguage ?? "en";
  return i18n.getResource(language, "errors", code) ?? i18n.t("errors.internal_error");
}
