import { act } from "@testing-library/react-native";
import { useEffect, useImperativeHandle } from "react";
import { Pressable, View } from "react-native";
import type { MapBackgroundProps } from "@/context/mapBackground";
import { useMarkerLabel } from "@/hooks/useMarkerLabel";
import type { MapMarker } from "@/services/map/clusters";
import type { Camera } from "@/types/map";

/** A blank map that lists its markers as buttons, with controls for what a user or the provider does. */
export function createFakeMap() {
  let currentProps: MapBackgroundProps;
  let currentCamera: Camera | undefined;

  function setCamera(camera: Camera): void {
    currentCamera = camera;
    currentProps.onCameraChange?.(camera);
  }

  function FakeMapBackground(props: MapBackgroundProps) {
    const { ref, isInteractive, markers, onMarkerPress } = props;
    const getMarkerLabel = useMarkerLabel();
    useEffect(() => {
      if (isInteractive) currentProps = props;
    });
    useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
    return (
      <View testID={isInteractive ? "providerMap" : "providerExtract"}>
        {markers.map((marker) => (
          <Pressable
            key={marker.key}
            role="button"
            aria-label={getMarkerLabel(marker)}
            onPress={() => onMarkerPress?.(marker)}
          />
        ))}
      </View>
    );
  }

  return {
    MapBackground: FakeMapBackground,
    getProps: () => currentProps,
    getCamera: () => currentCamera ?? currentProps.initialCamera,
    moveCamera: (camera: Camera) => act(async () => setCamera(camera)),
    pressMarker: (marker: MapMarker) => act(async () => currentProps.onMarkerPress?.(marker)),
    failTiles: () => act(async () => currentProps.onTilesStatusChange?.("failed")),
  };
}
