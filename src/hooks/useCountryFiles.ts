import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { CountryCode } from "@/constants/countries";
import { useRepositories } from "@/context/DataContext";
import type { CountryOutlines } from "@/services/map/outlines";
import { getCountriesInBounds, loadPerCountry } from "@/services/places/placeRepository";
import type { CountryPoints } from "@/services/places/pointsFile";
import type { Bounds } from "@/types/geometry";
import { useManifest } from "./useDataFiles";

const NO_ITEMS: never[] = [];

export interface CountryFiles<Item> {
  items: Item[];
  failedCountryCodes: CountryCode[];
  /** True when every country that reaches into the bounds is in `items`. */
  isComplete: boolean;
  retry: () => void;
}

/** Loads one kind of file for the countries in `bounds`; null bounds load nothing. */
function useCountryFiles<Item>(
  kind: string,
  bounds: Bounds | null,
  load: (countryCode: CountryCode) => Promise<Item>,
): CountryFiles<Item> {
  const { data: manifest } = useManifest();
  const countryCodes = manifest && bounds ? getCountriesInBounds(manifest, bounds) : [];
  const { data, isPlaceholderData, refetch } = useQuery({
    queryKey: ["countryFiles", kind, countryCodes],
    queryFn: () => loadPerCountry(countryCodes, load),
    placeholderData: keepPreviousData,
  });
  return {
    items: data?.items ?? NO_ITEMS,
    failedCountryCodes: data?.failedCountryCodes ?? NO_ITEMS,
    isComplete:
      Boolean(manifest?.placeCount) && !isPlaceholderData && data?.failedCountryCodes.length === 0,
    retry: () => void refetch(),
  };
}

export function useCountryPoints(bounds: Bounds): CountryFiles<CountryPoints> {
  return useCountryFiles("points", bounds, useRepositories().places.loadPoints);
}

export function useCountryOutlines(bounds: Bounds | null): CountryFiles<CountryOutlines> {
  const { places } = useRepositories();
  return useCountryFiles("outlines", bounds, async (countryCode) => ({
    points: await places.loadPoints(countryCode),
    shapes: await places.loadOutlines(countryCode),
  }));
}
