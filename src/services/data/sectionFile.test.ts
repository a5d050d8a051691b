import fc from "fast-check";
import { DATA_FORMAT_VERSION, decodeSections, encodeSections } from "./sectionFile";

const LAYOUT = { codes: "uint8", sums: "float64", offsets: "int32" } as const;
const FILE = encodeSections(LAYOUT, {
  codes: Uint8Array.of(1, 2, 3),
  sums: Float64Array.of(0.5),
  offsets: Int32Array.of(-1, 7),
});

function replaceWord(wordIndex: number, value: number): Uint8Array {
  const bytes = FILE.slice();
  new Uint32Array(bytes.buffer)[wordIndex] = value;
  return bytes;
}

test("restores sections of any length", () => {
  const sectionsArbitrary = fc.record({
    codes: fc.uint8Array(),
    sums: fc.float64Array({ noNaN: true }),
    offsets: fc.int32Array(),
  });
  fc.assert(
    fc.property(sectionsArbitrary, (sections) => {
      expect(decodeSections(LAYOUT, encodeSections(LAYOUT, sections))).toEqual(sections);
    }),
    { seed: 9 },
  );
});

test("creates views and copies nothing", () => {
  expect(decodeSections(LAYOUT, FILE).sums.buffer).toBe(FILE.buffer);
});

test("rejects a file that is truncated at any byte", () => {
  for (let byteLength = 0; byteLength < FILE.length; byteLength++) {
    expect(() => decodeSections(LAYOUT, FILE.slice(0, byteLength))).toThrow(
      /shorter than its header|bytes, expected/,
    );
  }
});

test.each([
  [
    "an HTML page",
    new TextEncoder().encode("<!doctype html><title>Not found</title>"),
    "invalid magic number",
  ],
  ["an older format", replaceWord(1, DATA_FORMAT_VERSION - 1), `expected ${DATA_FORMAT_VERSION}`],
  ["another layout", replaceWord(2, 5), "5 sections, expected 3"],
  ["trailing bytes", Uint8Array.of(...FILE, 0), `expected ${FILE.length}`],
])("rejects %s", (_label, bytes, message) => {
  expect(() => decodeSections(LAYOUT, bytes)).toThrow(message);
});
