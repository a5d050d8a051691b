import { FALLBACK_LANGUAGE, type Language } from "@/constants/languages";

/** Behaviour, training, health, care and law, in display order. */
export const QUIZ_AREAS = [1, 2, 3, 4, 5] as const;

export type QuizArea = (typeof QUIZ_AREAS)[number];

/** The part of a question that is the same in every language. */
export interface QuestionMetadata {
  id: string;
  area: QuizArea;
  correctIndex: number;
}

interface QuestionText {
  text: string;
  options: string[];
  explanation: string;
}

export interface Question extends QuestionMetadata, QuestionText {}

/** Keyed by question id. */
type QuestionTexts = Record<string, QuestionText>;

// Metro resolves only literal paths. The thunks defer evaluation, so startup loads no language.
const TEXT_LOADERS: Record<Language, () => QuestionTexts> = {
  en: () => require("@content/quiz/en.json"),
  de: () => require("@content/quiz/de.json"),
  fr: () => require("@content/quiz/fr.json"),
  it: () => require("@content/quiz/it.json"),
  es: () => require("@content/quiz/es.json"),
  nl: () => require("@content/quiz/nl.json"),
  pl: () => require("@content/quiz/pl.json"),
  cs: () => require("@content/quiz/cs.json"),
  da: () => require("@content/quiz/da.json"),
  sv: () => require("@content/quiz/sv.json"),
};

/** Returns every question without loading any text. */
export function listQuestionMetadata(): readonly QuestionMetadata[] {
  return require("@content/quiz/questions.json");
}

/** Returns every question in `language`, or in English where its translation is missing. */
export function listQuestions(language: Language): Question[] {
  const texts = TEXT_LOADERS[language]();
  return listQuestionMetadata().map(({ id, area, correctIndex }) => {
    const { text, options, explanation } = texts[id] ?? TEXT_LOADERS[FALLBACK_LANGUAGE]()[id]!;
    return { id, area, text, options, correctIndex, explanation };
  });
}
