import { selectRuleLanguage } from "./ruleLanguages";

it.each([
  ["fr", null, "fr"],
  ["de", null, "de"],
  ["pl", null, "en"],
  ["de", "fr", "fr"],
  ["de", "it", "de"],
] as const)(
  "in a French-speaking region, interface %s and choice %s select %s",
  (interfaceLanguage, chosenLanguage, expected) => {
    expect(selectRuleLanguage(["fr"], interfaceLanguage, chosenLanguage)).toBe(expected);
  },
);
