import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";
import { SPRING } from "@/constants/theme";

/** Decorative: the text beside it states the value. `ratio` runs from 0 to 1. */
export function ProgressBar({ ratio }: { ratio: number }): ReactElement {
  const percent = useDerivedValue(() => withSpring(ratio * 100, SPRING));
  const fillStyle = useAnimatedStyle(() => ({ width: `${Math.max(0, percent.get())}%` }));
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
      <Animated.View style={fillStyle}>
        <View className="h-2 rounded-full bg-brand" />
      </Animated.View>
    </View>
  );
}
