import type { Language } from "@/constants/languages";
import type englishNames from "./en.json";

export type BreedId = keyof typeof englishNames;

// Metro resolves only literal paths. The thunks defer evaluation, so startup loads no language.
export const BREED_NAME_LOADERS: Record<Language, () => Record<BreedId, string>> = {
  en: () => require("@content/breeds/en.json"),
  de: () => require("@content/breeds/de.json"),
  fr: () => require("@content/breeds/fr.json"),
  it: () => require("@content/breeds/it.json"),
  es: () => require("@content/breeds/es.json"),
  nl: () => require("@content/breeds/nl.json"),
  pl: () => require("@content/breeds/pl.json"),
  cs: () => require("@content/breeds/cs.json"),
  da: () => require("@content/breeds/da.json"),
  sv: () => require("@content/breeds/sv.json"),
};
