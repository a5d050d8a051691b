import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { useTowns } from "@/hooks/useDataFiles";
import { getTownLabels, TOWN_LABEL_SIZE, type TownLabel } from "@/services/map/townLabels";
import type { Coordinates } from "@/types/geometry";
import type { Camera, MapSize } from "@/types/map";
import { MapAnchor } from "./MapAnchor";
import type { AnimatedCamera } from "./useAnimatedCamera";

const TownLabelView = memo(
  function TownLabelView({ camera, town }: { camera: AnimatedCamera; town: TownLabel }) {
    return (
      <MapAnchor camera={camera} coordinates={town} size={TOWN_LABEL_SIZE}>
        <View className="flex-1 items-center justify-center">
          <View className="h-1.5 w-1.5 rounded-full bg-textMuted" />
          <AppText
            preset="tab"
            color="textSecondary"
            numberOfLines={1}
            allowFontScaling={false}
            className="absolute text-center"
            style={{ transform: [{ translateY: town.textOffsetPx }] }}
          >
            {town.name}
          </AppText>
        </View>
      </MapAnchor>
    );
  },
  (previous, next) =>
    previous.town.id === next.town.id && previous.town.textOffsetPx === next.town.textOffsetPx,
);

interface TownLabelsProps {
  camera: AnimatedCamera;
  drawnCamera: Camera;
  drawnSize: MapSize;
  markers: readonly Coordinates[];
}

export function TownLabels({
  camera,
  drawnCamera,
  drawnSize,
  markers,
}: TownLabelsProps): ReactElement {
  const { data: towns } = useTowns();
  const labels = towns ? getTownLabels(towns, drawnCamera, drawnSize, markers) : [];
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {labels.map((town) => (
        <TownLabelView key={town.id} camera={camera} town={town} />
      ))}
    </View>
  );
}
