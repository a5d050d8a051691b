import { getCountryFileName } from "@/services/data/dataSource";
import { createPlaceRepository } from "@/services/places/placeRepository";
import { MEADOW, PLACES } from "../../../test/fixtures/places";
import { createTestDataSource } from "../../../test/support/createTestDataSource";
import { createNotedFavourite } from "../../../test/support/favouritesStorage";
import { lookUpFavourite } from "./favouriteLookup";

const FAVOURITE = createNotedFavourite(MEADOW);

test.each([
  ["the place moved", [{ ...MEADOW, lat: MEADOW.lat + 0.02, outline: null }], "found"],
  ["the place is absent", PLACES.filter((place) => place !== MEADOW), "removed"],
  ["the country is absent", PLACES.filter((place) => place.countryCode !== "CH"), "noData"],
  ["all places are absent", [], "noData"],
])("status when %s", async (_description, places, status) => {
  const repository = createPlaceRepository(createTestDataSource(places));
  expect(await lookUpFavourite(repository, FAVOURITE)).toMatchObject({ status });
});

test.each([
  "manifest.json",
  getCountryFileName("details", "CH"),
  getCountryFileName("points", "CH"),
])("status is failed when %s cannot be read", async (fileName) => {
  const dataSource = createTestDataSource();
  dataSource.failingFileNames.add(fileName);
  expect(await lookUpFavourite(createPlaceRepository(dataSource), FAVOURITE)).toEqual({
    status: "failed",
  });
});

test("a distant country is not read", async () => {
  const dataSource = createTestDataSource();
  await lookUpFavourite(createPlaceRepository(dataSource), FAVOURITE);
  expect(dataSource.readFileNames).not.toContain(getCountryFileName("details", "DE"));
});
