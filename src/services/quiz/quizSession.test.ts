import { listQuestions } from "./questionBank";
import {
  createSession,
  getOptionStatus,
  reduceSession,
  type QuizMode,
  type SessionAction,
} from "./quizSession";

const QUESTIONS = listQuestions("en")
  .slice(0, 3)
  .map((question) => ({ ...question, correctIndex: 1 }));

const SELECT_CORRECT: SessionAction = { type: "select", questionIndex: 0, optionIndex: 1 };
const SELECT_WRONG: SessionAction = { type: "select", questionIndex: 0, optionIndex: 3 };
const ADVANCE: SessionAction = { type: "advance", questionIndex: 0 };

function runSession(mode: QuizMode, actions: SessionAction[]) {
  const initialSession = createSession(mode, QUESTIONS, () => 0);
  return actions.reduce(reduceSession, initialSession);
}

test("options are shuffled with the injected random source", () => {
  expect(runSession("practice", []).questions[0]!.optionOrder).toEqual([1, 2, 3, 0]);
});

test("in practice, only the first selection counts", () => {
  const { answers } = runSession("practice", [SELECT_WRONG, SELECT_WRONG, SELECT_CORRECT]);
  expect(answers).toMatchObject([{ chosenIndex: 3, correct: false }]);
});

test("in an exam, the last selection counts once it is confirmed", () => {
  expect(runSession("exam", [SELECT_WRONG, SELECT_CORRECT]).answers).toEqual([]);
  expect(runSession("exam", [SELECT_WRONG, SELECT_CORRECT, ADVANCE]).answers).toMatchObject([
    { chosenIndex: 1, correct: true },
  ]);
});

describe.each(["practice", "exam"] as const)("in %s mode", (mode) => {
  test("an unanswered question cannot be skipped", () => {
    expect(runSession(mode, [ADVANCE]).questionIndex).toBe(0);
  });

  test.each([ADVANCE, SELECT_WRONG])("$type for the previous question is ignored", (action) => {
    expect(runSession(mode, [SELECT_CORRECT, ADVANCE, action])).toMatchObject({
      questionIndex: 1,
      selectedIndex: null,
      answers: [{ correct: true }],
    });
  });
});

test.each<[QuizMode, SessionAction[], string[]]>([
  ["practice", [], ["idle", "idle", "idle", "idle"]],
  ["practice", [SELECT_CORRECT], ["idle", "chosenCorrect", "idle", "idle"]],
  ["practice", [SELECT_WRONG], ["idle", "missedCorrect", "idle", "chosenWrong"]],
  ["exam", [SELECT_WRONG], ["idle", "idle", "idle", "selected"]],
])("option statuses in %s mode after %j", (mode, actions, expectedStatuses) => {
  const session = runSession(mode, actions);
  expect([0, 1, 2, 3].map((index) => getOptionStatus(session, index))).toEqual(expectedStatuses);
});
