import { getOpeningStatus } from "@/services/places/openingStatus";
import { getLocalTime } from "@/services/time/localTime";
import type { Place } from "@/types/place";
import type { Surroundings } from "./surroundings";
import { getZoneValidity, type ZoneMatch } from "./zoneMatches";

/** The answer to "Can my dog run here?". Only `offLeash` says yes. */
export type Verdict =
  | "ban"
  | "possibleBan"
  | "leash"
  | "possibleLeash"
  | "offLeash"
  | "possibleOffLeash"
  | "regionRule"
  | "tooCoarse"
  | "dataMissing";

/** False when the place is closed at `date`, its hours are unparsed, or `access` is set. */
function isOpenToAll(place: Place, date: Date): boolean {
  const status = getOpeningStatus(place, date);
  const isOpen = status ? status.kind !== "closed" : place.openingHours === null;
  return isOpen && place.attributes.access === undefined;
}

function allowsOffLeash({ type, attributes }: Place): boolean {
  return (
    type === "offLeash" ||
    type === "dogZone" ||
    (type === "dogBeach" && attributes.leash === "notRequired")
  );
}

function requiresLeash({ type, attributes }: Place): boolean {
  return type === "leashZone" || attributes.leash === "required";
}

/** The first that applies leads: ban, leash zone, designated off-leash area, the region's rule. */
export function getVerdict(surroundings: Surroundings, date: Date): Verdict {
  if (surroundings.isFixTooCoarse) return "tooCoarse";

  const localTime = getLocalTime(date);
  const zones = surroundings.zones.filter(
    ({ place }) => getZoneValidity(place, localTime) !== "notInForce",
  );
  const isCertain = ({ place, isAtEdge }: ZoneMatch) =>
    !isAtEdge && getZoneValidity(place, localTime) === "inForce";

  const bans = zones.filter(({ place }) => place.type === "noDogZone");
  if (bans.length > 0) return bans.some(isCertain) ? "ban" : "possibleBan";

  const leashZones = zones.filter(({ place }) => requiresLeash(place));
  if (leashZones.length > 0) return leashZones.some(isCertain) ? "leash" : "possibleLeash";

  // A ban in a file that failed to load would outrank everything below.
  if (surroundings.failedCountryCodes.length > 0) return "dataMissing";

  const offLeashAreas = zones.filter(({ place }) => allowsOffLeash(place));
  if (offLeashAreas.length === 0) return "regionRule";
  return offLeashAreas.some((zone) => isCertain(zone) && isOpenToAll(zone.place, date))
    ? "offLeash"
    : "possibleOffLeash";
}
