import { useEffect, useReducer } from "react";
import { useDependencies } from "@/context/DependenciesContext";
import { useSettings } from "@/context/SettingsContext";
import { useStore } from "@/context/StorageContext";
import { listQuestions } from "@/services/quiz/questionBank";
import {
  createSession,
  reduceSession,
  type QuizMode,
  type QuizSession,
} from "@/services/quiz/quizSession";
import { mergeAnswer, QUIZ_STORE } from "@/services/quiz/quizStore";

interface QuizSessionControls {
  session: QuizSession;
  selectOption: (optionIndex: number) => void;
  advanceSession: () => void;
}

/** Runs one session and stores each answer. `mode` and `questionIds` are read once, on mount. */
export function useQuizSession(
  mode: QuizMode,
  questionIds: readonly string[],
): QuizSessionControls {
  const { getCurrentDate } = useDependencies();
  const { language } = useSettings();
  const { store } = useStore(QUIZ_STORE);
  const [session, dispatch] = useReducer(reduceSession, questionIds, (ids) => {
    const questionsById = new Map(listQuestions(language).map((item) => [item.id, item]));
    const questions = ids.flatMap((id) => questionsById.get(id) ?? []);
    return createSession(mode, questions, Math.random);
  });

  // Storing from the reducer's output and not from the press handler skips rejected actions.
  const lastAnswer = session.answers.at(-1);
  useEffect(() => {
    if (!lastAnswer) return;
    const { question, chosenIndex, correct } = lastAnswer;
    const answeredAt = getCurrentDate().toISOString();
    const answer = { questionId: question.id, chosenIndex, correct, answeredAt };
    void store.updateEntry(question.id, (entry) => mergeAnswer(entry, answer));
  }, [lastAnswer, store, getCurrentDate]);

  const { questionIndex } = session;
  return {
    session,
    selectOption: (optionIndex) => dispatch({ type: "select", questionIndex, optionIndex }),
    advanceSession: () => dispatch({ type: "advance", questionIndex }),
  };
}
