import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Card } from "./Card";

const PULSE_DURATION_MS = 700;

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.6);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.25, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Card>
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        style={pulseStyle}
      >
        {Array.from({ length: rowCount }, (_item, index) => (
          <View key={index} className="h-16 flex-row items-center gap-3 px-4">
            <View className="h-10 w-10 rounded-tile bg-borderStrong" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-borderStrong" />
              <View className="h-3 w-2/5 rounded-full bg-borderStrong" />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}
