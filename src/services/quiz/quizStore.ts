import { z } from "zod";
import type { StoreDefinition } from "@/services/storage/persistentStore";

/** The last answer to one question. */
const quizEntrySchema = z.object({
  questionId: z.string(),
  /** Index into the question's `options`, independent of the shuffled display order. */
  chosenIndex: z.int().nonnegative(),
  correct: z.boolean(),
  answeredAt: z.iso.datetime(),
  /** True when this answer or any earlier one was correct. */
  wasEverCorrect: z.boolean(),
});

export type QuizEntry = z.infer<typeof quizEntrySchema>;
export type QuizAnswer = Omit<QuizEntry, "wasEverCorrect">;

/** Keyed by question id, so the size is bounded by the number of questions. */
export type QuizEntries = Record<string, QuizEntry>;

export const QUIZ_STORE: StoreDefinition<QuizEntries> = {
  key: "quiz/v1",
  schema: z.record(z.string(), quizEntrySchema),
  shardCount: 1,
};

/** Returns the entry that replaces `previousEntry` after `answer`. */
export function mergeAnswer(previousEntry: QuizEntry | undefined, answer: QuizAnswer): QuizEntry {
  return { ...answer, wasEverCorrect: answer.correct || (previousEntry?.wasEverCorrect ?? false) };
}
