import type { Question } from "./questionBank";
import { shuffleItems, type RandomSource } from "./shuffleItems";

/**
 * `practice`: selecting an option answers the question, and feedback follows at once.
 * `exam`: the selection can change until `advance` confirms it, and there is no feedback.
 */
export type QuizMode = "practice" | "exam";

export interface SessionQuestion extends Question {
  /** Indexes into `options`, in display order. */
  optionOrder: number[];
}

export interface SessionAnswer {
  question: Question;
  chosenIndex: number;
  correct: boolean;
}

export interface QuizSession {
  mode: QuizMode;
  questions: SessionQuestion[];
  /** Equals `questions.length` once the session is finished. */
  questionIndex: number;
  /** Index into the current question's `options`. */
  selectedIndex: number | null;
  /** Append-only, in the order of `questions`. */
  answers: SessionAnswer[];
}

/** An action applies only to the question at its `questionIndex`, so a repeated one is ignored. */
export type SessionAction =
  | { type: "select"; questionIndex: number; optionIndex: number }
  | { type: "advance"; questionIndex: number };

export type OptionStatus = "idle" | "selected" | "chosenCorrect" | "chosenWrong" | "missedCorrect";

export function createSession(
  mode: QuizMode,
  questions: readonly Question[],
  getRandom: RandomSource,
): QuizSession {
  return {
    mode,
    questions: questions.map((question) => ({
      ...question,
      optionOrder: shuffleItems([...question.options.keys()], getRandom),
    })),
    questionIndex: 0,
    selectedIndex: null,
    answers: [],
  };
}

function appendAnswer(session: QuizSession, chosenIndex: number): SessionAnswer[] {
  const question = session.questions[session.questionIndex]!;
  const correct = chosenIndex === question.correctIndex;
  return [...session.answers, { question, chosenIndex, correct }];
}

export function reduceSession(session: QuizSession, action: SessionAction): QuizSession {
  const { mode, questionIndex, selectedIndex } = session;
  if (action.questionIndex !== questionIndex) return session;

  if (action.type === "select") {
    const { optionIndex } = action;
    if (mode === "exam") return { ...session, selectedIndex: optionIndex };
    if (selectedIndex !== null) return session;
    return { ...session, selectedIndex: optionIndex, answers: appendAnswer(session, optionIndex) };
  }

  if (selectedIndex === null) return session;
  return {
    ...session,
    questionIndex: questionIndex + 1,
    selectedIndex: null,
    answers: mode === "exam" ? appendAnswer(session, selectedIndex) : session.answers,
  };
}

/** Returns the answer to the current question. In an exam it is always undefined. */
export function getCurrentAnswer(session: QuizSession): SessionAnswer | undefined {
  return session.answers[session.questionIndex];
}

export function getOptionStatus(session: QuizSession, optionIndex: number): OptionStatus {
  const answer = getCurrentAnswer(session);
  if (!answer) return optionIndex === session.selectedIndex ? "selected" : "idle";
  if (optionIndex === answer.chosenIndex) return answer.correct ? "chosenCorrect" : "chosenWrong";
  return optionIndex === answer.question.correctIndex ? "missedCorrect" : "idle";
}
