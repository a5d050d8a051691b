import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { MapCanvas } from "@/components/map/MapCanvas";
import { RADII } from "@/constants/theme";
import { useLocation } from "@/context/LocationContext";
import { useMapBackgroundState } from "@/hooks/useMapBackgroundState";
import { getPlaceCamera } from "@/services/map/placeCamera";
import type { Camera } from "@/types/map";
import type { Place } from "@/types/place";

const HEIGHT_BELOW_STATUS_BAR = 240;
const OUTLINE_MARGIN_PX = 56;

interface PlaceExtractProps {
  place: Place;
  onShowOnMap: (camera: Camera) => void;
}

/** A static map of the place and its outline. It uses the offline map whenever tiles are missing. */
export function PlaceExtract({ place, onShowOnMap }: PlaceExtractProps): ReactElement {
  const { t } = useTranslation();
  const { position } = useLocation();
  const background = useMapBackgroundState();
  const size = {
    width: useSafeAreaFrame().width,
    height: useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR,
  };
  const camera = getPlaceCamera(place, {
    width: size.width - 2 * OUTLINE_MARGIN_PX,
    height: size.height - 2 * OUTLINE_MARGIN_PX,
  });
  const { id: key, type, lat, lon, outline, extraOuterRings, innerRings } = place;

  return (
    <Pressable
      role="button"
      aria-label={t("place.showOnMap")}
      onPress={() => onShowOnMap(camera)}
      className="bg-mapLand active:opacity-80"
      style={size}
    >
      <View aria-hidden pointerEvents="none" className="flex-1">
        <MapCanvas
          key={key}
          isInteractive={false}
          background={
            background.needsConnection ? { ...background, source: "offline" } : background
          }
          initialCamera={camera}
          size={size}
          markers={[
            { kind: "place", key, type, lat, lon, countryCode: place.countryCode, index: 0 },
          ]}
          outlines={
            outline ? [{ key, type, outerRings: [outline, ...extraOuterRings], innerRings }] : []
          }
          userPosition={position}
          bottomInset={RADII.sheet}
        />
      </View>
    </Pressable>
  );
}
