import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import { useLocation } from "@/context/LocationContext";
import type { MapHandle } from "@/context/mapBackground";
import { useSetMapCenter } from "@/context/MapCenterContext";
import { EUROPE_CAMERA } from "@/services/map/camera";
import type { Camera } from "@/types/map";

const POSITION_ZOOM = 15;

interface MapCameraState {
  mapRef: RefObject<MapHandle | null>;
  camera: Camera;
  onCameraChange: (camera: Camera) => void;
  moveCamera: (camera: Camera) => void;
  /** Moves to the position now if there is one, and again with the next fix. */
  followPosition: () => void;
  /** Called when the user touches the map, so that a late fix does not pull it away. */
  stopFollowing: () => void;
}

/** Starts on Europe and moves to the first fix. A new `requestedCamera` object moves it there. */
export function useMapCamera(requestedCamera: Camera | undefined): MapCameraState {
  const { position } = useLocation();
  const setMapCenter = useSetMapCenter();
  const mapRef = useRef<MapHandle>(null);
  const isFollowingRef = useRef(true);
  const [camera, setCamera] = useState(EUROPE_CAMERA);

  const onCameraChange = useCallback(
    (nextCamera: Camera) => {
      setCamera(nextCamera);
      setMapCenter(nextCamera);
    },
    [setMapCenter],
  );

  const moveCamera = useCallback(
    (target: Camera) => {
      isFollowingRef.current = false;
      // A map that is not mounted yet starts at the state's camera.
      if (mapRef.current) mapRef.current.moveCamera(target);
      else onCameraChange(target);
    },
    [onCameraChange],
  );

  useEffect(() => {
    if (position && isFollowingRef.current)
      moveCamera({ lat: position.lat, lon: position.lon, zoom: POSITION_ZOOM });
  }, [position, moveCamera]);

  useEffect(() => {
    if (requestedCamera) moveCamera(requestedCamera);
  }, [requestedCamera, moveCamera]);

  return {
    mapRef,
    camera,
    onCameraChange,
    moveCamera,
    followPosition: () => {
      if (position) moveCamera({ lat: position.lat, lon: position.lon, zoom: POSITION_ZOOM });
      isFollowingRef.current = true;
    },
    stopFollowing: () => {
      isFollowingRef.current = false;
    },
  };
}
