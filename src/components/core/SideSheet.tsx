import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPRING } from "@/constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";

const MAX_WIDTH = 340;
const WIDTH_RATIO = 0.88;
const DRAG_THRESHOLD_PX = 16;
const CLOSE_DISTANCE_PX = 80;
const SLIDE_SPRING = { ...SPRING, overshootClamping: true };

interface SideSheetProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** Slides in from the right edge and is open while it is mounted. A swipe to the right closes it. */
export function SideSheet({ title, subtitle, onClose, children }: SideSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width * WIDTH_RATIO);
  const offset = useSharedValue(width);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / width }));

  useEffect(() => {
    offset.set(withSpring(0, SLIDE_SPRING));
  }, [offset]);

  function slideOut(): void {
    offset.set(withSpring(width, SLIDE_SPRING));
    setTimeout(onClose, SPRING.duration);
  }

  const drag = Gesture.Pan()
    .activeOffsetX(DRAG_THRESHOLD_PX)
    .failOffsetY([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .runOnJS(true)
    .onUpdate(({ translationX }) => offset.set(Math.max(0, translationX)))
    .onEnd(({ translationX }) => {
      if (translationX > CLOSE_DISTANCE_PX) slideOut();
      else offset.set(withSpring(0, SLIDE_SPRING));
    });

  return (
    <Overlay onClose={slideOut}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={slideOut} className="flex-1 bg-scrim" />
      </Animated.View>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Animated.View style={[{ flex: 1, width, alignSelf: "flex-end" }, panelStyle]}>
          <View
            className="flex-1 rounded-l-sheet bg-surface"
            style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
          >
            <View className="flex-row items-start pb-2 pl-5 pr-2">
              <View className="flex-1 pt-1.5">
                <AppText role="heading" preset="heading">
                  {title}
                </AppText>
                <AppText preset="caption" color="textMuted">
                  {subtitle}
                </AppText>
              </View>
              <IconButton icon={X} color="textMuted" label={t("common.close")} onPress={slideOut} />
            </View>
            {children}
          </View>
        </Animated.View>
      </GestureDetector>
    </Overlay>
  );
}
