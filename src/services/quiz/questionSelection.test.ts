import fc from "fast-check";
import { createQuizEntries } from "../../../test/fixtures/quizEntries";
import { QUIZ_AREAS } from "./questionBank";
import {
  listQuestionIds,
  selectExamQuestionIds,
  selectPracticeQuestionIds,
} from "./questionSelection";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const AREA_IDS = listQuestionIds(2);
const getRandom = () => 0.5;

const randomSourceArbitrary = fc
  .infiniteStream(fc.nat({ max: 999 }))
  .map((stream) => () => stream.next().value / 1000);

test("a practice session has the requested number of distinct questions from its area", () => {
  const requestArbitrary = fc.record({
    questionCount: fc.constantFrom(10, 20, 40),
    area: fc.constantFrom(undefined, ...QUIZ_AREAS),
  });
  const entriesArbitrary = fc.subarray(listQuestionIds()).map((ids) => createQuizEntries(ids));
  fc.assert(
    fc.property(requestArbitrary, entriesArbitrary, randomSourceArbitrary, (...parameters) => {
      const [{ questionCount, area }] = parameters;
      const ids = selectPracticeQuestionIds(...parameters);
      expect(ids).toHaveLength(questionCount);
      expect(new Set(ids).size).toBe(questionCount);
      expect(listQuestionIds(area)).toEqual(expect.arrayContaining(ids));
    }),
    PROPERTY_OPTIONS,
  );
});

test("unseen and missed questions come first, also when missed after a correct answer", () => {
  const entries = {
    ...createQuizEntries(AREA_IDS.slice(0, 34)),
    ...createQuizEntries(AREA_IDS.slice(34, 36), { correct: false, wasEverCorrect: true }),
    ...createQuizEntries(AREA_IDS.slice(36, 38), { correct: false, wasEverCorrect: false }),
  };
  const ids = selectPracticeQuestionIds({ questionCount: 10, area: 2 }, entries, getRandom);
  expect(ids.slice(0, 6).sort()).toEqual(AREA_IDS.slice(34));
});

test("the least recently answered questions fill the remainder", () => {
  const entries = {
    ...createQuizEntries(AREA_IDS),
    ...createQuizEntries(AREA_IDS.slice(15, 25), { answeredAt: "2026-06-01T00:00:00.000Z" }),
  };
  const ids = selectPracticeQuestionIds({ questionCount: 10, area: 2 }, entries, getRandom);
  expect(ids.sort()).toEqual(AREA_IDS.slice(15, 25));
});

test("the selection depends only on the random source", () => {
  const selectIds = (random: number) =>
    selectPracticeQuestionIds({ questionCount: 10 }, {}, () => random);
  expect(selectIds(0.2)).toEqual(selectIds(0.2));
  expect(selectIds(0.2)).not.toEqual(selectIds(0.7));
});

test("an exam has seven distinct questions from each area", () => {
  fc.assert(
    fc.property(randomSourceArbitrary, (randomSource) => {
      const ids = selectExamQuestionIds(randomSource);
      const counts = QUIZ_AREAS.map(
        (area) => listQuestionIds(area).filter((id) => ids.includes(id)).length,
      );
      expect(ids).toHaveLength(35);
      expect(counts).toEqual([7, 7, 7, 7, 7]);
    }),
    PROPERTY_OPTIONS,
  );
});
