import { expect } from "@playwright/test";
import { listQuestions } from "@/services/quiz/questionBank";
import { EXAM_LENGTH } from "@/services/quiz/questionSelection";
import type { AppDriver } from "../AppDriver";
import type { Scene } from "./scene";
import { writeQuizProgress } from "./storedData";

async function startPractice(app: AppDriver): Promise<void> {
  await app.openTab("Quiz");
  await app.pressControl(app.t("quiz.questionCount", { count: 10 }));
}

async function startExam(app: AppDriver): Promise<void> {
  await app.openTab("Quiz");
  await app.pressControl(app.t("quiz.exam.title"));
}

async function selectWrongOption(app: AppDriver): Promise<void> {
  const text = await app.page.getByRole("heading", { name: "?" }).textContent();
  const question = listQuestions(app.language).find((candidate) => candidate.text === text);
  if (!question) throw new Error(`No question has the text "${text}"`);
  await app.pressControl(question.options[question.correctIndex === 0 ? 1 : 0]!);
}

/** Uses the keyboard, which is not delayed by the double-tap guard. */
async function finishExam(app: AppDriver): Promise<void> {
  for (let questionNumber = 1; questionNumber <= EXAM_LENGTH; questionNumber++) {
    const label = app.t(questionNumber < EXAM_LENGTH ? "quiz.exam.confirm" : "quiz.exam.finish");
    await app.page.getByRole("radio").first().press("Enter");
    await app.getControl(label).press("Enter");
  }
}

export const QUIZ_SCENES: Scene[] = [
  {
    name: "quiz",
    storedData: [writeQuizProgress],
    async runSteps(app) {
      await app.openTab("Quiz");
      await app.waitForText(app.t("quiz.answeredCorrectly"));
    },
  },
  {
    name: "quiz-failed",
    parameters: { failStorage: "" },
    isTopOnly: true,
    async runSteps(app) {
      await app.openTab("Quiz");
      await app.waitForText(app.t("quiz.readFailed"));
    },
  },
  {
    name: "quiz-area",
    storedData: [writeQuizProgress],
    async runSteps(app) {
      await app.openTab("Quiz");
      await app.pressControl(app.t("quiz.areas.1"));
      await app.waitForText(app.t("quiz.areaSheet.order"));
    },
  },
  {
    name: "quiz-reset",
    storedData: [writeQuizProgress],
    async runSteps(app) {
      await app.openTab("Quiz");
      await app.pressControl(app.t("quiz.reset.button"));
      await app.waitForText(app.t("quiz.reset.title"));
    },
  },
  {
    name: "quiz-question",
    async runSteps(app) {
      await startPractice(app);
      await app.waitForText(app.t("quiz.session.counter", { number: 1, total: 10 }));
    },
  },
  {
    name: "quiz-answered",
    async runSteps(app) {
      await startPractice(app);
      await selectWrongOption(app);
      await app.waitForText(app.t("quiz.session.wrong"));
    },
  },
  {
    name: "quiz-exam",
    isTopOnly: true,
    async runSteps(app) {
      await startExam(app);
      // A click that the double-tap guard rejects is retried after scrolling, which hides the question.
      const option = app.page.getByRole("radio").first();
      await expect(option).toHaveCSS("pointer-events", "auto");
      await option.click();
      await app.waitForText(app.t("quiz.exam.confirm"));
    },
  },
  {
    name: "quiz-exam-leave",
    async runSteps(app) {
      await startExam(app);
      await app.pressControl(app.t("common.close"));
      await app.waitForText(app.t("quiz.exam.leaveTitle"));
    },
  },
  {
    name: "quiz-result",
    async runSteps(app) {
      await startExam(app);
      await finishExam(app);
      await app.waitForText(app.t("quiz.result.byArea"));
    },
  },
];
