import type { Language } from "@/constants/languages";

/** Each language of the rule texts under its own name. Hermes has no `Intl.DisplayNames`. */
export const RULE_LANGUAGE_NAMES = {
  bg: "Български",
  bs: "Bosanski",
  ca: "Català",
  cs: "Čeština",
  da: "Dansk",
  de: "Deutsch",
  el: "Ελληνικά",
  en: "English",
  es: "Español",
  et: "Eesti",
  fi: "Suomi",
  fr: "Français",
  ga: "Gaeilge",
  hr: "Hrvatski",
  hu: "Magyar",
  is: "Íslenska",
  it: "Italiano",
  lb: "Lëtzebuergesch",
  lt: "Lietuvių",
  lv: "Latviešu",
  mk: "Македонски",
  mt: "Malti",
  nl: "Nederlands",
  no: "Norsk",
  pl: "Polski",
  pt: "Português",
  rm: "Rumantsch",
  ro: "Română",
  sk: "Slovenčina",
  sl: "Slovenščina",
  sq: "Shqip",
  sr: "Српски",
  sv: "Svenska",
  tr: "Türkçe",
  uk: "Українська",
};

export type RuleLanguage = keyof typeof RULE_LANGUAGE_NAMES;

export const RULE_LANGUAGES = Object.keys(RULE_LANGUAGE_NAMES) as RuleLanguage[];

/** English, German and the local languages, each once. */
export function getOfferedLanguages(localLanguages: readonly RuleLanguage[]): RuleLanguage[] {
  return [...new Set<RuleLanguage>(["en", "de", ...localLanguages])];
}

/** The user's choice if it is offered, else the interface language if it is offered, else English. */
export function selectRuleLanguage(
  localLanguages: readonly RuleLanguage[],
  interfaceLanguage: Language,
  chosenLanguage: RuleLanguage | null = null,
): RuleLanguage {
  const offeredLanguages = getOfferedLanguages(localLanguages);
  if (chosenLanguage && offeredLanguages.includes(chosenLanguage)) return chosenLanguage;
  return offeredLanguages.includes(interfaceLanguage) ? interfaceLanguage : "en";
}
