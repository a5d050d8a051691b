import { getNoteLength, limitNoteLength } from "./noteLength";

const FAMILY = "👨‍👩‍👧";
const createText = (length: number) => "a".repeat(length);

test("a surrogate pair counts as one character", () => {
  expect(getNoteLength("a🐕")).toBe(2);
});

test.each([
  ["keeps 500 emoji", "", "🐕".repeat(500), "🐕".repeat(500)],
  ["shortens pasted text", "", "🐕".repeat(600), "🐕".repeat(500)],
  ["refuses character 501", createText(500), createText(501), createText(500)],
  ["does not split a joined emoji", createText(497), createText(497) + FAMILY, createText(497)],
  ["does not split a flag", createText(499), `${createText(499)}🇨🇭`, createText(499)],
  ["does not split a skin tone", "", `${createText(499)}👍🏽`, createText(499)],
  [
    "keeps the end after an insertion",
    `${createText(497)}z`,
    `1234${createText(497)}z`,
    `12${createText(497)}z`,
  ],
  ["allows a deletion above the limit", createText(600), createText(599), createText(599)],
  ["refuses an insertion above the limit", createText(600), `b${createText(600)}`, createText(600)],
])("limitNoteLength %s", (_description, previousText, nextText, expected) => {
  expect(limitNoteLength(previousText, nextText)).toBe(expected);
});
