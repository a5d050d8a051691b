import { act, screen } from "@testing-library/react-native";
import { DOUBLE_TAP_TIMEOUT_MS } from "@/components/quiz/DoubleTapGuard";
import { listQuestions, type Question } from "@/services/quiz/questionBank";
import type { QuizEntries } from "@/services/quiz/quizStore";
import type { FakeStorage } from "../fakes/fakeStorage";
import { renderApp, type RenderOptions } from "./renderApp";

export const QUIZ_STORAGE_KEY = "quiz/v1/0";

const QUESTIONS_BY_TEXT = new Map(listQuestions("en").map((question) => [question.text, question]));

export function getCurrentQuestion(): Question {
  const headings = screen.getAllByRole("heading").map((heading) => heading.children.join(""));
  const [question] = headings.flatMap((text) => QUESTIONS_BY_TEXT.get(text) ?? []);
  if (!question) throw new Error(`No question text among the headings: ${headings.join(", ")}`);
  return question;
}

export function getOptionText({ options, correctIndex }: Question, isCorrect: boolean): string {
  return options[isCorrect ? correctIndex : (correctIndex + 1) % options.length]!;
}

export function readStoredEntries(storage: FakeStorage): QuizEntries {
  return JSON.parse(storage.items.get(QUIZ_STORAGE_KEY) ?? "{}");
}

/** Renders the app and opens the Quiz tab. Requires Jest's fake timers. */
export async function renderQuiz(options?: RenderOptions) {
  const app = await renderApp(options);
  await app.openTab("Quiz");

  /** Presses the last match, which is the sheet's when one is open, and ends the tap timeout. */
  async function pressControl(name: string | RegExp, role: "button" | "radio" = "button") {
    await app.user.press((await screen.findAllByRole(role, { name })).at(-1)!);
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  }

  async function selectOption(isCorrect: boolean, role?: "button" | "radio") {
    const question = getCurrentQuestion();
    await pressControl(getOptionText(question, isCorrect), role);
    return question;
  }

  return { ...app, pressControl, selectOption };
}
