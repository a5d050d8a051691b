import { useDeferredValue, useMemo } from "react";
import type { CountryCode } from "@/constants/countries";
import { getCameraBounds } from "@/services/map/camera";
import { expandCluster, type ClusterExpansion } from "@/services/map/clusterExpansion";
import {
  getMapMarkers,
  getZoomStep,
  type ClusterMarker,
  type MapMarker,
} from "@/services/map/clusters";
import { getMapOutlines, MIN_OUTLINE_ZOOM, type MapOutline } from "@/services/map/outlines";
import { getEnabledTypes, getTypeMask } from "@/services/places/placeTypes";
import { CELL_SIZE_PX } from "@/services/spatial/grid";
import type { Camera, MapSize } from "@/types/map";
import type { PlaceFilters } from "@/types/place";
import { useCountryOutlines, useCountryPoints } from "./useCountryFiles";

interface MapContent {
  markers: MapMarker[];
  outlines: MapOutline[];
  failedCountryCodes: CountryCode[];
  retry: () => void;
  getExpansion: (cluster: ClusterMarker) => ClusterExpansion;
}

/** Markers and outlines in and next to the view. */
export function useMapContent(camera: Camera, size: MapSize, filters: PlaceFilters): MapContent {
  // Deferred, so that a filter switch responds before the markers are mounted.
  const typeMask = useDeferredValue(getTypeMask(getEnabledTypes(filters)));
  const bounds = useMemo(() => getCameraBounds(camera, size, CELL_SIZE_PX), [camera, size]);
  // A cell at the edge can reach two cell widths further, into another country.
  const points = useCountryPoints(getCameraBounds(camera, size, 3 * CELL_SIZE_PX));
  const shapes = useCountryOutlines(getZoomStep(camera.zoom) >= MIN_OUTLINE_ZOOM ? bounds : null);

  const markers = useMemo(
    () => getMapMarkers(points.items, bounds, camera.zoom, typeMask),
    [points.items, bounds, camera.zoom, typeMask],
  );
  const outlines = useMemo(
    () => getMapOutlines(shapes.items, bounds, camera.zoom, typeMask),
    [shapes.items, bounds, camera.zoom, typeMask],
  );

  return {
    markers,
    outlines,
    failedCountryCodes: [...new Set([...points.failedCountryCodes, ...shapes.failedCountryCodes])],
    retry: () => {
      points.retry();
      shapes.retry();
    },
    getExpansion: (cluster) => expandCluster(points.items, cluster, typeMask, size),
  };
}
