import { Platform } from "react-native";
import type { Camera as GoogleCamera, LatLng, Region } from "react-native-maps";
import type { Coordinates } from "@/types/geometry";
import type { Camera } from "@/types/map";
import { getWorldSizePx, projectLatitude, TILE_SIZE_PX, unprojectY } from "@/utils/mercator";

// Zoom is derived from the width alone, which the map's vertical padding does not affect.

/** Apple Maps fits a region into the view. A region this flat is always fitted by its width. */
const APPLE_REGION_ASPECT_RATIO = 100;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Google Maps has the same zoom scale as `Camera`. */
export function toGoogleCamera(camera: Camera): GoogleCamera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

export function toAppleRegion(camera: Camera, widthPx: number): Region {
  const longitudeDelta = (360 * widthPx) / getWorldSizePx(camera.zoom);
  return {
    ...toLatLng(camera),
    longitudeDelta,
    latitudeDelta: longitudeDelta / APPLE_REGION_ASPECT_RATIO,
  };
}

/** Android reports the mean of the edge latitudes, which lies south of the view's centre. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS !== "android") return latitude;
  const northY = projectLatitude(latitude + latitudeDelta / 2);
  const southY = projectLatitude(latitude - latitudeDelta / 2);
  return unprojectY((northY + southY) / 2);
}

export function fromRegion(region: Region, widthPx: number): Camera {
  // Android's delta is negative when the view spans the antimeridian.
  const longitudeSpan = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    lat: getCenterLatitude(region),
    lon: region.longitude,
    zoom: Math.log2((360 * widthPx) / (TILE_SIZE_PX * longitudeSpan)),
  };
}
