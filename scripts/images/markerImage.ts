import { readFileSync } from "node:fs";
import { COLORS, PLACE_TYPE_FILLS } from "@/constants/theme";
import type { PlaceType } from "@/types/place";

/** The canvas is the touch target. It holds the disc and its shadow. */
export const MARKER_CANVAS_SIZE = 44;

const DISC_SIZE = 36;
const RING_WIDTH = 2.5;
const ICON_SIZE = 18;

/** The same icons as in src/components/place/placeTypeIcons.ts. */
const ICON_NAMES: Record<PlaceType, string> = {
  offLeash: "dog",
  dogBeach: "waves-horizontal",
  activity: "trophy",
  vet: "stethoscope",
  shelterCare: "house-heart",
  dogFriendly: "coffee",
  wasteBags: "trash-2",
  water: "droplet",
  leashZone: "lasso",
  noDogZone: "ban",
  wildlifeSanctuary: "bird",
  dogZone: "fence",
};

/** Android resource names allow no upper case. */
export function getMarkerBaseName(type: PlaceType): string {
  return `marker_${type.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`;
}

export function drawMarker(type: PlaceType): string {
  const iconSvg = readFileSync(
    require.resolve(`lucide-static/icons/${ICON_NAMES[type]}.svg`),
    "utf8",
  );
  const center = MARKER_CANVAS_SIZE / 2;
  const iconOffset = center - ICON_SIZE / 2;
  const white = COLORS.light.onFill;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARKER_CANVAS_SIZE} ${MARKER_CANVAS_SIZE}">
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
      <feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.35"/>
    </filter>
    <circle cx="${center}" cy="${center}" r="${DISC_SIZE / 2}" fill="${white}" filter="url(#shadow)"/>
    <circle cx="${center}" cy="${center}" r="${DISC_SIZE / 2 - RING_WIDTH}" fill="${PLACE_TYPE_FILLS[type]}"/>
    <svg x="${iconOffset}" y="${iconOffset}" width="${ICON_SIZE}" height="${ICON_SIZE}" viewBox="0 0 24 24" color="${white}">
      ${iconSvg}
    </svg>
  </svg>`;
}
