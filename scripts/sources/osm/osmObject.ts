import type { PlaceType } from "@/types/place";
import type { AreaGeometry } from "../areaGeometry";
import type { OsmElement } from "./overpassFile";
import type { Tags } from "./tags";

/** An element whose raw geometry has been reduced to a marker and simplified rings. */
export interface OsmObject {
  elementType: OsmElement["type"];
  elementId: number;
  tags: Tags;
  geometry: AreaGeometry;
}

export interface ClassifiedObject extends OsmObject {
  type: PlaceType;
}

export function getPlaceId({ elementType, elementId }: OsmObject): string {
  return `osm-${elementType[0]}${elementId}`;
}
