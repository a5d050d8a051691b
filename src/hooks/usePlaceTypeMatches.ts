import { useTranslation } from "react-i18next";
import { createRecordByType } from "@/services/places/placeTypes";
import { findMatchingPlaceTypes } from "@/services/search/matchingPlaceTypes";
import type { PlaceSubtype, PlaceType } from "@/types/place";
import { foldText } from "@/utils/foldText";

/** Subtypes whose names people use for the whole type. */
const SYNONYM_SUBTYPES: Partial<Record<PlaceType, PlaceSubtype[]>> = {
  offLeash: ["dogPark"],
  activity: ["dogSchool", "dogClub"],
  shelterCare: ["shelter", "boarding"],
};

interface PlaceTypeMatches {
  /** The type whose full name is `text`. */
  exactType: PlaceType | null;
  /** Types with a name that `text` matches in part; empty when `exactType` is set. */
  suggestedTypes: PlaceType[];
}

/** Matches `text` against the type names of the interface language. */
export function usePlaceTypeMatches(text: string): PlaceTypeMatches {
  const { t } = useTranslation();
  const namesByType = createRecordByType((type): string[] => [
    t(`placeTypes.${type}.name`),
    t(`placeTypes.${type}.plural`),
    ...(SYNONYM_SUBTYPES[type] ?? []).map((subtype) => t(`placeSubtypes.${subtype}`)),
  ]);
  const types = findMatchingPlaceTypes(text, namesByType);
  const exactType = types.find((type) => namesByType[type].map(foldText).includes(foldText(text)));
  return { exactType: exactType ?? null, suggestedTypes: exactType ? [] : types };
}
