import { memo } from "react";
import { Marker } from "react-native-maps";
import { CLUSTER_MARKER_SIZE, ClusterBubble } from "@/components/map/ClusterBubble";
import type { MapMarker } from "@/services/map/clusters";
import { MARKER_IMAGES } from "./markerImages";
import { toLatLng } from "./nativeCamera";
import { CENTER_ANCHOR, ViewMarker } from "./ViewMarker";

interface ProviderMarkerProps {
  marker: MapMarker;
  label: string;
  isScreenReaderEnabled: boolean;
}

export const ProviderMarker = memo(
  function ProviderMarker({ marker, label, isScreenReaderEnabled }: ProviderMarkerProps) {
    const markerProps = {
      identifier: marker.key,
      coordinate: toLatLng(marker),
      accessibilityLabel: label,
      // The providers announce only the title. It also opens a callout on a tap, so it is otherwise unset.
      title: isScreenReaderEnabled ? label : undefined,
    };
    if (marker.kind === "cluster") {
      return (
        <ViewMarker {...markerProps} size={CLUSTER_MARKER_SIZE}>
          <ClusterBubble count={marker.count} />
        </ViewMarker>
      );
    }
    return (
      <Marker
        {...markerProps}
        image={MARKER_IMAGES[marker.type]}
        anchor={CENTER_ANCHOR}
        tracksViewChanges={false}
      />
    );
  },
  (previous, next) =>
    previous.marker.key === next.marker.key &&
    previous.label === next.label &&
    previous.isScreenReaderEnabled === next.isScreenReaderEnabled,
);
