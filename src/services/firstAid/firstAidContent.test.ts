import { LANGUAGES, type Language } from "@/constants/languages";

import { getFirstAidContent } from "./firstAidContent";
import { firstAidContentSchema, type FirstAidContent } from "./firstAidSchema";

const DOSE_UNIT_PATTERN = /(?<!\p{L})(mg|mcg|µg|g|kg|ml|cl|dl|tsp|tbsp)(?!\p{L})|%/iu;

/** Per language: the verb for phoning, a negation and the stem of "vomit". */
const KEYWORD_PATTERNS: Record<Language, { call: RegExp; negation: RegExp; vomit: RegExp }> = {
  en: { call: /^Call/, negation: /^Do not /, vomit: /vomit/ },
  de: { call: /^Ruf/, negation: /\b(nicht|kein|weder)/, vomit: /Erbrechen/ },
  fr: { call: /^Appelez/, negation: /^(Ne |N’)/, vomit: /vomir/ },
  it: { call: /^Chiama/, negation: /^Non /, vomit: /vomitare/ },
  es: { call: /^Llama/, negation: /^No /, vomit: /vomitar/ },
  nl: { call: /^Bel/, negation: /\b(niet|geen)/, vomit: /braken/ },
  pl: { call: /^Zadzwoń/, negation: /^Nie /, vomit: /wymiot/ },
  cs: { call: /^Volejte/, negation: /^Ne/, vomit: /zvracení/ },
  da: { call: /^Ring/, negation: /\b(ikke|ingen)/, vomit: /kaste op/ },
  sv: { call: /^Ring/, negation: /\b(inte|ing(en|a|et))/, vomit: /kräkas/ },
};

function listTexts({ steps, guides }: FirstAidContent): string[] {
  return [...steps, ...Object.values(guides)].flatMap((entry) => Object.values(entry).flat());
}

function getListLengths({ guides }: FirstAidContent): (string | number)[][] {
  return Object.entries(guides).map(([guideId, { signs, actions, warnings }]) => [
    guideId,
    signs.length,
    actions.length,
    warnings.length,
  ]);
}

function extractNumbers(text: string): string[] {
  return text.match(/\d+/g) ?? [];
}

const englishContent = getFirstAidContent("en");

describe.each(LANGUAGES)("first aid content in %s", (language) => {
  const content = getFirstAidContent(language);
  const patterns = KEYWORD_PATTERNS[language];

  test("matches the schema", () => {
    expect(firstAidContentSchema.safeParse(content).error).toBeUndefined();
  });

  test("contains no dose unit", () => {
    expect(listTexts(content).filter((text) => DOSE_UNIT_PATTERN.test(text))).toEqual([]);
  });

  test("tells the owner to call in step 2", () => {
    expect(content.steps[1]?.title).toMatch(patterns.call);
  });

  test("contains a negation in every warning", () => {
    const warnings = Object.values(content.guides).flatMap((guide) => guide.warnings);
    expect(warnings.filter((warning) => !patterns.negation.test(warning))).toEqual([]);
  });

  test("forbids induced vomiting in the first poisoning warning", () => {
    expect(content.guides.poisoning.warnings[0]).toMatch(patterns.vomit);
  });

  test("states the CPR rate of 100 to 120 and the ratio of 30:2", () => {
    const numbers = content.guides.noBreathing.actions.flatMap(extractNumbers);
    expect(numbers).toEqual(["30", "100", "120", "2", "30", "2"]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== "en"))(
  "translation into %s",
  (language) => {
    const content = getFirstAidContent(language);

    test("has the same list lengths as English", () => {
      expect(getListLengths(content)).toEqual(getListLengths(englishContent));
    });

    test("has the same numbers as English in every text", () => {
      expect(listTexts(content).map(extractNumbers)).toEqual(
        listTexts(englishContent).map(extractNumbers),
      );
    });

    test("contains no untranslated text", () => {
      const englishTexts = new Set(listTexts(englishContent));
      expect(listTexts(content).filter((text) => englishTexts.has(text))).toEqual([]);
    });
  },
);
