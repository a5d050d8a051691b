import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createFakeStorage } from "../fakes/fakeStorage";
import { createQuizEntries } from "../fixtures/quizEntries";
import {
  getCurrentQuestion,
  getOptionText,
  QUIZ_STORAGE_KEY,
  readStoredEntries,
  renderQuiz,
} from "../support/quizDriver";

jest.useFakeTimers();

function createStorageWithProgress(otherItems: Record<string, string> = {}) {
  const entries = createQuizEntries(["law-01", "law-02"]);
  return createFakeStorage({ [QUIZ_STORAGE_KEY]: JSON.stringify(entries), ...otherItems });
}

describe("overview", () => {
  test("a failed read shows a notice and no percentage until Retry succeeds", async () => {
    const storage = createStorageWithProgress();
    storage.shouldFail = (_operation, key) => key === QUIZ_STORAGE_KEY;
    const { pressControl } = await renderQuiz({ storage });
    expect(await screen.findByText(/Your progress could not be read/)).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();

    storage.shouldFail = () => false;
    await pressControl("Retry");
    expect(screen.getByText("2 of 200")).toBeOnTheScreen();
  });

  test("cancelling the reset keeps the progress", async () => {
    const { pressControl } = await renderQuiz({ storage: createStorageWithProgress() });
    await pressControl("Reset progress");
    await pressControl("Cancel");
    expect(screen.queryByText("Reset your progress?")).toBeNull();
    expect(screen.getByText("2 of 200")).toBeOnTheScreen();
  });

  test("reset leaves other storage keys untouched", async () => {
    const storage = createStorageWithProgress({
      "settings/v1/0": '{"units":"mi"}',
      "unrelated/v1/0": '{"key":"value"}',
    });
    const { pressControl } = await renderQuiz({ storage });
    const expectedItems = new Map(storage.items).set(QUIZ_STORAGE_KEY, expect.any(String));
    await pressControl("Reset progress");
    await pressControl("Reset");
    expect(readStoredEntries(storage)).toEqual({});
    expect(storage.items).toEqual(expectedItems);
  });

  test.each([
    ["20 questions", "1 / 20"],
    ["Whole area (40 questions)", "1 / 40"],
  ])("an area's sheet starts a session with %s", async (buttonName, expectedCounter) => {
    const { pressControl } = await renderQuiz();
    await pressControl(/Health and nutrition/);
    await pressControl(buttonName);
    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
    expect(getCurrentQuestion().area).toBe(3);
  });
});

describe("practice", () => {
  test("an answer is stored at once, with its index in the unshuffled options", async () => {
    const { pressControl, selectOption, storage } = await renderQuiz();
    await pressControl("10 questions");
    const { id, correctIndex } = await selectOption(true);
    expect(readStoredEntries(storage)).toEqual(
      createQuizEntries([id], {
        chosenIndex: correctIndex,
        answeredAt: "2027-01-13T10:00:00.000Z",
      }),
    );
  });

  test("a wrong answer labels the chosen and the correct option for screen readers", async () => {
    const { pressControl, selectOption } = await renderQuiz();
    await pressControl("10 questions");
    const question = await selectOption(false);
    const chosenName = `Your answer, wrong: ${getOptionText(question, false)}`;
    const correctName = `Correct answer: ${getOptionText(question, true)}`;
    expect(screen.getByRole("button", { name: chosenName })).toBeDisabled();
    expect(screen.getByRole("button", { name: correctName })).toBeDisabled();
  });

  test("the second tap of a double tap on an option does not press Next", async () => {
    const { pressControl, pressButton } = await renderQuiz();
    await pressControl("10 questions");
    await pressButton(getOptionText(getCurrentQuestion(), true));
    await pressButton("Next question");
    expect(screen.getByText("1 / 10")).toBeOnTheScreen();
  });

  test("the second tap of a double tap on Next does not answer the next question", async () => {
    const { pressControl, pressButton, selectOption, storage } = await renderQuiz();
    await pressControl("10 questions");
    const { id } = await selectOption(true);
    await pressButton("Next question");
    await pressButton(getOptionText(getCurrentQuestion(), true));
    expect(screen.getByText("2 / 10")).toBeOnTheScreen();
    expect(Object.keys(readStoredEntries(storage))).toEqual([id]);
  });

  test("Retry wrong ones asks only the wrong ones, until none is left", async () => {
    const { pressControl, selectOption } = await renderQuiz();
    await pressControl("10 questions");
    const wrongQuestion = await selectOption(false);
    for (let index = 1; index < 10; index++) {
      await pressControl("Next question");
      await selectOption(true);
    }
    await pressControl("See result");
    expect(screen.getByText(wrongQuestion.explanation)).toBeOnTheScreen();

    await pressControl("Retry wrong ones");
    expect(await selectOption(true)).toEqual(wrongQuestion);
    await pressControl("See result");
    expect(screen.getByText("1/1")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry wrong ones" })).toBeNull();
  });
});

describe("mock exam", () => {
  test("gives feedback only at the end, with a score per area", async () => {
    const { pressControl, selectOption } = await renderQuiz();
    await pressControl(/Mock exam/);
    for (let index = 0; index < 35; index++) {
      const { explanation } = await selectOption(getCurrentQuestion().area !== 5, "radio");
      expect(screen.queryByText(explanation)).toBeNull();
      await pressControl(index < 34 ? "Confirm answer" : "Confirm and finish");
    }
    expect(screen.getByText("28/35")).toBeOnTheScreen();
    const areaScores = screen.getAllByText(/^\d\/7$/).map((text) => text.children.join(""));
    expect(areaScores).toEqual(["7/7", "7/7", "7/7", "7/7", "0/7"]);

    await pressControl("Done");
    expect(screen.getByText("28 of 200")).toBeOnTheScreen();
  });

  test("cancelling the leave dialog keeps the question and the selection", async () => {
    const { pressControl, selectOption } = await renderQuiz();
    await pressControl(/Mock exam/);
    const question = await selectOption(true, "radio");
    await pressControl("Close");
    await pressControl("Keep going");
    expect(screen.getByRole("radio", { name: getOptionText(question, true) })).toBeChecked();
  });

  test("the hardware Back button asks before leaving", async () => {
    const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
    const { pressControl } = await renderQuiz();
    await pressControl(/Mock exam/);
    const listeners = addListenerSpy.mock.calls.map(([, listener]) => listener);
    addListenerSpy.mockRestore();

    // Android calls the listeners from the newest to the oldest until one returns true.
    const event = { type: "hardwareBackPress", timeStamp: 0 };
    await act(async () => listeners.reverse().some((listener) => listener(event)));
    expect(screen.getByText("Leave the exam?")).toBeOnTheScreen();
    expect(screen.getByText("1 / 35")).toBeOnTheScreen();
  });

  test("leaving asks first and keeps the confirmed answers", async () => {
    const { pressControl, selectOption } = await renderQuiz();
    await pressControl(/Mock exam/);
    await selectOption(true, "radio");
    await pressControl("Confirm answer");
    await pressControl("Close");
    expect(screen.getByText("Leave the exam?")).toBeOnTheScreen();
    await pressControl("Leave");
    expect(screen.getByText("1 of 200")).toBeOnTheScreen();
  });
});
