import type { TFunction } from "i18next";
import { memo } from "react";
import { PlaceRow } from "@/components/place/PlaceRow";
import type { TownResults } from "@/hooks/useTownSearch";
import type { NearbyPlace } from "@/services/places/nearestPlaces";
import type { Town } from "@/types/geography";
import type { Place } from "@/types/place";
import type { ResultSection } from "./ResultList";
import { TownRow } from "./TownRow";

// The list renders once per query result; rows with unchanged props are skipped.
const MemoizedTownRow = memo(TownRow);
const MemoizedPlaceRow = memo(PlaceRow);

export function createTownSection(
  towns: TownResults | undefined,
  t: TFunction,
  onSelectTown: (town: Town) => void,
): ResultSection {
  return {
    key: "towns",
    title: t(towns?.matchedText === null ? "search.nearestTowns" : "search.towns"),
    rows: (towns?.items ?? []).map((item) => ({
      key: item.town.id,
      element: <MemoizedTownRow {...item} onPress={onSelectTown} />,
    })),
  };
}

export function createPlaceRows(
  places: readonly NearbyPlace[] | undefined,
  onSelectPlace: (place: Place) => void,
): ResultSection["rows"] {
  return (places ?? []).map((item) => ({
    key: item.place.id,
    element: <MemoizedPlaceRow {...item} onPress={onSelectPlace} />,
  }));
}
