import { listQuestionMetadata, QUIZ_AREAS, type QuizArea } from "./questionBank";
import type { QuizEntries } from "./quizStore";
import { shuffleItems, type RandomSource } from "./shuffleItems";

export const SHORT_SESSION_LENGTH = 10;
export const LONG_SESSION_LENGTH = 20;
const EXAM_QUESTIONS_PER_AREA = 7;
export const EXAM_LENGTH = EXAM_QUESTIONS_PER_AREA * QUIZ_AREAS.length;

export interface PracticeRequest {
  questionCount: number;
  /** Undefined selects from all areas. */
  area?: QuizArea;
}

export function listQuestionIds(area?: QuizArea): string[] {
  return listQuestionMetadata()
    .filter((question) => area === undefined || question.area === area)
    .map((question) => question.id);
}

/**
 * Returns unseen questions and those whose last answer was wrong first. The least recently
 * answered of the others fill the remainder. Each of the two groups is shuffled.
 */
export function selectPracticeQuestionIds(
  { questionCount, area }: PracticeRequest,
  entries: QuizEntries,
  getRandom: RandomSource,
): string[] {
  const ids = listQuestionIds(area);
  const priorityIds = ids.filter((id) => !entries[id]?.correct);
  const revisionIds = ids
    .filter((id) => entries[id]?.correct)
    .sort((a, b) => Date.parse(entries[a]!.answeredAt) - Date.parse(entries[b]!.answeredAt))
    .slice(0, Math.max(0, questionCount - priorityIds.length));
  return [
    ...shuffleItems(priorityIds, getRandom).slice(0, questionCount),
    ...shuffleItems(revisionIds, getRandom),
  ];
}

/** Ignores earlier answers, so that the score estimates knowledge of the whole question bank. */
export function selectExamQuestionIds(getRandom: RandomSource): string[] {
  const ids = QUIZ_AREAS.flatMap((area) =>
    shuffleItems(listQuestionIds(area), getRandom).slice(0, EXAM_QUESTIONS_PER_AREA),
  );
  return shuffleItems(ids, getRandom);
}
