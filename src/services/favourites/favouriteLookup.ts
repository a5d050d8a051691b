import type { PlaceRepository } from "@/services/places/placeRepository";
import type { Place } from "@/types/place";
import { getBoundsAround } from "@/utils/bounds";
import type { Favourite } from "./favouritesStore";

/** A data update can move a place, such as the centre of a redrawn area. */
const LOOKUP_RADIUS_M = 10_000;

/**
 * `removed`: the country's data loaded and lacks the place. `noData`: this build has no places in
 * that country. `failed`: a data file failed to load.
 */
export type MissingPlaceStatus = "removed" | "noData" | "failed";

export type FavouriteLookup = { status: "found"; place: Place } | { status: MissingPlaceStatus };

/** Loads only the countries around `favourite`. Never rejects. */
export async function lookUpFavourite(
  places: PlaceRepository,
  favourite: Favourite,
): Promise<FavouriteLookup> {
  try {
    const bounds = getBoundsAround(favourite, LOOKUP_RADIUS_M);
    const place = await places.findPlace(favourite.placeId, bounds);
    if (place) return { status: "found", place };
    const { countries } = await places.loadManifest();
    const hasCountry = countries.some((country) => country.code === favourite.countryCode);
    return { status: hasCountry ? "removed" : "noData" };
  } catch {
    return { status: "failed" };
  }
}
