import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { memo, type ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { useRepositories } from "@/context/DataContext";
import { useTheme } from "@/hooks/useTheme";
import { BASE_MAP_BOUNDS, findLayerRings, type BaseMapLayer } from "@/services/map/baseMap";
import { getCameraBounds } from "@/services/map/camera";
import { createGridPathData, createPathData, createProjection } from "@/services/map/svgPaths";
import type { Camera, MapSize } from "@/types/map";

const MIN_FINE_ZOOM = 6;

/** Closer than this, the base map's shores and rivers would be visibly misplaced. */
const MAX_BASE_MAP_ZOOM = 11.5;

interface BaseMapPathsProps {
  camera: Camera;
  size: MapSize;
}

/** Land, water and borders; at street level, a neutral grid that shows movement. */
export const BaseMapPaths = memo(function BaseMapPaths({
  camera,
  size,
}: BaseMapPathsProps): ReactElement {
  const { colors } = useTheme();
  const { loadCoarseBaseMap, loadFineBaseMap } = useRepositories();
  const isFine = camera.zoom >= MIN_FINE_ZOOM;
  const isStreetLevel = camera.zoom > MAX_BASE_MAP_ZOOM;
  const { data: baseMap } = useQuery({
    queryKey: ["baseMap", isFine],
    queryFn: isFine ? loadFineBaseMap : loadCoarseBaseMap,
    placeholderData: keepPreviousData,
    enabled: !isStreetLevel,
  });

  if (isStreetLevel || !baseMap) {
    return (
      <Path
        d={createGridPathData(camera, size)}
        stroke={colors.mapGrid}
        strokeWidth={1}
        fill="none"
      />
    );
  }

  const bounds = getCameraBounds(camera, size);
  const project = createProjection(camera, size);
  // Beyond the base map, the neutral background shows instead of a sea that is not there.
  const [left, top] = project([BASE_MAP_BOUNDS.north, BASE_MAP_BOUNDS.west]);
  const [right, bottom] = project([BASE_MAP_BOUNDS.south, BASE_MAP_BOUNDS.east]);
  const getPathData = (layer: BaseMapLayer) =>
    createPathData(findLayerRings(baseMap, layer, bounds), project);
  return (
    <>
      <Rect x={left} y={top} width={right - left} height={bottom - top} fill={colors.mapWater} />
      <Path d={getPathData("land")} fill={colors.mapLand} fillRule="evenodd" />
      <Path d={getPathData("lake")} fill={colors.mapWater} fillRule="evenodd" />
      <Path
        d={getPathData("river")}
        stroke={colors.mapWater}
        strokeWidth={isFine ? 2 : 1}
        strokeLinejoin="round"
        fill="none"
      />
      <Path
        d={getPathData("border")}
        stroke={colors.mapBorder}
        strokeWidth={1}
        strokeLinejoin="round"
        fill="none"
      />
    </>
  );
});
