import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { Easing, withTiming } from "react-native-reanimated";
import { MAX_ZOOM, MIN_ZOOM } from "@/services/map/camera";
import type { MapSize } from "@/types/map";
import { clampNumber } from "@/utils/clamp";
import { getWorldSizePx, projectCoordinates } from "@/utils/mercator";
import { animateCamera, type AnimatedCamera } from "./useAnimatedCamera";

/** The view's centre stays inside the area that the base map covers. */
const NORTH_WEST_LIMIT = projectCoordinates({ lat: 80, lon: -33 });
const SOUTH_EAST_LIMIT = projectCoordinates({ lat: 26, lon: 45 });

const PAN_THRESHOLD_PX = 4;
const DOUBLE_TAP_MAX_DISTANCE_PX = 30;

/** A fling travels as far as its release velocity would in this time. */
const FLING_SECONDS = 0.15;
const FLING_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

function limitPoint(x: number, y: number): { x: number; y: number } {
  "worklet";
  return {
    x: clampNumber(x, NORTH_WEST_LIMIT.x, SOUTH_EAST_LIMIT.x),
    y: clampNumber(y, NORTH_WEST_LIMIT.y, SOUTH_EAST_LIMIT.y),
  };
}

function getPannedPoint(
  camera: AnimatedCamera,
  deltaX: number,
  deltaY: number,
): { x: number; y: number } {
  "worklet";
  const worldSizePx = getWorldSizePx(camera.zoom.get());
  return limitPoint(camera.x.get() - deltaX / worldSizePx, camera.y.get() - deltaY / worldSizePx);
}

/** Pan with fling, pinch, and double tap. Zooming keeps the point under the fingers in place. */
export function createMapGesture(camera: AnimatedCamera, size: MapSize): ComposedGesture {
  function getZoomedCamera(zoomDelta: number, focalX: number, focalY: number) {
    "worklet";
    const zoom = clampNumber(camera.zoom.get() + zoomDelta, MIN_ZOOM, MAX_ZOOM);
    const shift = 2 ** (camera.zoom.get() - zoom) - 1;
    const point = getPannedPoint(
      camera,
      (focalX - size.width / 2) * shift,
      (focalY - size.height / 2) * shift,
    );
    return { x: point.x, y: point.y, zoom };
  }

  const pan = Gesture.Pan()
    .minDistance(PAN_THRESHOLD_PX)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = getPannedPoint(camera, changeX, changeY);
      camera.x.set(x);
      camera.y.set(y);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y } = getPannedPoint(camera, velocityX * FLING_SECONDS, velocityY * FLING_SECONDS);
      camera.x.set(withTiming(x, FLING_TIMING));
      camera.y.set(withTiming(y, FLING_TIMING));
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { x, y, zoom } = getZoomedCamera(Math.log2(scaleChange), focalX, focalY);
    camera.x.set(x);
    camera.y.set(y);
    camera.zoom.set(zoom);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE_PX)
    .onEnd((event) => {
      const { x, y, zoom } = getZoomedCamera(1, event.x, event.y);
      animateCamera(camera, x, y, zoom);
    });

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
}
