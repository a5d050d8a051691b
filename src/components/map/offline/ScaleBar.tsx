import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { useFormatters, useSettings } from "@/context/SettingsContext";
import { getMetersPerPixel } from "@/services/map/camera";
import { getScaleLengthM } from "@/services/map/scale";
import type { Camera } from "@/types/map";

const MAX_WIDTH_PX = 90;

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const { units } = useSettings();
  const { formatDistance } = useFormatters();
  const metersPerPixel = getMetersPerPixel(camera);
  const lengthM = getScaleLengthM(metersPerPixel * MAX_WIDTH_PX, units);
  return (
    <View>
      <AppText preset="tab" color="textSecondary" allowFontScaling={false}>
        {formatDistance(lengthM)}
      </AppText>
      <View
        className="h-1.5 border-x border-b border-textSecondary"
        style={{ width: lengthM / metersPerPixel }}
      />
    </View>
  );
}
