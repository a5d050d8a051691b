import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { USER_POSITION_SIZE, UserPositionDot } from "@/components/map/UserPositionDot";
import type { MapBackgroundProps } from "@/context/mapBackground";
import { useMarkerLabel } from "@/hooks/useMarkerLabel";
import { useTheme } from "@/hooks/useTheme";
import type { Camera } from "@/types/map";
import { AppendOnlyChildren } from "./AppendOnlyChildren";
import { toLatLng } from "./nativeCamera";
import { NativeMap } from "./NativeMap";
import { ProviderMarker } from "./ProviderMarker";
import { ProviderOutline } from "./ProviderOutline";
import { useIsScreenReaderEnabled } from "./useSystemState";
import { ViewMarker } from "./ViewMarker";

/** The device's own map: Apple Maps on iOS and Google Maps on Android. */
export function ProviderMap({
  initialCamera,
  markers,
  outlines,
  userPosition,
  onCameraChange,
  onMarkerPress,
  ...mapProps
}: MapBackgroundProps): ReactElement {
  const { scheme, colors } = useTheme();
  const getMarkerLabel = useMarkerLabel();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [camera, setCamera] = useState(initialCamera);
  const [reattachCount, setReattachCount] = useState(0);
  const { size, isInteractive } = mapProps;

  function handleCameraChange(nextCamera: Camera): void {
    setCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  function handleMarkerPress(markerKey: string): void {
    const marker = markers.find(({ key }) => key === markerKey);
    if (marker) onMarkerPress?.(marker);
  }

  const elements = [
    ...outlines.map((outline) => (
      <ProviderOutline key={`outline/${outline.key}`} outline={outline} scheme={scheme} />
    )),
    ...markers.map((marker) => (
      <ProviderMarker
        key={`marker/${marker.key}`}
        marker={marker}
        label={getMarkerLabel(marker)}
        isScreenReaderEnabled={isScreenReaderEnabled}
      />
    )),
  ];
  if (userPosition) {
    // `showsUserLocation` would ask for the permission by itself.
    elements.push(
      <ViewMarker key="userPosition" coordinate={toLatLng(userPosition)} size={USER_POSITION_SIZE}>
        <UserPositionDot />
      </ViewMarker>,
    );
  }

  return (
    <View
      aria-hidden={!isInteractive}
      style={{
        ...size,
        backgroundColor: colors.mapLand,
        pointerEvents: isInteractive ? "auto" : "none",
      }}
    >
      {/*
        Android reads the colour scheme only on creation, and after a reattach it restores the
        children and camera from before. Either event creates a new view at the current camera.
      */}
      <NativeMap
        {...mapProps}
        key={`${scheme}/${reattachCount}`}
        initialCamera={camera}
        scheme={scheme}
        onCameraChange={handleCameraChange}
        onMarkerPress={handleMarkerPress}
        onReattach={() => setReattachCount((count) => count + 1)}
      >
        <AppendOnlyChildren elements={elements} />
      </NativeMap>
    </View>
  );
}
