import { screen } from "@testing-library/react-native";
import { listQuestionIds } from "@/services/quiz/questionSelection";
import { createFakeStorage } from "../fakes/fakeStorage";
import { createQuizEntries } from "../fixtures/quizEntries";
import { QUIZ_STORAGE_KEY, readStoredEntries, renderQuiz } from "../support/quizDriver";

jest.useFakeTimers();

test("acceptance 9: six correct of ten in area 2 scores 6/10 and raises its progress", async () => {
  const { pressControl, selectOption } = await renderQuiz();
  await pressControl(/Training and learning\s*0%/);
  await pressControl("10 questions");

  for (let index = 0; index < 10; index++) {
    const isCorrect = index < 6;
    const question = await selectOption(isCorrect);
    expect(question.area).toBe(2);
    expect(screen.getByText(isCorrect ? "Correct" : "Not quite")).toBeOnTheScreen();
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
    await pressControl(index < 9 ? "Next question" : "See result");
  }
  expect(screen.getByText("6/10")).toBeOnTheScreen();

  await pressControl("Done");
  expect(screen.getByRole("button", { name: /Training and learning\s*15%/ })).toBeOnTheScreen();
});

test("acceptance 11: reset asks for confirmation, then sets all areas to 0%", async () => {
  const storage = createFakeStorage({
    [QUIZ_STORAGE_KEY]: JSON.stringify(createQuizEntries(listQuestionIds())),
  });
  const { pressControl } = await renderQuiz({ storage });

  await pressControl("Reset progress");
  expect(screen.getByText("Reset your progress?")).toBeOnTheScreen();
  expect(Object.keys(readStoredEntries(storage))).toHaveLength(200);

  await pressControl("Reset");
  expect(screen.getAllByRole("button", { name: /\D0%$/ })).toHaveLength(5);
  expect(readStoredEntries(storage)).toEqual({});
});
