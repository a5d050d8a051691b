import { memo, useEffect, useState, type ReactElement } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polygon, Polyline, type LatLng } from "react-native-maps";
import { PLACE_TYPE_STROKES, type ColorScheme } from "@/constants/theme";
import type { MapOutline } from "@/services/map/outlines";
import { isRestrictiveType } from "@/services/places/placeTypes";
import type { Ring } from "@/types/geometry";
import { containsPoint } from "@/utils/polygon";

const STROKE_WIDTH = 2.5;
const DASH_PATTERN = [7, 5];
const FILL_ALPHA_HEX = "26";

/** A closed triangle. Thinning can leave fewer vertices. */
const MIN_RING_VERTEX_COUNT = 4;

/** Long enough for the second update to reach the native view separately. */
const HOLES_UPDATE_DELAY_MS = 100;

function hasArea(ring: Ring): boolean {
  return ring.length >= MIN_RING_VERTEX_COUNT;
}

function toPath(ring: Ring): LatLng[] {
  return ring.map(([latitude, longitude]) => ({ latitude, longitude }));
}

/** Tests the majority of the vertices, since a hole may touch its outer ring. */
function containsRing(outerRing: Ring, innerRing: Ring): boolean {
  const insideVertices = innerRing.filter(([lat, lon]) => containsPoint([outerRing], { lat, lon }));
  return insideVertices.length * 2 > innerRing.length;
}

interface AreaPolygonProps {
  path: LatLng[];
  holes: LatLng[][];
  fillColor: string;
  strokeColor: string;
}

/**
 * On iOS, `holes` take effect only when `coordinates` are set after them, and the order of props is
 * undefined. So a polygon with holes receives its closing vertex in a second update.
 */
function AreaPolygon({ path, holes, ...colors }: AreaPolygonProps): ReactElement {
  const [isClosed, setIsClosed] = useState(Platform.OS !== "ios" || holes.length === 0);
  useEffect(() => {
    if (isClosed) return;
    const timer = setTimeout(() => setIsClosed(true), HOLES_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosed]);

  const coordinates = isClosed ? path : path.slice(0, -1);
  return <Polygon {...colors} coordinates={coordinates} holes={holes} strokeWidth={STROKE_WIDTH} />;
}

/** Android cannot dash a polygon, so a dashed border is a separate line. */
function DashedBorder({ path, color }: { path: LatLng[]; color: string }): ReactElement {
  // Android takes the pattern in physical pixels, and turns dashes with round caps into dots.
  const scale = Platform.OS === "android" ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={path}
      strokeColor={color}
      strokeWidth={STROKE_WIDTH}
      lineCap="butt"
      lineDashPattern={DASH_PATTERN.map((length) => length * scale)}
    />
  );
}

interface ProviderOutlineProps {
  outline: MapOutline;
  scheme: ColorScheme;
}

export const ProviderOutline = memo(
  function ProviderOutline({ outline, scheme }: ProviderOutlineProps) {
    const color = PLACE_TYPE_STROKES[scheme][outline.type];
    const isDashed = isRestrictiveType(outline.type);
    const outerRings = outline.outerRings.filter(hasArea);
    const innerRings = outline.innerRings.filter(hasArea);
    return (
      <>
        {outerRings.map((outerRing, index) => (
          <AreaPolygon
            key={index}
            path={toPath(outerRing)}
            holes={innerRings.filter((ring) => containsRing(outerRing, ring)).map(toPath)}
            fillColor={color + FILL_ALPHA_HEX}
            strokeColor={isDashed ? "transparent" : color}
          />
        ))}
        {isDashed &&
          [...outerRings, ...innerRings].map((ring, index) => (
            <DashedBorder key={index} path={toPath(ring)} color={color} />
          ))}
      </>
    );
  },
  (previous, next) => previous.outline.key === next.outline.key && previous.scheme === next.scheme,
);
