import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useImperativeHandle, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { AppText } from "@/components/core/AppText";
import { IconButton } from "@/components/core/IconButton";
import { USER_POSITION_SIZE, UserPositionDot } from "@/components/map/UserPositionDot";
import { SHADOWS } from "@/constants/theme";
import type { MapBackgroundProps } from "@/context/mapBackground";
import { getCameraBounds, MAX_ZOOM, MIN_ZOOM } from "@/services/map/camera";
import { createProjection } from "@/services/map/svgPaths";
import type { Camera, MapSize } from "@/types/map";
import { containsCoordinates } from "@/utils/bounds";
import { clampNumber } from "@/utils/clamp";
import { projectCoordinates } from "@/utils/mercator";
import { BaseMapPaths } from "./BaseMapPaths";
import { createMapGesture } from "./createMapGesture";
import { MapAnchor } from "./MapAnchor";
import { OfflineMarker } from "./OfflineMarker";
import { OutlinePaths } from "./OutlinePaths";
import { ScaleBar } from "./ScaleBar";
import { TownLabels } from "./TownLabels";
import { animateCamera, useAnimatedCamera } from "./useAnimatedCamera";

/** The drawing reaches this far past each edge, to cover a pan until the next redraw. */
const OVERSCAN_PX = 100;

const USER_POSITION_FRAME = { width: USER_POSITION_SIZE, height: USER_POSITION_SIZE };

const MAX_ANIMATED_ZOOM_CHANGE = 4;

function isNearView(target: Camera, camera: Camera, size: MapSize): boolean {
  const isInView = containsCoordinates(getCameraBounds(camera, size), target);
  return isInView && Math.abs(target.zoom - camera.zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
}

/** A map from bundled data alone. Gestures move the last drawing, which is redrawn periodically. */
export function OfflineMap({
  ref,
  initialCamera,
  size,
  isInteractive,
  ...props
}: MapBackgroundProps): ReactElement {
  const { t } = useTranslation();
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);

  function redrawMap(nextCamera: Camera): void {
    setDrawnCamera(nextCamera);
    props.onCameraChange?.(nextCamera);
  }

  const camera = useAnimatedCamera(initialCamera, redrawMap);
  const gesture = useMemo(() => createMapGesture(camera, size), [camera, size]);
  const drawnSize = useMemo(
    () => ({ width: size.width + 2 * OVERSCAN_PX, height: size.height + 2 * OVERSCAN_PX }),
    [size],
  );

  useImperativeHandle(ref, () => ({
    moveCamera(target: Camera) {
      const { x, y } = projectCoordinates(target);
      if (isNearView(target, drawnCamera, drawnSize))
        return animateCamera(camera, x, y, target.zoom);
      // An animation would load and draw every view on the way.
      camera.x.set(x);
      camera.y.set(y);
      camera.zoom.set(target.zoom);
      redrawMap(target);
    },
  }));

  function changeZoom(zoomDelta: number): void {
    const zoom = clampNumber(Math.round(camera.zoom.get()) + zoomDelta, MIN_ZOOM, MAX_ZOOM);
    animateCamera(camera, camera.x.get(), camera.y.get(), zoom);
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-mapLand"
      pointerEvents={isInteractive ? "auto" : "none"}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          {/* The key makes a new drawing and its transform appear in the same frame. */}
          <MapAnchor
            key={Object.values(drawnCamera).join()}
            camera={camera}
            coordinates={drawnCamera}
            size={drawnSize}
            drawnZoom={drawnCamera.zoom}
          >
            <Svg {...drawnSize} pointerEvents="none">
              <BaseMapPaths camera={drawnCamera} size={drawnSize} />
              <OutlinePaths
                outlines={props.outlines}
                project={createProjection(drawnCamera, drawnSize)}
              />
            </Svg>
          </MapAnchor>
          <TownLabels
            camera={camera}
            drawnCamera={drawnCamera}
            drawnSize={drawnSize}
            markers={props.markers}
          />
          {props.markers.map((marker) => (
            <OfflineMarker
              key={marker.key}
              camera={camera}
              marker={marker}
              onPress={props.onMarkerPress}
            />
          ))}
          {props.userPosition && (
            <MapAnchor camera={camera} coordinates={props.userPosition} size={USER_POSITION_FRAME}>
              <View pointerEvents="none" accessible role="img" aria-label={t("map.yourPosition")}>
                <UserPositionDot />
              </View>
            </MapAnchor>
          )}
        </View>
      </GestureDetector>

      <View
        pointerEvents="box-none"
        className="absolute left-4 items-start gap-1.5"
        style={{ bottom: props.bottomInset + 6 }}
      >
        {isInteractive && (
          <View className="flex-row rounded-full bg-surface" style={SHADOWS.floating}>
            <IconButton icon={Minus} label={t("map.zoomOut")} onPress={() => changeZoom(-1)} />
            <IconButton icon={Plus} label={t("map.zoomIn")} onPress={() => changeZoom(1)} />
          </View>
        )}
        <View
          aria-hidden
          pointerEvents="none"
          className="flex-row items-end gap-2 rounded bg-mapLand px-1 pb-0.5"
        >
          <ScaleBar camera={drawnCamera} />
          <AppText preset="tab" color="textSecondary" allowFontScaling={false}>
            {t("map.credit")}
          </AppText>
        </View>
      </View>
    </View>
  );
}
