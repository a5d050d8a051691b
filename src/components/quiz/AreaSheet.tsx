import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { Sheet } from "@/components/core/Sheet";
import type { QuizArea } from "@/services/quiz/questionBank";
import { listQuestionIds } from "@/services/quiz/questionSelection";
import type { Score } from "@/services/quiz/quizScores";
import { SessionLengthButtons } from "./SessionLengthButtons";

interface AreaSheetProps {
  area: QuizArea;
  /** Null when the stored answers could not be read. */
  progress: Score | null;
  onStart: (questionCount: number) => void;
  onClose: () => void;
}

export function AreaSheet({ area, progress, onStart, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const questionCount = listQuestionIds(area).length;
  return (
    <Sheet title={t(`quiz.areas.${area}`)} onClose={onClose}>
      {progress && (
        <View className="px-1 pb-1">
          <AppText preset="bodyStrong">
            {t("quiz.areaSheet.progress", { correct: progress.correctCount, total: questionCount })}
          </AppText>
          <AppText color="textSecondary">{t("quiz.areaSheet.order")}</AppText>
        </View>
      )}
      <SessionLengthButtons onStart={onStart} />
      <Button
        variant="secondary"
        label={t("quiz.areaSheet.wholeArea", { count: questionCount })}
        onPress={() => onStart(questionCount)}
      />
    </Sheet>
  );
}
