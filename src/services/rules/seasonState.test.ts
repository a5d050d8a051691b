import { getRegionRules } from "./ruleContent";
import { getMonthInitials, getSeasonState, isMonthInSeason } from "./seasonState";

describe("getSeasonState", () => {
  it.each([
    ["CH-VD", "03-31", "inactive"],
    ["CH-VD", "04-01", "active"],
    ["CH-VD", "07-15", "active"],
    ["CH-VD", "07-16", "inactive"],
    ["AT-2", "11-15", "active"],
    ["AT-2", "12-31", "active"],
    ["AT-2", "01-01", "active"],
    ["AT-2", "02-29", "active"],
    ["AT-2", "07-31", "active"],
    // Other districts of Carinthia have other dates, so no day is reported as out of season.
    ["AT-2", "08-01", null],
    ["AT-2", "11-14", null],
    ["CH-JU", "05-01", null],
    ["AL", "05-01", null],
  ] as const)("%s on %s is %s", (regionId, monthDay, expected) => {
    expect(getSeasonState(getRegionRules(regionId), monthDay)).toBe(expected);
  });
});

describe("isMonthInSeason", () => {
  it.each([
    ["04-15", "06-30", [4, 5, 6]],
    ["04-01", "07-01", [4, 5, 6, 7]],
    ["05-10", "05-20", [5]],
    ["11-15", "02-01", [1, 2, 11, 12]],
  ])("%s to %s covers months %j", (start, end, expected) => {
    const monthNumbers = Array.from({ length: 12 }, (_item, index) => index + 1);
    expect(monthNumbers.filter((month) => isMonthInSeason({ start, end }, month))).toEqual(
      expected,
    );
  });
});

describe("getMonthInitials", () => {
  it.each([
    ["en", "JFMAMJJASOND"],
    ["cs", "LÚBDKČČSZŘLP"],
  ] as const)("gives letters in %s", (language, expected) => {
    expect(getMonthInitials(language).join("")).toBe(expected);
  });
});
