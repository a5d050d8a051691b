import { LANGUAGE_NAMES, type Language } from "@/constants/languages";

export type RuleLanguage = keyof typeof LANGUAGE_NAMES;

export const RULE_LANGUAGES = Object.keys(LANGUAGE_NAMES) as RuleLanguage[];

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
