import type { LucideIcon } from "lucide-react-native";
import Bone from "lucide-react-native/icons/bone";
import Dog from "lucide-react-native/icons/dog";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import HouseHeart from "lucide-react-native/icons/house-heart";
import Scale from "lucide-react-native/icons/scale";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { IconTile } from "@/components/core/IconTile";
import { ListRow } from "@/components/core/ListRow";
import type { QuizArea } from "@/services/quiz/questionBank";
import { getScoreRatio, type Score } from "@/services/quiz/quizScores";
import { ProgressBar } from "./ProgressBar";

const AREA_ICONS: Record<QuizArea, LucideIcon> = {
  1: Dog,
  2: Bone,
  3: HeartPulse,
  4: HouseHeart,
  5: Scale,
};

interface AreaRowProps {
  area: QuizArea;
  /** Null when unknown; the row then has no bar. */
  score: Score | null;
  formatScore: (score: Score) => string;
  onPress?: () => void;
}

export function AreaRow({ area, score, formatScore, onPress }: AreaRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`quiz.areas.${area}`)}
      leading={<IconTile icon={AREA_ICONS[area]} />}
      onPress={onPress}
    >
      {score && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar ratio={getScoreRatio(score)} />
          </View>
          <AppText preset="captionStrong" color="textSecondary" className="min-w-10 text-right">
            {formatScore(score)}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}
