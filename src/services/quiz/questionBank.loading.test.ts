/** Imports the question bank with stub content files, and records which of them are evaluated. */
function importQuestionBank() {
  const loadedLanguages: string[] = [];
  const createText = (text: string) => ({ text, options: [text], explanation: text });
  const textsByLanguage = {
    en: { first: createText("First"), second: createText("Second") },
    de: { first: createText("Erste"), second: createText("Zweite") },
    fr: { first: createText("Première") },
  };
  jest.resetModules();
  jest.doMock("@content/quiz/questions.json", () =>
    ["first", "second"].map((id) => ({ id, area: 1, correctIndex: 0 })),
  );
  for (const [language, texts] of Object.entries(textsByLanguage)) {
    jest.doMock(`@content/quiz/${language}.json`, () => {
      loadedLanguages.push(language);
      return texts;
    });
  }
  const questionBank = jest.requireActual<typeof import("./questionBank")>("./questionBank");
  return { ...questionBank, loadedLanguages };
}

test("listQuestionMetadata loads no language", () => {
  const { listQuestionMetadata, loadedLanguages } = importQuestionBank();
  expect(listQuestionMetadata()).toHaveLength(2);
  expect(loadedLanguages).toEqual([]);
});

test("listQuestions loads only the requested language", () => {
  const { listQuestions, loadedLanguages } = importQuestionBank();
  listQuestions("de");
  expect(loadedLanguages).toEqual(["de"]);
});

test("a missing translation falls back to English", () => {
  const questions = importQuestionBank().listQuestions("fr");
  expect(questions.map((question) => question.text)).toEqual(["Première", "Second"]);
});
