import { useTranslation } from "react-i18next";
import type { MapMarker } from "@/services/map/clusters";

/** The returned function gives a marker's accessible name. */
export function useMarkerLabel(): (marker: MapMarker) => string {
  const { t } = useTranslation();
  return (marker) =>
    marker.kind === "cluster"
      ? t("map.cluster", { count: marker.count })
      : t(`placeTypes.${marker.type}.name`);
}
