import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/core/Button";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { QuizSession } from "@/services/quiz/quizSession";

const LABEL_KEYS = {
  practice: { next: "quiz.session.next", last: "quiz.session.showResult" },
  exam: { next: "quiz.exam.confirm", last: "quiz.exam.finish" },
} as const;

interface SessionFooterProps {
  session: QuizSession;
  onAdvance: () => void;
}

export function SessionFooter({ session, onAdvance }: SessionFooterProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { mode, questions, questionIndex, selectedIndex } = session;
  const hasSelection = selectedIndex !== null;
  if (mode === "practice" && !hasSelection) return <View style={{ height: bottomInset }} />;

  const isLastQuestion = questionIndex === questions.length - 1;
  return (
    <View className="bg-surface px-5 pt-3" style={{ paddingBottom: bottomInset + 12 }}>
      <Button
        label={t(LABEL_KEYS[mode][isLastQuestion ? "last" : "next"])}
        disabled={!hasSelection}
        onPress={onAdvance}
      />
    </View>
  );
}
