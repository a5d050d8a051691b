import { createQuizEntries } from "../../../test/fixtures/quizEntries";
import { calculateProgress, getScoreRatio } from "./quizScores";

test("progress counts the questions of an area that were ever answered correctly", () => {
  const entries = {
    ...createQuizEntries(["behaviour-01", "law-01"]),
    ...createQuizEntries(["behaviour-02"], { correct: false, wasEverCorrect: true }),
    ...createQuizEntries(["behaviour-03"], { correct: false, wasEverCorrect: false }),
  };
  expect(calculateProgress(entries, 1)).toEqual({ correctCount: 2, questionCount: 40 });
});

test("progress ignores ids that are not in the question bank", () => {
  const entries = createQuizEntries(["law-01", "removed-01"]);
  expect(calculateProgress(entries)).toEqual({ correctCount: 1, questionCount: 200 });
});

test.each([
  [0, 0],
  [62, 0.31],
  [199, 0.99],
  [200, 1],
])("%i of 200 has the ratio %d", (correctCount, expectedRatio) => {
  expect(getScoreRatio({ correctCount, questionCount: 200 })).toBe(expectedRatio);
});
