import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import { decodeTownsFile, encodeTownsFile } from "@/services/towns/townsFile";
import { BERN, TOWNS } from "../../../test/fixtures/places";
import { getTownLabels } from "./townLabels";

const SIZE = { width: 390, height: 844 };
const towns = decodeTownsFile(encodeTownsFile(sortByMortonOrder(TOWNS)));

test.each([
  [9, ["Bern"]],
  [12.5, ["Bern", "Muri bei Bern"]],
])("at zoom %p the labels are %j", (zoom, expectedNames) => {
  const labels = getTownLabels(towns, { ...BERN, zoom }, SIZE, []);

  expect(labels.map((label) => label.name)).toEqual(expectedNames);
});

test("a name moves clear of a marker on its town", () => {
  const [label] = getTownLabels(towns, { ...BERN, zoom: 9 }, SIZE, [BERN]);

  expect(Math.abs(label.textOffsetPx)).toBeGreaterThanOrEqual(24);
});
