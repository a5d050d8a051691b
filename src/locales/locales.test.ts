import { LANGUAGES, type Language } from "@/constants/languages";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTexts(language: Language): Map<string, string> {
  return new Map(flattenTexts(jest.requireActual(`@/locales/${language}.json`)));
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const englishTexts = readTexts("en");

describe.each(LANGUAGES)("locale %s", (language) => {
  const texts = readTexts(language);

  test("has exactly the English keys, with the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test("keeps the placeholders of each English text", () => {
    const mismatchedKeys = [...texts.keys()].filter((key) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
      return listPlaceholders(texts.get(key)!).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test("has no empty text", () => {
    expect([...texts].filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});
