import type { CountryCode } from "@/constants/countries";
import { getCountryFileName, type DataSource } from "@/services/data/dataSource";
import { decodeShapeFile, type ShapeFile } from "@/services/data/shapeFile";
import type { Bounds } from "@/types/geometry";
import type { Manifest } from "@/types/manifest";
import type { Place } from "@/types/place";
import { intersectsBounds } from "@/utils/bounds";
import { loadOnce, memoizeAsync } from "@/utils/memoizeAsync";
import { decodeDetailsFile } from "./detailsFile";
import { readPlaceOutline } from "./outlinesFile";
import { decodePointsFile, getPlacePoint, type CountryPoints, type PlaceRef } from "./pointsFile";

/** Reads each country's files on first use. A failed read rejects, and the next call retries. */
export interface PlaceRepository {
  loadManifest: () => Promise<Manifest>;
  loadPoints: (countryCode: CountryCode) => Promise<CountryPoints>;
  loadOutlines: (countryCode: CountryCode) => Promise<ShapeFile>;
  getPlace: (ref: PlaceRef) => Promise<Place>;
  /** Keeps the order of `refs`, and leaves out the countries that fail to load. */
  getPlaces: (refs: readonly PlaceRef[]) => Promise<PartialResult<Place>>;
  /**
   * Looks in the countries that reach into `bounds`, or in all. Null means that the id is in none
   * of them; a country that fails to load makes the call reject unless another one has the id.
   */
  findPlace: (placeId: string, bounds?: Bounds) => Promise<Place | null>;
}

/** Results from the countries that loaded, and the countries that did not. */
export interface PartialResult<Item> {
  items: Item[];
  failedCountryCodes: CountryCode[];
}

export function getCountriesInBounds(manifest: Manifest, bounds: Bounds): CountryCode[] {
  return manifest.countries
    .filter((country) => intersectsBounds(country.bounds, bounds))
    .map((country) => country.code);
}

/** Runs `load` for all countries at once; one failure does not affect the others. */
export async function loadPerCountry<Item>(
  countryCodes: readonly CountryCode[],
  load: (countryCode: CountryCode) => Promise<Item>,
): Promise<PartialResult<Item>> {
  const outcomes = await Promise.allSettled(countryCodes.map((code) => load(code)));
  return {
    items: outcomes.flatMap((outcome) => (outcome.status === "fulfilled" ? [outcome.value] : [])),
    failedCountryCodes: countryCodes.filter(
      (_code, index) => outcomes[index]!.status === "rejected",
    ),
  };
}

export function createPlaceRepository({ readManifest, readDataFile }: DataSource): PlaceRepository {
  const loadManifest = loadOnce(readManifest);
  const loadPoints = memoizeAsync(async (code: CountryCode) =>
    decodePointsFile(code, await readDataFile(getCountryFileName("points", code))),
  );
  const loadDetails = memoizeAsync(async (code: CountryCode) =>
    decodeDetailsFile(await readDataFile(getCountryFileName("details", code))),
  );
  const loadOutlines = memoizeAsync(async (code: CountryCode) =>
    decodeShapeFile(await readDataFile(getCountryFileName("outlines", code))),
  );

  const loadPlaceReader = memoizeAsync(async (countryCode: CountryCode) => {
    const [points, details, outlines] = await Promise.all([
      loadPoints(countryCode),
      loadDetails(countryCode),
      loadOutlines(countryCode),
    ]);
    return (index: number): Place => {
      const { type, lat, lon } = getPlacePoint(points, index);
      return {
        type,
        lat,
        lon,
        countryCode,
        ...details.readDetails(index),
        ...readPlaceOutline(outlines, index),
      };
    };
  });

  async function getPlace({ countryCode, index }: PlaceRef): Promise<Place> {
    const readPlace = await loadPlaceReader(countryCode);
    return readPlace(index);
  }

  async function getPlaces(refs: readonly PlaceRef[]): Promise<PartialResult<Place>> {
    const countryCodes = [...new Set(refs.map((ref) => ref.countryCode))];
    const { items, failedCountryCodes } = await loadPerCountry(
      countryCodes,
      async (code) => [code, await loadPlaceReader(code)] as const,
    );
    const readers = new Map(items);
    const places = refs.flatMap(
      ({ countryCode, index }) => readers.get(countryCode)?.(index) ?? [],
    );
    return { items: places, failedCountryCodes };
  }

  async function findPlace(placeId: string, bounds?: Bounds): Promise<Place | null> {
    const manifest = await loadManifest();
    const countryCodes = bounds
      ? getCountriesInBounds(manifest, bounds)
      : manifest.countries.map((country) => country.code);
    const { items, failedCountryCodes } = await loadPerCountry(
      countryCodes,
      async (countryCode) => {
        const index = (await loadDetails(countryCode)).findIndexById(placeId);
        return index === null ? null : getPlace({ countryCode, index });
      },
    );
    const place = items.find((item) => item !== null) ?? null;
    if (!place && failedCountryCodes.length > 0) {
      throw new Error(
        `Cannot look up placeId ${placeId}: ${failedCountryCodes.join(", ")} failed to load`,
      );
    }
    return place;
  }

  return { loadManifest, loadPoints, loadOutlines, getPlace, getPlaces, findPlace };
}
