import { selectLanguage } from "@/services/settings/settingsStore";
import { applyLanguage, createI18n } from "./createI18n";

test.each([
  [["de-CH", "en-GB"], "de"],
  [["fi-FI", "SV_fi"], "sv"],
  [["ja-JP"], "en"],
  [[], "en"],
])("device languages %j select %s", (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});

test("a switch applies at once", () => {
  const i18n = createI18n("en");

  applyLanguage(i18n, "de");

  expect(i18n.t("tabs.Map")).toBe("Karte");
});

test("a missing text falls back to English", () => {
  const i18n = createI18n("de");
  i18n.removeResourceBundle("de", "translation");

  expect(i18n.t("tabs.Map")).toBe("Map");
});

test.each([
  [1, "1 miejsce"],
  [3, "3 miejsca"],
  [5, "5 miejsc"],
  [22, "22 miejsca"],
])("Polish has the right plural for %p", (count, expected) => {
  expect(createI18n("pl").t("map.cluster", { count })).toBe(expected);
});

test("a name with markup or placeholders stays text", () => {
  const name = "<b>{{name}}</b> & $t(tabs.Map)";

  expect(createI18n("en").t("call.buttonLabel", { name })).toBe(`Call ${name}`);
});
