import fc from "fast-check";
import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import { decodeTownsFile, encodeTownsFile } from "@/services/towns/townsFile";
import type { Town } from "@/types/geography";
import type { Coordinates } from "@/types/geometry";
import { getDistanceM } from "@/utils/distance";
import { PLACE_RESULT_LIMIT, rankPlaces } from "./rankPlaces";
import { rankTowns, TOWN_RESULT_LIMIT } from "./rankTowns";
import { decodeSearchIndex, encodeSearchIndex } from "./searchIndex";

const RUN_OPTIONS = { seed: 9, numRuns: 200 };

// Three letters make most names match, so that the result limits and the pruning take effect.
const word = fc.string({ unit: fc.constantFrom(..."bcd"), minLength: 2, maxLength: 4 });
const phrase = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(" "));
const createDegreesArbitrary = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
const position = { lat: createDegreesArbitrary(35, 70), lon: createDegreesArbitrary(-20, 40) };
const createListArbitrary = <Item>(item: fc.Arbitrary<Item>) =>
  fc.array(item, { maxLength: 300, size: "max" });

/** 0 is exact, 1 prefix, 2 word prefix; null is no match. */
function getKindRank(name: string, query: string): number | null {
  if (name === query) return 0;
  if (name.startsWith(query) || name === query.replaceAll(" ", "")) return 1;
  return query.split(" ").every((part) => ` ${name}`.includes(` ${part}`)) ? 2 : null;
}

function rankByScan<Item extends { name: string }>(
  items: Item[],
  query: string,
  getScore: (item: Item) => number,
): number[] {
  return items
    .flatMap((item, index) => {
      const kindRank = getKindRank(item.name, query);
      return kindRank === null ? [] : [{ index, kindRank, score: getScore(item) }];
    })
    .sort((first, second) => first.kindRank - second.kindRank || second.score - first.score)
    .map((row) => row.index);
}

function createTown(fields: Coordinates & Pick<Town, "name" | "population">): Town {
  return {
    ...fields,
    id: "sample",
    altNames: [],
    district: null,
    isCityDistrict: false,
    countryCode: "DE",
    regionId: null,
  };
}

describe("ranking against a scan of all names", () => {
  it("returns the same places", () => {
    const place = fc.record({ name: phrase, ...position });
    fc.assert(
      fc.property(
        createListArbitrary(place),
        phrase,
        fc.record(position),
        (rows, query, origin) => {
          const places = rows.map((row) => ({
            ...row,
            countryCode: "DE" as const,
            nearestTown: null,
          }));
          const index = decodeSearchIndex(encodeSearchIndex([], places));
          const expected = rankByScan(places, query, (item) => -getDistanceM(origin, item));
          expect(rankPlaces(index, query, origin).map((ref) => ref.index)).toEqual(
            expected.slice(0, PLACE_RESULT_LIMIT),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it("returns the same towns", () => {
    // A two-word town also has a joined name, which the scan does not model.
    const name = phrase.filter((text) => text.split(" ").length !== 2);
    const town = fc.record({ name, population: fc.nat(2_000_000), ...position }).map(createTown);
    fc.assert(
      fc.property(createListArbitrary(town), phrase, fc.record(position), (rows, query, origin) => {
        const towns = sortByMortonOrder(rows);
        const index = decodeSearchIndex(encodeSearchIndex(towns, []));
        const expected = rankByScan(
          towns,
          query,
          (item) => (item.population + 500) / Math.sqrt(1 + getDistanceM(origin, item) / 20_000),
        );
        expect(rankTowns(index, decodeTownsFile(encodeTownsFile(towns)), query, origin)).toEqual(
          expected.slice(0, TOWN_RESULT_LIMIT),
        );
      }),
      RUN_OPTIONS,
    );
  });
});
