import { useMemo } from "react";
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useThrottledCallback } from "use-debounce";
import type { Camera } from "@/types/map";
import { projectCoordinates, unprojectPoint } from "@/utils/mercator";

const MOVE_DURATION_MS = 300;
const REPORT_INTERVAL_MS = 200;

/** World position and zoom of the view's centre. Gestures change them on the UI thread. */
export interface AnimatedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
}

export function animateCamera(camera: AnimatedCamera, x: number, y: number, zoom: number): void {
  "worklet";
  camera.x.set(withTiming(x, { duration: MOVE_DURATION_MS }));
  camera.y.set(withTiming(y, { duration: MOVE_DURATION_MS }));
  camera.zoom.set(withTiming(zoom, { duration: MOVE_DURATION_MS }));
}

/** `onChange` is throttled, and always called with the final camera of a move. */
export function useAnimatedCamera(
  initialCamera: Camera,
  onChange: (camera: Camera) => void,
): AnimatedCamera {
  const initialPoint = projectCoordinates(initialCamera);
  const x = useSharedValue(initialPoint.x);
  const y = useSharedValue(initialPoint.y);
  const zoom = useSharedValue(initialCamera.zoom);

  const reportCamera = useThrottledCallback(
    () => onChange({ ...unprojectPoint({ x: x.get(), y: y.get() }), zoom: zoom.get() }),
    REPORT_INTERVAL_MS,
    { leading: false },
  );
  const initialKey = [initialPoint.x, initialPoint.y, initialCamera.zoom].join();
  useAnimatedReaction(
    () => [x.get(), y.get(), zoom.get()].join(),
    (current, previous) => {
      // A move without animation can end before the first run, which has no `previous`.
      if (current !== (previous ?? initialKey)) scheduleOnRN(reportCamera);
    },
  );

  return useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
}
