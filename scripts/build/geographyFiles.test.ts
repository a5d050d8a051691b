import { containsPoint } from "@/utils/polygon";
import { readBaseMap, readTowns } from "./geographyFiles";

describe("readTowns", () => {
  const towns = readTowns().sort((first, second) => second.population - first.population);

  function findTown(name: string) {
    return towns.find((town) => town.name === name);
  }

  test("gives every town a distinct id", () => {
    expect(new Set(towns.map(({ id }) => id)).size).toBe(towns.length);
  });

  test.each([
    "Łódź",
    "Wrocław",
    "Tromsø",
    "Münster",
    "L'Aquila",
    "Timișoara",
    "Київ",
    "София",
    "Скопје",
    "Θεσσαλονίκη",
  ])("has %s under its local name", (name) => {
    expect(findTown(name)?.population).toBeGreaterThan(10_000);
  });

  test.each([
    ["Milano", "Mailand"],
    ["Milano", "Milan"],
    ["München", "Monachium"],
    ["København", "Köpenhamn"],
    ["'s-Hertogenbosch", "Den Bosch"],
    ["Wien", "Vienne"],
    ["Київ", "Kyiv"],
  ])("also knows %s as %s", (name, altName) => {
    expect(findTown(name)?.altNames).toContain(altName);
  });

  test.each(["VIE", "wei ye na", "維也納"])("omits %s from the names of Wien", (altName) => {
    expect(findTown("Wien")!.altNames).not.toContain(altName);
  });

  test("links a section to its city", () => {
    expect(findTown("Kreuzberg")).toMatchObject({
      district: "Berlin",
      isCityDistrict: true,
      regionId: "DE-BE",
    });
  });

  test("does not give a section the population of its city", () => {
    expect(findTown("Kleinzschocher")?.population).toBe(0);
  });
});

describe.each(Object.entries({ ...readBaseMap() }))("the %s base map", (_, features) => {
  const landRings = features.filter(({ kind }) => kind === "land").flatMap(({ rings }) => rings);

  test.each([
    ["Bavaria", 48.5, 11.5, true],
    ["Lapland", 67.5, 25.5, true],
    ["Iceland", 64.8, -18.5, true],
    ["Malta", 35.88, 14.44, true],
    ["Cyprus", 35.05, 33.2, true],
    ["Tenerife", 28.27, -16.6, true],
    ["Madeira", 32.75, -17, true],
    ["the North Sea", 56.5, 3, false],
    ["the Norwegian Sea", 67, 0, false],
  ])("tells land from sea at %s", (_, lat, lon, isLand) => {
    expect(containsPoint(landRings, { lat, lon })).toBe(isLand);
  });
});
