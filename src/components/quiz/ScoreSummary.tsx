import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { AppText } from "@/components/core/AppText";
import { useFormatters } from "@/context/SettingsContext";
import { useTheme } from "@/hooks/useTheme";
import { getScoreRatio, type Score } from "@/services/quiz/quizScores";

const RING_SIZE = 76;
const RING_CENTER = RING_SIZE / 2;
const STROKE_WIDTH = 8;
const RING_RADIUS = RING_CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};

function ProgressRing({ ratio }: { ratio: number }): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  return (
    <View className="items-center justify-center" style={{ width: RING_SIZE, height: RING_SIZE }}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {ratio > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
      {/* The ring has a fixed size; the title beside it scales and states the same value. */}
      <AppText preset="button" allowFontScaling={false}>
        {formatPercent(ratio)}
      </AppText>
    </View>
  );
}

interface ScoreSummaryProps {
  score: Score;
  /** `score` as text. */
  title: string;
}

export function ScoreSummary({ score, title }: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-4">
      <ProgressRing ratio={getScoreRatio(score)} />
      <View className="flex-1">
        <AppText preset="title">{title}</AppText>
        <AppText color="textMuted">{t("quiz.answeredCorrectly")}</AppText>
      </View>
    </View>
  );
}
