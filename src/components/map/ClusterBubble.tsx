import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";

export const CLUSTER_MARKER_SIZE = 48;

const MAX_EXACT_COUNT = 9999;

/** Circle with a count. Its text keeps its size, because a native marker has a fixed frame. */
export function ClusterBubble({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const diameter = count < 10 ? 32 : count < 1000 ? 37 : 42;
  const haloDiameter = diameter + 6;
  return (
    <View
      className="items-center justify-center"
      style={{ width: CLUSTER_MARKER_SIZE, height: CLUSTER_MARKER_SIZE }}
    >
      <View
        className="absolute rounded-full bg-brand opacity-25"
        style={{ width: haloDiameter, height: haloDiameter }}
      />
      <View
        className="items-center justify-center rounded-full border-[2.5px] border-brand bg-onFill"
        style={{ width: diameter, height: diameter }}
      >
        <AppText preset="captionStrong" color="clusterText" allowFontScaling={false}>
          {count > MAX_EXACT_COUNT
            ? t("map.clusterThousands", { thousands: Math.floor(count / 1000) })
            : count}
        </AppText>
      </View>
    </View>
  );
}
