import type { Camera, MapSize } from "@/types/map";
import type { Place } from "@/types/place";
import { getVertexBounds } from "@/utils/bounds";
import { fitCamera, STREET_ZOOM } from "./camera";

const MAX_OUTLINE_FIT_ZOOM = 18;

/** A camera that shows the place's whole outline within `size`, or its street. */
export function getPlaceCamera(
  { lat, lon, outline, extraOuterRings }: Place,
  size: MapSize,
): Camera {
  if (!outline) return { lat, lon, zoom: STREET_ZOOM };
  return fitCamera(
    getVertexBounds([outline, ...extraOuterRings].flat()),
    size,
    MAX_OUTLINE_FIT_ZOOM,
  );
}
