import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TabScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { RowGroup } from "@/components/core/Card";
import { ConfirmDialog } from "@/components/core/ConfirmDialog";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { NavigationRow } from "@/components/core/NavigationRow";
import { SectionTitle } from "@/components/core/SectionTitle";
import { SkeletonRows } from "@/components/core/SkeletonRows";
import { AreaRow } from "@/components/quiz/AreaRow";
import { AreaSheet } from "@/components/quiz/AreaSheet";
import { ProgressCard } from "@/components/quiz/ProgressCard";
import { useFormatters } from "@/context/SettingsContext";
import { useStore } from "@/context/StorageContext";
import { QUIZ_AREAS, type QuizArea } from "@/services/quiz/questionBank";
import {
  EXAM_LENGTH,
  selectExamQuestionIds,
  selectPracticeQuestionIds,
  type PracticeRequest,
} from "@/services/quiz/questionSelection";
import { calculateProgress, getScoreRatio, type Score } from "@/services/quiz/quizScores";
import { QUIZ_STORE } from "@/services/quiz/quizStore";

export function QuizScreen({ navigation }: TabScreenProps<"Quiz">): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { value: entries, status, store } = useStore(QUIZ_STORE);
  const [selectedArea, setSelectedArea] = useState<QuizArea | null>(null);
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);

  function getProgress(area?: QuizArea): Score | null {
    return status === "ready" ? calculateProgress(entries, area) : null;
  }

  function startPractice(request: PracticeRequest): void {
    setSelectedArea(null);
    const questionIds = selectPracticeQuestionIds(request, entries, Math.random);
    navigation.navigate("QuizSession", { mode: "practice", questionIds });
  }

  function startExam(): void {
    const questionIds = selectExamQuestionIds(Math.random);
    navigation.navigate("QuizSession", { mode: "exam", questionIds });
  }

  function resetProgress(): void {
    setIsResetDialogOpen(false);
    void store.clearEntries();
  }

  return (
    <HeaderScreen
      title={t("quiz.title")}
      subtitle={t("quiz.subtitle")}
      onOpenSettings={() => navigation.navigate("Settings")}
    >
      {status === "loading" ? (
        <SkeletonRows rowCount={2} />
      ) : (
        <ProgressCard
          progress={getProgress()}
          onRetryRead={store.synchronize}
          onStart={(questionCount) => startPractice({ questionCount })}
        />
      )}
      <RowGroup>
        <NavigationRow
          icon={ClipboardCheck}
          title={t("quiz.exam.title")}
          subtitle={t("quiz.exam.summary", { count: EXAM_LENGTH })}
          onPress={startExam}
        />
      </RowGroup>
      <SectionTitle title={t("quiz.areasTitle")} />
      <RowGroup>
        {QUIZ_AREAS.map((area) => (
          <AreaRow
            key={area}
            area={area}
            score={getProgress(area)}
            formatScore={(score) => formatPercent(getScoreRatio(score))}
            onPress={() => setSelectedArea(area)}
          />
        ))}
      </RowGroup>
      {status === "ready" && (
        <Button
          isCompact
          variant="text"
          label={t("quiz.reset.button")}
          onPress={() => setIsResetDialogOpen(true)}
          className="self-center"
        />
      )}
      <AppText preset="caption" color="textMuted" className="px-4 text-center">
        {t("quiz.unofficial")}
      </AppText>
      {selectedArea !== null && (
        <AreaSheet
          area={selectedArea}
          progress={getProgress(selectedArea)}
          onStart={(questionCount) => startPractice({ questionCount, area: selectedArea })}
          onClose={() => setSelectedArea(null)}
        />
      )}
      {isResetDialogOpen && (
        <ConfirmDialog
          icon={RotateCcw}
          title={t("quiz.reset.title")}
          message={t("quiz.reset.message")}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("quiz.reset.confirm")}
          onConfirm={resetProgress}
          onCancel={() => setIsResetDialogOpen(false)}
        />
      )}
    </HeaderScreen>
  );
}
