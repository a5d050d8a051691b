import type { CountryCode } from "@/constants/countries";
import { createRepositories } from "@/services/data/repositories";
import type { Town } from "@/types/geography";
import type { Place } from "@/types/place";
import { encodeDataset } from "../../../scripts/build/encodeDataset";
import { createPlace } from "../../../test/fixtures/places";
import { MAX_QUERY_LENGTH } from "./searchQuery";
import { searchText, searchTowns } from "./searchText";

const ORIGIN = { lat: 47, lon: 7.5 };

const SAMPLE_TOWN: Town = {
  id: "sample-town",
  name: "Bern",
  altNames: [],
  lat: 46.9,
  lon: ORIGIN.lon,
  population: 100_000,
  district: null,
  isCityDistrict: false,
  countryCode: "CH",
  regionId: null,
};

function createSamplePlace(
  name: string,
  countryCode: CountryCode,
  lat: number,
  nearestTown: string | null = null,
): Place {
  return createPlace(`sample-${lat}`, {
    type: "vet",
    name,
    lat,
    lon: ORIGIN.lon,
    countryCode,
    nearestTown,
    regionId: null,
  });
}

const { manifest, files } = encodeDataset({
  isSample: true,
  sources: [],
  regionFile: new Uint8Array(),
  baseMap: { coarse: [], fine: [] },
  towns: [
    SAMPLE_TOWN,
    { ...SAMPLE_TOWN, name: "Nordend", lat: 48, district: "Musterstadt", isCityDistrict: true },
  ],
  places: [
    createSamplePlace("", "CH", 47.3, "Bern"),
    createSamplePlace("Tierklinik West", "CH", 46.95, "Bern"),
    createSamplePlace("Tierklinik Bern", "CH", 46.8, "Bern"),
    createSamplePlace("Tierklinik Müller", "DE", 48, "Nordend"),
    createSamplePlace("Bernauer Wiese", "DE", 49),
  ],
});

function createSampleRepositories(unreadableFiles?: RegExp) {
  const readDataFile = jest.fn(async (fileName: string) => {
    if (unreadableFiles?.test(fileName)) throw new Error(`Cannot read ${fileName}`);
    return files.get(fileName)!;
  });
  const repositories = createRepositories({ readManifest: async () => manifest, readDataFile });
  return { repositories, readDataFile };
}

describe("searchText", () => {
  it.each([
    ["tierkl", ["Tierklinik West", "Tierklinik Bern", "Tierklinik Müller"]],
    ["bern", ["Bernauer Wiese", "Tierklinik Bern"]],
    ["tierklinik bern", ["Tierklinik Bern", "Tierklinik West"]],
    ["bern tierklinik", ["Tierklinik Bern", "Tierklinik West"]],
    ["tierklinik musterstadt", ["Tierklinik Müller"]],
    ["mueller", ["Tierklinik Müller"]],
    ["t", []],
  ])("finds the places for %j", async (text, expectedNames) => {
    const { places } = await searchText(createSampleRepositories().repositories, text, ORIGIN);
    expect(places.map(({ place }) => place.name)).toEqual(expectedNames);
  });

  it("gives each row its distance", async () => {
    const results = await searchText(createSampleRepositories().repositories, "bern", ORIGIN);
    const rows = [...results.towns, ...results.places];
    expect(rows.map((row) => Math.round(row.distanceM / 1000))).toEqual([11, 222, 22]);
  });

  it("names a country that fails to load and keeps the other rows", async () => {
    const { repositories } = createSampleRepositories(/_de\.bin$/);
    expect(await searchText(repositories, "bern", ORIGIN)).toMatchObject({
      towns: [{ town: { name: "Bern" } }],
      places: [{ place: { name: "Tierklinik Bern" } }],
      failedCountryCodes: ["DE"],
    });
  });

  it("rejects when the index fails to load", async () => {
    const { repositories } = createSampleRepositories(/^search/);
    await expect(searchText(repositories, "bern", ORIGIN)).rejects.toThrow("search.bin");
  });

  it("accepts MAX_QUERY_LENGTH characters and rejects more", async () => {
    const { repositories } = createSampleRepositories();
    const text = "bern".padEnd(MAX_QUERY_LENGTH);
    expect((await searchText(repositories, text, ORIGIN)).towns).toHaveLength(1);
    await expect(searchText(repositories, `${text} `, ORIGIN)).rejects.toThrow("maximum is 100");
  });
});

describe("searchTowns", () => {
  it("reads no country file", async () => {
    const { repositories, readDataFile } = createSampleRepositories();
    await searchTowns(repositories, "bern", ORIGIN);
    expect(readDataFile.mock.calls.flat().sort()).toEqual(["search.bin", "towns.bin"]);
  });
});
