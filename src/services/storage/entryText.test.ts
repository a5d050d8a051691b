import fc from "fast-check";
import { z } from "zod";
import { parseEntries, serializeEntries } from "./entryText";

const schema = z.record(z.string(), z.object({ note: z.string() }));

const entriesArbitrary = fc.dictionary(
  fc.stringMatching(/^id-[a-z]{1,4}$/),
  fc.record({ note: fc.string({ unit: fc.constantFrom(...'a"\\\n\r\u2028{},:🐕') }) }),
);

test("serialized entries parse to the same value", () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      expect(parseEntries(serializeEntries(entries), schema)).toEqual({
        value: entries,
        isIntact: true,
      });
    }),
    { seed: 1 },
  );
});

test("truncated text keeps exactly the entries that end before the cut", () => {
  fc.assert(
    fc.property(entriesArbitrary, fc.nat(), (entries, offset) => {
      const text = serializeEntries(entries);
      const truncatedText = text.slice(0, offset % text.length);
      const completeEntries = Object.entries(entries).filter(([key, entry]) =>
        truncatedText.includes(`"${key}":${JSON.stringify(entry)}`),
      );
      expect(parseEntries(truncatedText, schema)).toEqual({
        value: Object.fromEntries(completeEntries),
        isIntact: false,
      });
    }),
    { seed: 2 },
  );
});

test.each([
  ["an entry of the wrong type", '{"a":{"note":"kept"},"b":{"note":5}}'],
  ["a corrupt line", '{\n"b":{"no\u0000\u0000,\n"a":{"note":"kept"}\n}'],
])("text with %s keeps the valid entry", (_description, text) => {
  expect(parseEntries(text, schema)).toEqual({ value: { a: { note: "kept" } }, isIntact: false });
});

test.each(["", "null", "[]", "42", '"text"', "<html>"])(
  "%j parses as corrupt and empty",
  (text) => {
    expect(parseEntries(text, schema)).toEqual({ value: {}, isIntact: false });
  },
);
