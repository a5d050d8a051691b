import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/core/Card";
import { Notice } from "@/components/core/Notice";
import type { Score } from "@/services/quiz/quizScores";
import { ScoreSummary } from "./ScoreSummary";
import { SessionLengthButtons } from "./SessionLengthButtons";

interface ProgressCardProps {
  /** Null when the stored answers could not be read. */
  progress: Score | null;
  onRetryRead: () => unknown;
  onStart: (questionCount: number) => void;
}

export function ProgressCard({ progress, onRetryRead, onStart }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-4 p-4">
      {progress ? (
        <ScoreSummary
          score={progress}
          title={t("quiz.score", { correct: progress.correctCount, total: progress.questionCount })}
        />
      ) : (
        <Notice
          icon={TriangleAlert}
          message={t("quiz.readFailed")}
          action={{ label: t("common.retry"), onPress: onRetryRead }}
        />
      )}
      <SessionLengthButtons onStart={onStart} />
    </Card>
  );
}
