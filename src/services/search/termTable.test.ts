import fc from "fast-check";
import { buildTermTable, findTermRange } from "./termTable";

const shortText = fc.string({ unit: fc.constantFrom(..."ab 1σя東"), minLength: 1, maxLength: 4 });
// The long prefix exceeds the largest shared length that the front coding can store.
const text = fc.oneof(
  shortText,
  shortText.map((suffix) => "a".repeat(40) + suffix),
);

describe("findTermRange", () => {
  it("finds the same postings as a scan of all terms", () => {
    fc.assert(
      fc.property(fc.array(text, { maxLength: 200, size: "max" }), text, (terms, prefix) => {
        const entries = terms.map((term, posting) => ({ term, posting }));
        const table = buildTermTable(entries);
        const { start, exactEnd, end } = findTermRange(table, prefix);
        const scanPostings = (isMatch: (term: string) => boolean) =>
          entries.filter((entry) => isMatch(entry.term)).map((entry) => entry.posting);
        expect([...table.postings.slice(start, exactEnd)]).toEqual(
          scanPostings((term) => term === prefix),
        );
        expect([...table.postings.slice(start, end).sort()]).toEqual(
          scanPostings((term) => term.startsWith(prefix)),
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
