import type { TFunction } from "i18next";
import type { Formatters } from "@/services/i18n/formatters";
import type { Place } from "@/types/place";
import { isRestrictiveType } from "./placeTypes";

const DETAIL_SEPARATOR = " · ";

type TitledPlace = Pick<Place, "name" | "type" | "nearestTown">;

/** Joins the parts of a subtitle, leaving out those that do not apply. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** The local name, else the type with the nearest town. */
export function getPlaceTitle({ name, type, nearestTown }: TitledPlace, t: TFunction): string {
  if (name) return name;
  const typeName = t(`placeTypes.${type}.name`);
  return nearestTown ? t("place.unnamedTitle", { type: typeName, town: nearestTown }) : typeName;
}

/** Limits that belong beside the type wherever it is shown. */
export function getPlaceCaveats({ attributes }: Place, t: TFunction): string[] {
  return [
    attributes.notForDogs && t("place.notForDogs"),
    attributes.conditions && t("place.hasConditions"),
    attributes.outsideOnly && t("place.outsideOnly"),
  ].filter((caveat) => caveat !== undefined);
}

/** One line for a list row. */
export function getPlaceSummary(place: Place, t: TFunction, { formatArea }: Formatters): string {
  const { subtype } = place.attributes;
  return joinDetails([
    // The title of an unnamed place already holds its type.
    place.name ? t(`placeTypes.${place.type}.name`) : subtype && t(`placeSubtypes.${subtype}`),
    ...getPlaceCaveats(place, t),
    place.areaM2 !== null && formatArea(place.areaM2),
    place.name !== "" && place.nearestTown,
  ]);
}

function getLeadSentence({ type, attributes }: Place, t: TFunction): string {
  if (attributes.notForDogs) return t("description.notForDogs");
  // The type's description is unconditional, so it is not used when `conditions` is set.
  if (attributes.conditions && !isRestrictiveType(type)) return t("description.conditional");
  if (attributes.conditions) return t("description.conditionalRestriction");
  if (attributes.outsideOnly) return t("description.outsideOnly");
  return t(`placeTypes.${type}.description`);
}

function getLeashSentence({ type, attributes }: Place, t: TFunction): string | null {
  if (type !== "dogBeach" && type !== "dogFriendly" && type !== "wildlifeSanctuary") return null;
  if (attributes.leash === "required") return t("description.leash.required");
  if (attributes.leash === "notRequired" && !attributes.conditions)
    return t("description.leash.notRequired");
  return type === "dogFriendly" ? null : t("description.leash.unknown");
}

/** Sentences from the known attributes. Only an unknown leash rule is stated as unknown. */
export function describePlace(place: Place, t: TFunction): string {
  const { subtype, access, ...attributes } = place.attributes;
  const factSentences = (["fenced", "lit", "smallDogArea", "dogWater", "fee"] as const).map(
    (fact) => {
      const value = attributes[fact];
      return value === undefined ? null : t(`description.${fact}.${value ? "yes" : "no"}`);
    },
  );
  return [
    subtype && `${t(`placeSubtypes.${subtype}`)}.`,
    getLeadSentence(place, t),
    getLeashSentence(place, t),
    ...factSentences,
    access && t(`description.access.${access}`),
  ]
    .filter(Boolean)
    .join(" ");
}
