import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SHADOWS } from "@/constants/theme";

const SWIPE_THRESHOLD_PX = 12;

/**
 * Opens the filter sheet on a swipe to the left or a tap. Its touch area reaches well past the
 * screen edge's strip that Android's Back gesture owns. Screen readers use the filter button.
 */
export function FilterHandle({ onOpen }: { onOpen: () => void }): ReactElement {
  const swipe = Gesture.Pan()
    .withTestId("filterHandleSwipe")
    .activeOffsetX(-SWIPE_THRESHOLD_PX)
    .runOnJS(true)
    .onStart(onOpen);
  const tap = Gesture.Tap().runOnJS(true).onStart(onOpen);
  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View
        aria-hidden
        collapsable={false}
        className="absolute right-0 top-[42%] h-24 w-14 items-end justify-center"
      >
        <View
          className="h-16 w-7 justify-center rounded-l-card bg-surface pl-2.5"
          style={SHADOWS.floating}
        >
          <View className="h-9 w-1.5 rounded-full bg-brand" />
        </View>
      </View>
    </GestureDetector>
  );
}
