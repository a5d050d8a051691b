import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { type MapViewProps, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import type { ColorScheme } from "@/constants/theme";
import type { MapBackgroundProps } from "@/context/mapBackground";
import { MAX_ZOOM, MIN_ZOOM } from "@/services/map/camera";
import type { Camera } from "@/types/map";
import { fromRegion, toAppleRegion, toGoogleCamera } from "./nativeCamera";
import { useMapPadding } from "./useMapPadding";
import { useIsInBackground } from "./useSystemState";

const MOVE_DURATION_MS = 400;
const TILES_TIMEOUT_MS = 10_000;

interface NativeMapProps extends Omit<
  MapBackgroundProps,
  "markers" | "outlines" | "userPosition" | "onMarkerPress"
> {
  scheme: ColorScheme;
  onCameraChange: (camera: Camera) => void;
  onMarkerPress: (markerKey: string) => void;
  /** Android only: the view is back in the window after another screen had replaced it. */
  onReattach: () => void;
  children: ReactNode;
}

function getInitialProps(camera: Camera, widthPx: number): MapViewProps {
  return Platform.OS === "android"
    ? { initialCamera: toGoogleCamera(camera), minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM }
    : { initialRegion: toAppleRegion(camera, widthPx) };
}

/** One instance of the provider's view, from its creation to its removal. */
export function NativeMap({
  ref,
  initialCamera,
  size,
  scheme,
  isInteractive,
  bottomInset,
  onCameraChange,
  onMarkerPress,
  onTilesStatusChange,
  onReattach,
  children,
}: NativeMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const pendingCameraRef = useRef<Camera | null>(null);
  const [initialProps] = useState(() => getInitialProps(initialCamera, size.width));
  const [isReady, setIsReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);
  const isInBackground = useIsInBackground();
  const isMotionReduced = useReducedMotion();
  const mapPadding = useMapPadding(size.height, bottomInset);

  function applyCamera(camera: Camera, isAnimated: boolean): void {
    const map = mapRef.current;
    const duration = isAnimated ? MOVE_DURATION_MS : 0;
    if (Platform.OS !== "android")
      map?.animateToRegion(toAppleRegion(camera, size.width), duration);
    // `animateCamera` replaces a duration of 0 with its default.
    else if (isAnimated) map?.animateCamera(toGoogleCamera(camera), { duration });
    else map?.setCamera(toGoogleCamera(camera));
  }

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      if (isReady) applyCamera(camera, !isMotionReduced);
      else pendingCameraRef.current = camera;
      // On iOS no region event follows a move that MapKit declines to animate, such as a long one.
      onCameraChange(camera);
    },
  }));

  const applyPendingCamera = useEffectEvent(() => {
    if (pendingCameraRef.current) applyCamera(pendingCameraRef.current, false);
    pendingCameraRef.current = null;
  });
  useEffect(() => {
    if (isReady) applyPendingCamera();
  }, [isReady]);

  // There is no tile-error event, and Apple Maps never emits `onMapLoaded` either.
  const isAwaitingTiles = Platform.OS === "android" && !hasTiles && !isInBackground;
  const reportTilesFailure = useEffectEvent(() => onTilesStatusChange?.("failed"));
  useEffect(() => {
    if (!isAwaitingTiles) return;
    const timer = setTimeout(() => reportTilesFailure(), TILES_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingTiles]);

  function handleMapLoaded(): void {
    setHasTiles(true);
    onTilesStatusChange?.("loaded");
  }

  function handleRegionChange(region: Region): void {
    // A view without a layout reports an empty region.
    if (!isReady || region.longitudeDelta === 0) return;
    onCameraChange(fromRegion(region, size.width));
  }

  return (
    <MapView
      {...initialProps}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      // On Android, padding that is set before the map exists can be dropped.
      mapPadding={isReady || Platform.OS !== "android" ? mapPadding : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onMapReady={isReady ? onReattach : () => setIsReady(true)}
      onMapLoaded={handleMapLoaded}
      onRegionChangeComplete={handleRegionChange}
      onMarkerPress={(event) => onMarkerPress(event.nativeEvent.id)}
    >
      {children}
    </MapView>
  );
}
