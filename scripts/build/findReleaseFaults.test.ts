import { COUNTRY_CODES } from "@/constants/countries";
import { DATA_FORMAT_VERSION } from "@/services/data/sectionFile";
import type { Manifest } from "@/types/manifest";
import { findReleaseFaults } from "./findReleaseFaults";

const RELEASE = {
  formatVersion: DATA_FORMAT_VERSION,
  isSample: false,
  placeCount: 155_000,
  countries: COUNTRY_CODES.map((code) => ({ code })),
} as Manifest;

test("a full dataset has no faults", () => {
  expect(findReleaseFaults(RELEASE)).toEqual([]);
});

test.each<[Partial<Manifest>, string]>([
  [{ isSample: true }, "the places are sample data"],
  [{ countries: RELEASE.countries.filter(({ code }) => code !== "SM") }, "no places in SM"],
  [{ placeCount: 154_999 }, "154999 places, expected at least 155000"],
])("fault %#", (changes, expectedFault) => {
  expect(findReleaseFaults({ ...RELEASE, ...changes })).toEqual([expectedFault]);
});
