import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Marker, type MapMarkerProps } from "react-native-maps";

/** Android's default anchor is the bottom edge. Apple Maps centres markers by itself. */
export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Time after the first layout in which the marker's content is drawn. */
const DRAW_DURATION_MS = 300;

interface ViewMarkerProps extends MapMarkerProps {
  size: number;
}

/** Marker with unchanging content. Android copies it into a bitmap for as long as it is tracked. */
export function ViewMarker({ size, children, ...markerProps }: ViewMarkerProps): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (!hasLayout) return;
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker {...markerProps} anchor={CENTER_ANCHOR} tracksViewChanges={!isDrawn}>
      {/* The bitmap takes its size from the first native child, so that must not be flattened. */}
      <View
        collapsable={false}
        style={{ width: size, height: size }}
        onLayout={() => setHasLayout(true)}
      >
        {children}
      </View>
    </Marker>
  );
}
