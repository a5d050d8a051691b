import { listQuestionMetadata, type QuizArea } from "./questionBank";
import type { QuizEntries } from "./quizStore";

const MAX_INCOMPLETE_RATIO = 0.99;

export interface Score {
  correctCount: number;
  questionCount: number;
}

export interface QuestionOutcome {
  question: { area: QuizArea };
  correct: boolean;
}

/** Scores the outcomes in `area`, or all of them when it is undefined. */
export function calculateScore(outcomes: readonly QuestionOutcome[], area?: QuizArea): Score {
  const included = outcomes.filter(({ question }) => area === undefined || question.area === area);
  return {
    correctCount: included.filter((outcome) => outcome.correct).length,
    questionCount: included.length,
  };
}

/** Counts the questions answered correctly at least once. Entries with unknown ids are ignored. */
export function calculateProgress(entries: QuizEntries, area?: QuizArea): Score {
  const outcomes = listQuestionMetadata().map((question) => ({
    question,
    correct: entries[question.id]?.wasEverCorrect ?? false,
  }));
  return calculateScore(outcomes, area);
}

/** Returns a ratio from 0 to 1, capped so that 199 of 200 does not round to 100%. */
export function getScoreRatio({ correctCount, questionCount }: Score): number {
  if (correctCount === questionCount) return 1;
  return Math.min(correctCount / questionCount, MAX_INCOMPLETE_RATIO);
}
