// Hermes has no Intl.PluralRules, which i18next needs for Polish and Czech plurals.
import "intl-pluralrules";
import { createInstance, type i18n as I18n, type ResourceKey } from "i18next";
import { FALLBACK_LANGUAGE, type Language } from "@/constants/languages";
import en from "@/locales/en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A `require` inside a function keeps the other languages unread. */
const LOCALE_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => en,
  de: () => require("@/locales/de.json"),
  fr: () => require("@/locales/fr.json"),
  it: () => require("@/locales/it.json"),
  es: () => require("@/locales/es.json"),
  nl: () => require("@/locales/nl.json"),
  pl: () => require("@/locales/pl.json"),
  cs: () => require("@/locales/cs.json"),
  da: () => require("@/locales/da.json"),
  sv: () => require("@/locales/sv.json"),
};

/** Takes effect synchronously, since every locale is bundled. */
export function applyLanguage(i18n: I18n, language: Language): void {
  if (!i18n.hasResourceBundle(language, "translation")) {
    i18n.addResourceBundle(language, "translation", LOCALE_LOADERS[language]());
  }
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en } },
    initAsync: false,
    // Text goes into native views, never into HTML.
    interpolation: { escapeValue: false },
  });
  applyLanguage(i18n, language);
  return i18n;
}
