import { z } from "zod";
import { LANGUAGES } from "@/constants/languages";
import { REGION_IDS } from "@/constants/regions";
import { foldText } from "@/utils/foldText";
import { listQuestionMetadata, listQuestions, QUIZ_AREAS } from "./questionBank";

const OPTION_COUNT = 4;
const MAX_LONGEST_CORRECT_RATIO = 0.35;

const metadataSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+-\d\d$/),
  area: z.literal(QUIZ_AREAS),
  correctIndex: z.int().nonnegative().lt(OPTION_COUNT),
  /** Present on questions about the law of one region. */
  regionId: z.enum(REGION_IDS).optional(),
});

const trimmedStringSchema = z.string().regex(/^\S(.*\S)?$/);
const questionTextSchema = z.strictObject({
  text: trimmedStringSchema,
  options: z.array(trimmedStringSchema).length(OPTION_COUNT),
  explanation: trimmedStringSchema,
});

const metadata = listQuestionMetadata();
const ids = metadata.map((question) => question.id);

function findDuplicates(texts: string[]): string[] {
  const foldedTexts = texts.map(foldText);
  return foldedTexts.filter((text, index) => foldedTexts.indexOf(text) !== index);
}

describe("questions.json", () => {
  test("matches the schema, which accepts only known regions", () => {
    expect(z.array(metadataSchema).safeParse(metadata).error).toBeUndefined();
  });

  test("has 200 distinct ids", () => {
    expect(new Set(ids).size).toBe(200);
  });

  test.each(QUIZ_AREAS)("has 40 questions in area %i", (area) => {
    expect(metadata.filter((question) => question.area === area)).toHaveLength(40);
  });
});

describe.each(LANGUAGES)("%s.json", (language) => {
  const texts = jest.requireActual(`@content/quiz/${language}.json`);
  const questions = listQuestions(language);

  test("has a valid text for every id and for no other", () => {
    expect(z.record(z.enum(ids), questionTextSchema).safeParse(texts).error).toBeUndefined();
  });

  test("is the file that listQuestions reads", () => {
    expect(questions).toEqual(
      metadata.map(({ id, area, correctIndex }) => ({ id, area, correctIndex, ...texts[id] })),
    );
  });

  test("has distinct options in each question", () => {
    expect(questions.flatMap((question) => findDuplicates(question.options))).toEqual([]);
  });

  test.each(["text", "explanation"] as const)("repeats no %s", (field) => {
    expect(findDuplicates(questions.map((question) => question[field]))).toEqual([]);
  });

  test("has the correct option as the longest, ties included, in at most 35% of questions", () => {
    const longestCorrectCount = questions.filter(({ options, correctIndex }) =>
      options.every((option) => option.length <= options[correctIndex]!.length),
    ).length;
    expect(longestCorrectCount / questions.length).toBeLessThanOrEqual(MAX_LONGEST_CORRECT_RATIO);
  });
});
