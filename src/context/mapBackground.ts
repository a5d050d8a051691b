import type { Ref } from "react";
import type { MapMarker } from "@/services/map/clusters";
import type { MapOutline } from "@/services/map/outlines";
import type { Position } from "@/services/location/locationService";
import type { Camera, MapSize } from "@/types/map";

export interface MapHandle {
  /** Moves to `camera`, then reports it through `onCameraChange`. */
  moveCamera: (camera: Camera) => void;
}

export type TilesStatus = "loaded" | "failed";

/** Contract of a map view. The provider's map and the app's offline map both implement it. */
export interface MapBackgroundProps {
  ref?: Ref<MapHandle>;
  /** Read once, on mount. */
  initialCamera: Camera;
  size: MapSize;
  markers: readonly MapMarker[];
  outlines: readonly MapOutline[];
  userPosition: Position | null;
  /** False for a static extract that takes no touches. */
  isInteractive: boolean;
  /** Height at the bottom that the app's controls cover. Logos and credits stay above it. */
  bottomInset: number;
  /** Called at the end of every move, and possibly during it. */
  onCameraChange?: (camera: Camera) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  /** Called only by a map that can tell whether its tiles arrived. */
  onTilesStatusChange?: (status: TilesStatus) => void;
}
