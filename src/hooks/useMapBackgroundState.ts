import { useState } from "react";
import type { TilesStatus } from "@/context/mapBackground";
import { useIsOnline } from "./useIsOnline";

export interface MapBackgroundState {
  /** Null until the first network state arrives. */
  source: "provider" | "offline" | null;
  needsConnection: boolean;
  setTilesStatus: (status: TilesStatus) => void;
  selectOfflineMap: () => void;
}

/**
 * Chooses between the provider's map and the offline map. A map that opens without a connection
 * starts offline. The provider's map stays when the connection drops, since it has cached tiles.
 */
export function useMapBackgroundState(): MapBackgroundState {
  const isOnline = useIsOnline();
  const [knownIsOnline, setKnownIsOnline] = useState<boolean | null>(null);
  const [source, setSource] = useState<MapBackgroundState["source"]>(null);
  const [tilesStatus, setTilesStatus] = useState<TilesStatus | null>(null);

  if (isOnline !== knownIsOnline) {
    setKnownIsOnline(isOnline);
    setSource(isOnline ? "provider" : (source ?? "offline"));
    if (source === "offline") setTilesStatus(null);
  }

  return {
    source,
    needsConnection: isOnline === false || tilesStatus === "failed",
    setTilesStatus,
    selectOfflineMap: () => setSource("offline"),
  };
}
