import type { CountryCode } from "@/constants/countries";
import type { RegionId } from "@/constants/regions";
import type { Place, PlaceType } from "@/types/place";
import type { SourcePlace } from "../sourceTypes";
import { compileOpeningHours } from "../values/openingHours";
import { parsePhoneNumbers } from "../values/phoneNumbers";
import { getTimeZone } from "../values/timeZone";
import { getAttributes, hasLimitedAvailability } from "./attributes";
import { getPointGeometry } from "../areaGeometry";
import { type ClassifiedObject, getPlaceId } from "./osmObject";
import { getTagTexts } from "./tags";

const PHONE_KEYS = ["phone", "contact:phone", "contact:mobile", "emergency:phone"];

/** The outline of these is a building or a plot, which would read as a zone on the map. */
const POINT_TYPES: PlaceType[] = ["vet", "shelterCare", "dogFriendly", "wasteBags", "water"];

function getHours(
  { tags, geometry }: ClassifiedObject,
  countryCode: CountryCode,
): Pick<Place, "openingHours" | "weeklyHours" | "open24h"> {
  const [openingHours = null] = getTagTexts(tags, "opening_hours");
  if (openingHours === null || hasLimitedAvailability(tags)) {
    return { openingHours, weeklyHours: null, open24h: false };
  }
  const { intervals, open24h } = compileOpeningHours(openingHours);
  const timeZone = getTimeZone(countryCode, geometry);
  const weeklyHours = intervals && timeZone ? { timeZone, intervals } : null;
  return { openingHours, weeklyHours, open24h };
}

export function createPlace(
  object: ClassifiedObject,
  { countryCode, regionId }: { countryCode: CountryCode; regionId: RegionId },
): SourcePlace {
  const { type, tags, geometry } = object;
  const phones = parsePhoneNumbers(getTagTexts(tags, ...PHONE_KEYS), countryCode);
  return {
    id: getPlaceId(object),
    type,
    name: getTagTexts(tags, "name")[0] ?? "",
    ...(POINT_TYPES.includes(type) ? getPointGeometry(geometry) : geometry),
    notes: getTagTexts(tags, "description")[0] ?? null,
    phone: phones[0] ?? null,
    extraPhones: phones.slice(1),
    ...getHours(object, countryCode),
    attributes: getAttributes(tags, type, countryCode),
    countryCode,
    regionId,
    sourceKind: "osm",
    sourceUrl: `https://www.openstreetmap.org/${object.elementType}/${object.elementId}`,
  };
}
