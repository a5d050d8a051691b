import { clsx } from "clsx";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/core/AppText";
import { useTheme } from "@/hooks/useTheme";
import { COMPRESSIONS_PER_MINUTE, CUE_COUNTS, type CprCue } from "@/services/emergency/cprCues";

const DIAL_SIZE = 208;
const RING_WIDTH = 8;
const RING_RADIUS = (DIAL_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: DIAL_SIZE / 2,
  cy: DIAL_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_WIDTH,
  fill: "none",
};
const COUNT_STYLE = { fontSize: 76, lineHeight: 96 };
const COMPRESSED_SCALE = 0.8;
const COMPRESS_DURATION_MS = 90;
const RELEASE_DURATION_MS = 300;

/** The count in a pulsing disc. With reduced motion, only the count and the ring change. */
export function CprDial({ cue }: { cue: CprCue | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isBreath = cue?.kind === "breath";
  const progress = cue ? cue.count / CUE_COUNTS[cue.kind] : 0;

  useEffect(() => {
    if (cue?.kind !== "compression" || isMotionReduced) return;
    scale.set(
      withSequence(
        withTiming(COMPRESSED_SCALE, { duration: COMPRESS_DURATION_MS }),
        withTiming(1, { duration: RELEASE_DURATION_MS }),
      ),
    );
  }, [cue, isMotionReduced, scale]);

  return (
    <View
      accessible
      role="timer"
      className="items-center justify-center self-center"
      style={{ width: DIAL_SIZE, height: DIAL_SIZE }}
    >
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.emergencySurface} />
        <Circle
          {...RING_PROPS}
          stroke={isBreath ? colors.successText : colors.emergencyText}
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
          transform={`rotate(-90 ${DIAL_SIZE / 2} ${DIAL_SIZE / 2})`}
        />
      </Svg>
      <Animated.View style={pulseStyle}>
        <View
          className={clsx(
            "h-[176px] w-[176px] items-center justify-center rounded-full px-3 pb-3",
            isBreath ? "bg-success" : "bg-emergency",
          )}
        >
          <AppText preset="hero" color="onFill" allowFontScaling={false} style={COUNT_STYLE}>
            {cue?.count ?? COMPRESSIONS_PER_MINUTE}
          </AppText>
          <AppText preset="heading" color="onFill" allowFontScaling={false} className="-mt-4">
            {t(`emergency.cpr.${cue?.kind ?? "perMinute"}`)}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}
