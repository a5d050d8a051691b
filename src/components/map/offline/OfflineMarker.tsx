import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/core/Icon";
import { CLUSTER_MARKER_SIZE, ClusterBubble } from "@/components/map/ClusterBubble";
import { PLACE_TYPE_ICONS } from "@/components/place/placeTypeIcons";
import { PLACE_TYPE_FILLS, SHADOWS } from "@/constants/theme";
import { useMarkerLabel } from "@/hooks/useMarkerLabel";
import type { MapMarker } from "@/services/map/clusters";
import { MapAnchor } from "./MapAnchor";
import type { AnimatedCamera } from "./useAnimatedCamera";

const MARKER_SIZE = { width: CLUSTER_MARKER_SIZE, height: CLUSTER_MARKER_SIZE };

interface OfflineMarkerProps {
  camera: AnimatedCamera;
  marker: MapMarker;
  onPress?: (marker: MapMarker) => void;
}

function MarkerSymbol({ marker }: { marker: MapMarker }): ReactElement {
  if (marker.kind === "cluster") return <ClusterBubble count={marker.count} />;
  return (
    <View
      className="m-auto h-9 w-9 items-center justify-center rounded-full border-2 border-onFill"
      style={[SHADOWS.marker, { backgroundColor: PLACE_TYPE_FILLS[marker.type] }]}
    >
      <Icon icon={PLACE_TYPE_ICONS[marker.type]} color="onFill" size={18} />
    </View>
  );
}

function MarkerView({ camera, marker, onPress }: OfflineMarkerProps): ReactElement {
  const getMarkerLabel = useMarkerLabel();
  return (
    <MapAnchor camera={camera} coordinates={marker} size={MARKER_SIZE}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={getMarkerLabel(marker)}
          onPress={() => onPress(marker)}
          className="flex-1 active:opacity-70"
        >
          <MarkerSymbol marker={marker} />
        </Pressable>
      ) : (
        <MarkerSymbol marker={marker} />
      )}
    </MapAnchor>
  );
}

/** Every query creates new marker objects; equal keys mean equal markers. */
export const OfflineMarker = memo(
  MarkerView,
  (previous, next) => previous.marker.key === next.marker.key && previous.onPress === next.onPress,
);
