import type { Language } from "@/constants/languages";

import type { FirstAidContent } from "./firstAidSchema";

/** In display order. */
export const FIRST_AID_GUIDE_IDS = [
  "noBreathing",
  "heatstroke",
  "poisoning",
  "bloat",
  "choking",
  "bleeding",
  "seizure",
  "snakeBite",
  "caterpillars",
  "algae",
] as const;

export type FirstAidGuideId = (typeof FIRST_AID_GUIDE_IDS)[number];

// Metro resolves only literal paths. The thunks defer evaluation, so startup loads no language.
const CONTENT_LOADERS: Record<Language, () => FirstAidContent> = {
  en: () => require("@content/firstAid/en.json"),
  de: () => require("@content/firstAid/de.json"),
  fr: () => require("@content/firstAid/fr.json"),
  it: () => require("@content/firstAid/it.json"),
  es: () => require("@content/firstAid/es.json"),
  nl: () => require("@content/firstAid/nl.json"),
  pl: () => require("@content/firstAid/pl.json"),
  cs: () => require("@content/firstAid/cs.json"),
  da: () => require("@content/firstAid/da.json"),
  sv: () => require("@content/firstAid/sv.json"),
};

/** Returns the triage steps and guides in `language`, synchronously. */
export function getFirstAidContent(language: Language): FirstAidContent {
  return CONTENT_LOADERS[language]();
}
