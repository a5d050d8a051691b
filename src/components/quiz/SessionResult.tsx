import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/core/AppText";
import { Button } from "@/components/core/Button";
import { ButtonRow } from "@/components/core/ButtonRow";
import { Card, RowGroup } from "@/components/core/Card";
import { HeaderScreen } from "@/components/core/HeaderScreen";
import { SectionTitle } from "@/components/core/SectionTitle";
import { QUIZ_AREAS } from "@/services/quiz/questionBank";
import { calculateScore, type Score } from "@/services/quiz/quizScores";
import type { QuizSession } from "@/services/quiz/quizSession";
import { AnswerReview } from "./AnswerReview";
import { AreaRow } from "./AreaRow";
import { ScoreSummary } from "./ScoreSummary";

interface SessionResultProps {
  session: QuizSession;
  onRetry: (questionIds: string[]) => void;
  onClose: () => void;
}

export function SessionResult({ session, onRetry, onClose }: SessionResultProps): ReactElement {
  const { t } = useTranslation();
  const { answers } = session;
  const isExam = session.mode === "exam";
  const score = calculateScore(answers);
  const correctAnswers = answers.filter((answer) => answer.correct);
  const wrongAnswers = answers.filter((answer) => !answer.correct);
  const hasWrongAnswers = wrongAnswers.length > 0;

  function formatScore({ correctCount, questionCount }: Score): string {
    return t("quiz.result.score", { correct: correctCount, total: questionCount });
  }

  return (
    <HeaderScreen
      title={t("quiz.result.title")}
      subtitle={t(isExam ? "quiz.exam.title" : "quiz.result.practice")}
      onBack={onClose}
    >
      <Card className="gap-4 p-4">
        <ScoreSummary score={score} title={formatScore(score)} />
        <ButtonRow>
          {hasWrongAnswers && (
            <Button
              icon={RotateCcw}
              label={t("quiz.result.retryWrong")}
              onPress={() => onRetry(wrongAnswers.map((answer) => answer.question.id))}
              className="grow"
            />
          )}
          <Button
            variant={hasWrongAnswers ? "secondary" : "primary"}
            label={t("quiz.result.done")}
            onPress={onClose}
            className="grow"
          />
        </ButtonRow>
      </Card>
      {isExam && (
        <>
          <SectionTitle title={t("quiz.result.byArea")} />
          <RowGroup>
            {QUIZ_AREAS.map((area) => (
              <AreaRow
                key={area}
                area={area}
                score={calculateScore(answers, area)}
                formatScore={formatScore}
              />
            ))}
          </RowGroup>
          <AppText preset="caption" color="textMuted" className="px-4 text-center">
            {t("quiz.result.noPassMark")}
          </AppText>
        </>
      )}
      <AnswerReview title={t("quiz.result.wrongAnswers")} answers={wrongAnswers} />
      <AnswerReview title={t("quiz.result.correctAnswers")} answers={correctAnswers} />
    </HeaderScreen>
  );
}
