import { createContext, useState, type ReactElement, type ReactNode } from "react";
import { EUROPE_CAMERA } from "@/services/map/camera";
import type { Coordinates } from "@/types/geometry";
import { useRequiredContext } from "./useRequiredContext";

export const MapCenterContext = createContext<Coordinates>(EUROPE_CAMERA);
const SetMapCenterContext = createContext<((center: Coordinates) => void) | null>(null);

/** Shares the map's centre with the screens that measure from it when there is no position. */
export function MapCenterProvider({ children }: { children: ReactNode }): ReactElement {
  const [center, setCenter] = useState<Coordinates>(EUROPE_CAMERA);
  return (
    <SetMapCenterContext value={setCenter}>
      <MapCenterContext value={center}>{children}</MapCenterContext>
    </SetMapCenterContext>
  );
}

export function useSetMapCenter(): (center: Coordinates) => void {
  return useRequiredContext(SetMapCenterContext, "MapCenterContext");
}
