import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import { decodeTownsFile, encodeTownsFile } from "@/services/towns/townsFile";
import type { Town } from "@/types/geography";
import { getDistanceM } from "@/utils/distance";
import { readTowns } from "../../../scripts/build/geographyFiles";
import townQueries from "../../../test/fixtures/town_queries.json";
import { rankTowns } from "./rankTowns";
import { decodeSearchIndex, encodeSearchIndex } from "./searchIndex";

const towns = sortByMortonOrder(readTowns());
const townsFile = decodeTownsFile(encodeTownsFile(towns));
const searchIndex = decodeSearchIndex(encodeSearchIndex(towns, []));

function findTowns(text: string, origin = { lat: 50, lon: 10 }): Town[] {
  return rankTowns(searchIndex, townsFile, text, origin).map((index) => towns[index]!);
}

function findNames(text: string): string[] {
  return findTowns(text).map((town) => town.name);
}

function expectFirstTown(text: string, expectedName: string): void {
  expect(findNames(text)[0]).toBe(expectedName);
}

describe("rankTowns on the committed towns", () => {
  it.each(townQueries)("puts $expectedName first for $query", (expected) => {
    const town = findTowns(expected.query)[0]!;
    expect(town).toMatchObject({ name: expected.expectedName, countryCode: expected.countryCode });
    expect(getDistanceM(town, expected)).toBeLessThan(5_000);
  });

  describe("case, spaces and diacritics", () => {
    it.each([
      ["lodz", "Łódź"],
      ["tromso", "Tromsø"],
      ["giessen", "Gießen"],
      ["  BERN ", "Bern"],
      ["Zu\u0308rich", "Zürich"],
      ["chisinau", "Chișinău"],
      ["ΑΘΗΝΑ", "Αθήνα"],
      ["λεμεσοσ", "Λεμεσός"],
    ])("finds %j as %s", expectFirstTown);
  });

  describe("digraphs", () => {
    it.each([
      ["muenster", "Münster"],
      ["munster", "Münster"],
      ["Ölde", "Oelde"],
      ["O\u0308lde", "Oelde"],
      ["Århus", "Aarhus"],
      ["djakovo", "Đakovo"],
      ["neuenbuerg", "Neuenbürg"],
      ["huelva", "Huelva"],
      ["aachen", "Aachen"],
      ["soest", "Soest"],
    ])("finds %j as %s", expectFirstTown);
  });

  describe("forms of saint", () => {
    it.each([
      ["st gallen", "St. Gallen"],
      ["sankt gallen", "St. Gallen"],
      ["saint moritz", "St. Moritz"],
      ["st tropez", "Saint-Tropez"],
      ["ste maxime", "Sainte-Maxime"],
      ["st peter ording", "Sankt Peter-Ording"],
      ["st niklaas", "Sint-Niklaas"],
      ["st", "Stuttgart"],
    ])("finds %j as %s", expectFirstTown);
  });

  describe("apostrophes, hyphens and spaces", () => {
    it.each([
      ["laquila", "L'Aquila"],
      ["l’aquila", "L'Aquila"],
      ["l aquila", "L'Aquila"],
      ["kings lynn", "King's Lynn"],
      ["s hertogenbosch", "'s-Hertogenbosch"],
      ["stoke on trent", "Stoke-on-Trent"],
      ["denhaag", "Den Haag"],
      ["new castle", "Newcastle upon Tyne"],
    ])("finds %j as %s", expectFirstTown);
  });

  describe("alternate names", () => {
    it.each([
      ["Mailand", "Milano"],
      ["athens", "Αθήνα"],
      ["cologne", "Köln"],
      ["bruges", "Brugge"],
      ["hague", "Den Haag"],
      ["nicosia", "Λευκωσία"],
      ["monaco", "Monaco"],
    ])("finds %j as %s", expectFirstTown);
  });

  describe("short forms", () => {
    it.each([
      ["frankfurt", "Frankfurt am Main"],
      ["freiburg", "Freiburg im Breisgau"],
      ["halle", "Halle (Saale)"],
      ["biel", "Biel/Bienne"],
      ["san sebastian", "Donostia / San Sebastián"],
    ])("finds %j as %s", expectFirstTown);
  });

  describe("prefixes and several words", () => {
    it.each([
      ["be", "Berlin"],
      ["muni", "München"],
      ["bad kr", "Bad Kreuznach"],
      ["frankfurt main", "Frankfurt am Main"],
      ["frankfurt oder", "Frankfurt (Oder)"],
      ["rothenburg o.d.T.", "Rothenburg ob der Tauber"],
      ["hamburg altona", "Altona"],
    ])("finds %j as %s", expectFirstTown);
  });

  it("ranks an exact name before a larger town's word prefix", () => {
    expect(findNames("kissing").slice(0, 2)).toEqual(["Kissing", "Bad Kissingen"]);
  });

  it("ranks the nearer of two similar namesakes first", () => {
    expect(findTowns("soest", { lat: 51.5, lon: 8 })[0]!.countryCode).toBe("DE");
    expect(findTowns("soest", { lat: 52.1, lon: 5.2 })[0]!.countryCode).toBe("NL");
  });

  it("does not join the words of a partial query", () => {
    expect(findNames("bad e")).not.toContain("Baden-Baden");
  });

  it("lists a town once, however many of its names match", () => {
    const ids = findTowns("mun").map((town) => town.id);
    expect(new Set(ids).size).toBe(10);
  });

  it.each(["", "b", " b. ", "?!", "🐕🐕", "qqqqzz", "東京"])("finds nothing for %j", (text) => {
    expect(findTowns(text)).toEqual([]);
  });
});
