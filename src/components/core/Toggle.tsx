import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { SHADOWS, SPRING } from "@/constants/theme";

const THUMB_TRAVEL = 18;

interface ToggleProps {
  isOn: boolean;
  isGreyed?: boolean;
}

/** A presentational switch. The parent row has the role and handles the press. */
export function Toggle({ isOn, isGreyed = false }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  const onClass = isGreyed ? "bg-disabledFill" : "bg-brand";
  return (
    <View
      className={clsx(
        "h-7 w-[46px] justify-center rounded-full px-0.5",
        isOn ? onClass : "bg-borderStrong",
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-onFill" style={SHADOWS.marker} />
      </Animated.View>
    </View>
  );
}
