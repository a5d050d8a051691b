import type { ReactElement } from "react";
import { useDependencies } from "@/context/DependenciesContext";
import type { MapBackgroundProps } from "@/context/mapBackground";
import type { MapBackgroundState } from "@/hooks/useMapBackgroundState";
import { OfflineMap } from "./offline/OfflineMap";

interface MapCanvasProps extends Omit<MapBackgroundProps, "onTilesStatusChange"> {
  background: MapBackgroundState;
}

/** The map that `background` selects. On a switch, the new map starts at `initialCamera`. */
export function MapCanvas({ background, ...props }: MapCanvasProps): ReactElement | null {
  const { MapBackground } = useDependencies();
  if (background.source === null) return null;
  if (background.source === "offline") return <OfflineMap {...props} />;
  return <MapBackground {...props} onTilesStatusChange={background.setTilesStatus} />;
}
