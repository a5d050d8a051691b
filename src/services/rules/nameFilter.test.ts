import { REGION_IDS } from "@/constants/regions";
import { createBreedOptions } from "./breedOptions";
import { filterByName } from "./nameFilter";
import { createRegionOptions, groupByCountry } from "./regionOptions";

const regionOptions = createRegionOptions("en");

describe("region options", () => {
  it.each([
    ["  ZÜRICH ", ["CH-ZH"]],
    ["zuerich", ["CH-ZH"]],
    ["waadt", ["CH-VD"]],
    ["Karnten", ["AT-2"]],
    ["nordrhein westfalen", ["DE-NW"]],
    ["st gallen", ["CH-SG"]],
    ["wales", ["GB"]],
    ["royaume-uni", ["GB", "GB-NIR", "GB-SCT"]],
    ["germany berlin", ["DE-BE"]],
    ["atlantis", []],
  ])("%j finds %j", (text, expected) => {
    expect(filterByName(regionOptions, text).map(({ regionId }) => regionId)).toEqual(expected);
  });

  it("keeps all regions for blank text", () => {
    expect(filterByName(regionOptions, " ")).toHaveLength(REGION_IDS.length);
  });

  it("gives each country with several regions one section", () => {
    const sections = groupByCountry(regionOptions).filter(({ title }) => title !== null);
    expect(sections.map(({ title, items }) => [title, items.length])).toEqual([
      ["Austria", 9],
      ["Germany", 16],
      ["Switzerland", 26],
      ["United Kingdom", 3],
    ]);
  });
});

describe("breed options", () => {
  it.each([
    ["pitbull", "americanPitBullTerrier"],
    ["deutscher schaeferhund", "germanShepherdDog"],
    ["SARPLANINAC", "sarplaninac"],
  ])("%j finds %s", (text, expected) => {
    expect(filterByName(createBreedOptions("en"), text).map(({ breedId }) => breedId)).toContain(
      expected,
    );
  });
});
