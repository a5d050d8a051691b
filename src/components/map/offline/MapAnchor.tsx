import type { ReactElement, ReactNode } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { Coordinates } from "@/types/geometry";
import type { MapSize } from "@/types/map";
import { getWorldSizePx, projectCoordinates } from "@/utils/mercator";
import type { AnimatedCamera } from "./useAnimatedCamera";

interface MapAnchorProps {
  camera: AnimatedCamera;
  coordinates: Coordinates;
  size: MapSize;
  /** The zoom that the children were drawn for. When set, they scale with the map. */
  drawnZoom?: number;
  children: ReactNode;
}

/** Centres its children on `coordinates` and follows the camera without rendering again. */
export function MapAnchor({
  camera,
  coordinates,
  size,
  drawnZoom,
  children,
}: MapAnchorProps): ReactElement {
  const point = projectCoordinates(coordinates);
  const { x, y, zoom } = camera;
  const { width, height } = size;
  const animatedStyle = useAnimatedStyle(() => {
    const worldSizePx = getWorldSizePx(zoom.get());
    return {
      transform: [
        { translateX: (point.x - x.get()) * worldSizePx - width / 2 },
        { translateY: (point.y - y.get()) * worldSizePx - height / 2 },
        { scale: drawnZoom === undefined ? 1 : 2 ** (zoom.get() - drawnZoom) },
      ],
    };
  });
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[{ position: "absolute", left: "50%", top: "50%", width, height }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}
