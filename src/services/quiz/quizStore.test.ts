import { PersistentStore } from "@/services/storage/persistentStore";
import { createFakeStorage, type FakeStorage } from "../../../test/fakes/fakeStorage";
import { listQuestionIds } from "./questionSelection";
import { mergeAnswer, QUIZ_STORE, type QuizEntries } from "./quizStore";

const ANSWERED_AT = "2027-01-13T10:00:00.000Z";

async function openStore(storage: FakeStorage) {
  const store = new PersistentStore(storage, QUIZ_STORE, jest.fn());
  await store.synchronize();
  return store;
}

function storeAnswer(store: PersistentStore<QuizEntries>, questionId: string, correct: boolean) {
  const answer = { questionId, chosenIndex: 2, correct, answeredAt: ANSWERED_AT };
  return store.updateEntry(questionId, (entry) => mergeAnswer(entry, answer));
}

test.each([
  { history: [false], wasEverCorrect: false },
  { history: [false, true], wasEverCorrect: true },
  { history: [true, false, false], wasEverCorrect: true },
])("after $history, a restart reads the last answer", async ({ history, wasEverCorrect }) => {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  for (const correct of history) await storeAnswer(store, "law-01", correct);

  expect((await openStore(storage)).getSnapshot().value).toEqual({
    "law-01": {
      questionId: "law-01",
      chosenIndex: 2,
      correct: history.at(-1),
      answeredAt: ANSWERED_AT,
      wasEverCorrect,
    },
  });
});

test("storage stops growing once every question has an answer", async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  const storedLengths = new Set<number>();
  for (let roundIndex = 0; roundIndex < 25; roundIndex++) {
    await Promise.all(listQuestionIds().map((id) => storeAnswer(store, id, false)));
    storedLengths.add([...storage.items.values()].join("").length);
  }
  expect(storedLengths.size).toBe(1);
  expect(Math.max(...storedLengths)).toBeLessThan(32_000);
});
