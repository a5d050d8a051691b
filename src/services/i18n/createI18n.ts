// Hermes has no Intl.PluralRules, which i18next needs for Polish and Czech plurals.
import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import { FALLBACK_LANGUAGE, type Language } from "@/constants/languages";
import en from "@/locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function applyLanguage(i18n: I18n, language: Language): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en } },
    initAsync: false,
    // Text goes into native views, never into HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
