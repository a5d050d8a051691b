import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { StackScreenProps } from "@/app/navigation/routes";
import { ConfirmDialog } from "@/components/core/ConfirmDialog";
import { DoubleTapGuard } from "@/components/quiz/DoubleTapGuard";
import { QuestionView } from "@/components/quiz/QuestionView";
import { SessionFooter } from "@/components/quiz/SessionFooter";
import { SessionHeader } from "@/components/quiz/SessionHeader";
import { SessionResult } from "@/components/quiz/SessionResult";
import { useQuizSession } from "@/hooks/useQuizSession";

export function QuizSessionScreen({
  navigation,
  route,
}: StackScreenProps<"QuizSession">): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { mode, questionIds } = route.params;
  const { session, selectOption, advanceSession } = useQuizSession(mode, questionIds);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { questions, questionIndex, answers } = session;
  const question = questions[questionIndex];

  // Intercepts the Close button, Android's Back and the iOS back gesture alike.
  const isExamRunning = session.mode === "exam" && question !== undefined;
  usePreventRemove(isExamRunning, ({ data }) => setBlockedAction(data.action));

  function leaveExam(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <View className="flex-1 bg-background">
      <DoubleTapGuard layoutKey={`${questionIndex}/${answers.length}`}>
        {question ? (
          <View className="flex-1" style={{ paddingTop: insets.top }}>
            <SessionHeader
              questionIndex={questionIndex}
              questionCount={questions.length}
              onClose={navigation.goBack}
            />
            <QuestionView
              key={question.id}
              session={session}
              question={question}
              onSelect={selectOption}
            />
            <SessionFooter session={session} onAdvance={advanceSession} />
          </View>
        ) : (
          <SessionResult
            session={session}
            onRetry={(wrongIds) =>
              navigation.replace("QuizSession", { mode: "practice", questionIds: wrongIds })
            }
            onClose={navigation.goBack}
          />
        )}
      </DoubleTapGuard>
      {blockedAction && (
        <ConfirmDialog
          icon={LogOut}
          title={t("quiz.exam.leaveTitle")}
          message={t("quiz.exam.leaveMessage")}
          cancelLabel={t("quiz.exam.stay")}
          confirmLabel={t("quiz.exam.leave")}
          onConfirm={() => leaveExam(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}
